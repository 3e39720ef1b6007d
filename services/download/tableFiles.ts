import type {Layer} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {cellText} from '../../utils/cellText';
import type {Outgoing} from '../device/types';
import {writeCollection} from './collectionWriter';
import {attributesOf, forEachFeatureBatch} from '../storage/features';
import {BYTE_ORDER_MARK, csvText} from './csvText';

export const layerAsGeoJson = (db: SqlReader, {id, name}: Layer): Outgoing => ({
  name: `${name}.geojson`,
  mimeType: 'application/geo+json',
  write: append =>
    writeCollection(append, add =>
      forEachFeatureBatch(db, id, rows =>
        add(
          rows.map(
            row =>
              `{"type":"Feature","properties":${row.props},"geometry":${row.geometry}}`,
          ),
        ),
      ),
    ),
});

export const layerAsCsv = (
  db: SqlReader,
  {id, name, facts}: Layer,
): Outgoing => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  write: async append => {
    const columns = facts.fields.map(field => field.name);
    await append(BYTE_ORDER_MARK + csvText([columns]));
    await forEachFeatureBatch(db, id, rows =>
      append(
        csvText(
          rows
            .map(attributesOf)
            .map(row => columns.map(column => cellText(row[column]))),
        ),
      ),
    );
  },
});
