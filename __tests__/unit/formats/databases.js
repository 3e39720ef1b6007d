import Database from 'better-sqlite3';
import {PNG} from 'pngjs';

export const pngOf = (width, height) =>
  PNG.sync.write(new PNG({width, height}));

export const blob = bytes => `x'${Buffer.from(bytes).toString('hex')}'`;

export const databaseOf = sql => {
  const db = new Database(':memory:');
  db.pragma('page_size = 512');
  const bytes = db.exec(sql).serialize();
  db.close();
  return bytes;
};

export const TILE_COLUMNS =
  '(zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB)';

export const mbtilesOf = sql =>
  databaseOf(
    `CREATE TABLE metadata (name, value); CREATE TABLE tiles ${TILE_COLUMNS}; ${sql}`,
  );

export const geoPackageOf = sql =>
  databaseOf(`
    CREATE TABLE gpkg_spatial_ref_sys (srs_id, srs_name, organization, organization_coordsys_id, definition);
    INSERT INTO gpkg_spatial_ref_sys VALUES (4326, 'WGS 84', 'EPSG', 4326, ''),
      (3857, 'Pseudo-Mercator', 'epsg', 3857, ''), (9, 'Mine grid', 'ACME', 9, 'undefined');
    CREATE TABLE gpkg_contents (table_name, data_type, description);
    CREATE TABLE gpkg_geometry_columns (table_name, column_name, srs_id);
    CREATE TABLE gpkg_tile_matrix_set (table_name, srs_id, min_x, max_y);
    CREATE TABLE gpkg_tile_matrix (table_name, zoom_level, matrix_width, matrix_height,
      tile_width, tile_height, pixel_x_size, pixel_y_size);
    ${sql}`);

/** Big-endian WKB behind a GeoPackage header: the type and counts, then ordinates. */
export const shapeOf = (integers, ordinates) =>
  blob(
    Buffer.concat([
      Buffer.from('475000000000000000', 'hex'),
      Buffer.from(Uint32Array.from(integers).buffer).swap32(),
      Buffer.from(Float64Array.from(ordinates).buffer).swap64(),
    ]),
  );

export const featureTable = (name, srs, rows) => `
  INSERT INTO gpkg_contents VALUES ('${name}', 'features', '');
  INSERT INTO gpkg_geometry_columns VALUES ('${name}', 'geom', ${srs});
  CREATE TABLE [${name}] (fid INTEGER PRIMARY KEY, geom, value);
  INSERT INTO [${name}] (geom, value) VALUES ${rows.map(row => `(${row})`)};`;
