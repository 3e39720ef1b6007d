import type {SqlStatement} from '../../../models/sql';

/**
 * Version 1 gave the map every layer as one file, thinned if need be. A large one
 * is now drawn from bundles, which are made when it is next shown.
 */
export const bundleLargeLayers = async (): Promise<SqlStatement[]> =>
  [
    `CREATE TABLE bundles (
      id INTEGER PRIMARY KEY,
      layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
      revision INTEGER NOT NULL,
      fromZoom INTEGER NOT NULL, neededZoom INTEGER NOT NULL, toZoom INTEGER NOT NULL,
      minX INTEGER NOT NULL, minY INTEGER NOT NULL,
      maxX INTEGER NOT NULL, maxY INTEGER NOT NULL,
      firstTime REAL NOT NULL, lastTime REAL NOT NULL,
      hugeId INTEGER, isClipped INTEGER NOT NULL,
      records BLOB NOT NULL, times BLOB, looks TEXT NOT NULL, texts TEXT NOT NULL)`,
    // A layer has a few thousand bundles, so scanning this needs no R*Tree.
    `CREATE INDEX bundlePlaces ON bundles (layerId, revision, neededZoom,
      fromZoom, toZoom, minX, minY, maxX, maxY, firstTime, lastTime, hugeId)`,
    `UPDATE layers
     SET content = json_set(json_remove(content, '$.thinning'), '$.bundles', 'wanted')
     WHERE content ->> '$.type' = 'features' AND (
       featureCount > 50000 OR content ->> '$.thinning' IS NOT NULL OR 8e6 < (
         SELECT sum(coalesce(octet_length(appearances), octet_length(geometry)))
         FROM features WHERE layerId = layers.id))`,
  ].map(sql => ({sql}));
