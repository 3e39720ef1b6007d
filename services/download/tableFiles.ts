import type {Layer} from '../../models/layer';
import type {FeatureExtras} from '../../models/layerDraft';
import {cellText} from '../../utils/cellText';
import {exactJson, parseCells, parseExact} from '../attributes/exactNumbers';
import type {Outgoing} from '../device/types';
import type {FeatureRow, RowSource} from '../storage/features';
import {writeCollection} from './collectionWriter';
import {BYTE_ORDER_MARK, csvText} from './csvText';
import {placeColumns} from './placeColumns';

/** Takes rows in order, since a region's first row holds the shape of the others. */
const createFeatureWriter = (): ((row: FeatureRow) => string) => {
  const regions = new Map<number | undefined, string>();
  return ({featureId, geometry, props, extras}) => {
    const {id, idField, regionRow}: FeatureExtras = parseExact(extras ?? '{}');
    if (regionRow === featureId) {
      regions.set(regionRow, geometry);
    }
    const opening = exactJson({type: 'Feature', id}).slice(0, -1);
    const properties = idField
      ? exactJson({...parseExact(props), [idField]: undefined})
      : props;
    return `${opening},"properties":${properties},"geometry":${regions.get(regionRow) ?? geometry}}`;
  };
};

export const layerAsGeoJson = (
  {name}: Layer,
  forEachBatch: RowSource,
): Outgoing => ({
  name: `${name}.geojson`,
  mimeType: 'application/geo+json',
  write: append => {
    const textOf = createFeatureWriter();
    return writeCollection(append, add =>
      forEachBatch(rows => add(rows.map(textOf))),
    );
  },
});

export const layerAsCsv = (
  layer: Layer,
  forEachBatch: RowSource,
): Outgoing => ({
  name: `${layer.name}.csv`,
  mimeType: 'text/csv',
  write: async append => {
    const fields = layer.facts.fields.map(field => field.name);
    const place = await placeColumns(layer, forEachBatch);
    const cellsOf = ({props, geometry}: FeatureRow) => {
      const cells = parseCells(props);
      return fields
        .map(field => cells[field])
        .concat(place.cellsOf(geometry))
        .map(cellText);
    };
    await append(BYTE_ORDER_MARK + csvText([[...fields, ...place.names]]));
    await forEachBatch(rows => append(csvText(rows.map(cellsOf))));
  },
});
