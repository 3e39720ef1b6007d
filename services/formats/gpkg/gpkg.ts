import type {ByteSource} from '../../../models/bytes';
import type {LayerDraft} from '../../../models/layerDraft';
import type {SqlReader} from '../../../models/sql';
import {toWgs84} from '../../crs';
import {fileDraft} from '../drafts';
import {createOmissions} from '../omissions';
import type {Omissions} from '../omissions';
import type {Signal} from '../types';
import {readFeatureTable} from './features';
import {readPyramid} from './pyramid';
import {knownCrs, spatialSystem} from './tables';

const PATH = 'tiles.gpkg';
/** The standard's ids for an undefined Cartesian and geographic system. */
const UNDEFINED_SYSTEMS = [-1, 0];

interface Package {
  file: ByteSource;
  db: SqlReader;
  signal: Signal;
  omit: Omissions['add'];
}

/** Fills in the draft that is named after a table; false if it is skipped. */
type TableReader = (draft: LayerDraft, source: Package) => Promise<boolean>;

const asTiles: TableReader = async (draft, {file, db, omit}) => {
  const pyramid = await readPyramid(db, PATH, draft.name);
  if (typeof pyramid === 'string') {
    omit(
      'Tile tables that cannot be drawn were skipped',
      `${draft.name} (${pyramid})`,
    );
    return false;
  }
  const {crs, ...drawing} = pyramid;
  Object.assign(draft, drawing, {files: new Map([[PATH, file]])});
  draft.facts.crs = crs;
  return true;
};

const asFeatures: TableReader = async (draft, {db, signal, omit}) => {
  const table = draft.name;
  const [column] = await db.all<{name: string | null; srs_id: number}>(
    `SELECT column_name || '' AS name, srs_id FROM gpkg_geometry_columns
     WHERE table_name = ? COLLATE NOCASE`,
    [table],
  );
  const geometryColumn = column?.name;
  if (!geometryColumn) {
    omit('Tables with no geometry column were skipped', table);
    return false;
  }
  const system = await spatialSystem(db, column.srs_id);
  const isUndefined = UNDEFINED_SYSTEMS.includes(column.srs_id);
  const crs = await knownCrs(isUndefined ? {...system, code: 'CRS84'} : system);
  if (!crs) {
    omit(
      'Tables in an unknown coordinate system were skipped',
      `${table} in ${system.code} (${system.name})`,
    );
    return false;
  }
  if (isUndefined) {
    draft.notes.push(
      `The table ${table} names no coordinate system, so it is read as longitude and latitude.`,
    );
  }
  draft.facts.crs = isUndefined ? 'Undefined' : system.code;
  const toLonLat = await toWgs84(crs, draft.notes);
  draft.readFeatures = async sink => {
    draft.notes.push(
      ...(await readFeatureTable(
        db,
        {table, geometryColumn, toLonLat},
        sink,
        signal,
      )),
    );
  };
  return true;
};

const TABLE_READERS = new Map([
  ['tiles', asTiles],
  ['features', asFeatures],
]);

/** A draft for each table, tiles first so that they lie under the features. */
export const geoPackageDrafts = async (
  file: ByteSource,
  db: SqlReader,
  signal: Signal,
): Promise<LayerDraft[]> => {
  const omissions = createOmissions();
  const drafts: LayerDraft[] = [];
  const tables = await db.all<{
    name: string;
    type: string;
    description: string | null;
  }>(
    `SELECT ifnull(table_name, '') || '' AS name, lower(data_type) AS type,
       description || '' AS description
     FROM gpkg_contents ORDER BY type <> 'tiles'`,
  );
  for (const {name, type, description} of tables) {
    const draft = fileDraft(file, 'GeoPackage', {name, kind: 'gpkg'});
    draft.facts.abstract = description || undefined;
    const read = TABLE_READERS.get(type);
    if (!read) {
      omissions.add(
        'Tables that hold neither features nor image tiles were skipped',
        `${name} (${type})`,
      );
    } else if (await read(draft, {file, db, signal, omit: omissions.add})) {
      drafts.push(draft);
    }
  }
  if (drafts.length === 0) {
    throw new Error(
      [`${file.name} holds nothing to draw.`, ...omissions.toNotes()].join(' '),
    );
  }
  drafts[0].notes.push(...omissions.toNotes());
  return drafts;
};
