import type {SqlReader, SqlValue} from '../../models/sql';
import {messageOf} from '../../utils/errors';
import {oneLayer} from './drafts';
import {geoPackageDrafts} from './gpkg/gpkg';
import {mbtilesDraft} from './mbtiles';
import {NeedsConversion} from './otherFormats';
import type {FormatReader} from './types';

/** An SQLite file is a GeoPackage or MBTiles, as its tables show. */
export const readSqlite: FormatReader = async (
  file,
  {openDatabase, signal},
) => {
  const opened = await openDatabase(file);
  const db: SqlReader = {
    close: () => opened.close(),
    all: <Row>(sql: string, params?: SqlValue[]) =>
      opened.all<Row>(sql, params).catch(error => {
        throw new Error(`${file.name} could not be read: ${messageOf(error)}.`);
      }),
  };
  const tables = await db.all<{name: string}>(
    'SELECT lower(name) AS name FROM sqlite_master',
  );
  if (tables.some(({name}) => name === 'gpkg_contents')) {
    return {type: 'layers', drafts: await geoPackageDrafts(file, db, signal)};
  }
  if (tables.some(({name}) => name === 'tiles')) {
    return oneLayer(await mbtilesDraft(file, db));
  }
  // SpatiaLite.
  if (tables.some(({name}) => name === 'geometry_columns')) {
    throw new NeedsConversion(file.name);
  }
  throw new Error(
    `${file.name} is a database, but neither MBTiles nor a GeoPackage.`,
  );
};
