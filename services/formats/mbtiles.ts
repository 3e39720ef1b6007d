import {imageDimensionsFromData} from 'image-dimensions';
import type {ByteSource} from '../../models/bytes';
import type {LayerDraft} from '../../models/layerDraft';
import type {SqlReader} from '../../models/sql';
import {crsCode, isWebMercator} from '../crs/crsCode';
import {htmlToText} from '../../utils/htmlToText';
import {fileDraft} from './drafts';
import {listOf, recordOf, stringOf} from './json/values';
import {MAX_ZOOM, tileSizeFor} from '../geometry/tiles';
import {mbtilesCover} from './mbtilesCover';
import {vectorLayerNames} from './vectorTile';

const PATH = 'tiles.mbtiles';
const SAMPLE_TILES = 8;

type Metadata = Record<string, string | undefined>;

const readMetadata = async (db: SqlReader): Promise<Metadata> => {
  const rows = await db
    .all<{name: string; value: string}>(
      'SELECT name, CAST(value AS TEXT) AS value FROM metadata WHERE value NOT NULL',
    )
    // The tiles tell all that is needed, so the table may be missing.
    .catch(() => []);
  return Object.fromEntries(rows.map(({name, value}) => [name, value]));
};

const declaredLayers = ({json = '{}'}: Metadata): string[] => {
  try {
    return listOf(JSON.parse(json).vector_layers).flatMap(
      layer => stringOf(recordOf(layer).id) ?? [],
    );
  } catch {
    return [];
  }
};

const sampleTiles = async (db: SqlReader, z: number): Promise<Uint8Array[]> => {
  const rows = await db.all<{bytes: Uint8Array}>(
    `SELECT CAST(tile_data AS BLOB) AS bytes FROM tiles
     WHERE zoom_level = ? AND length(tile_data) > 0 LIMIT ${SAMPLE_TILES}`,
    [z],
  );
  return rows.map(({bytes}) => bytes);
};

/** Format and zoom range come from the tiles, since the metadata is often wrong. */
export const mbtilesDraft = async (
  file: ByteSource,
  db: SqlReader,
): Promise<LayerDraft> => {
  const metadata = await readMetadata(db);
  const crs =
    metadata.profile === 'geodetic' ? 'EPSG:4326' : (metadata.crs ?? '');
  if (crsCode(crs) && !isWebMercator(crs)) {
    throw new Error(
      `The tiles of ${file.name} are in ${crs}, and only Web Mercator tiles can be drawn.`,
    );
  }
  const [{minZoom, maxZoom}] = await db.all<{minZoom: number; maxZoom: number}>(
    `WITH drawable AS (SELECT zoom_level AS z FROM tiles WHERE zoom_level + 0 BETWEEN 0 AND ${MAX_ZOOM})
     SELECT ifnull(min(z + 0), 0) AS minZoom, ifnull(max(z + 0), 0) AS maxZoom FROM drawable`,
  );
  const samples = [
    ...(await sampleTiles(db, maxZoom)),
    ...(await sampleTiles(db, minZoom)),
  ];
  const isEmpty = samples.length === 0;
  const image = samples
    .map(bytes => imageDimensionsFromData(bytes))
    .find(Boolean);
  const sourceLayers = image
    ? []
    : [
        ...new Set([
          ...declaredLayers(metadata),
          ...samples.flatMap(vectorLayerNames),
        ]),
      ];
  if (!isEmpty && !image && sourceLayers.length === 0) {
    throw new Error(
      `The tiles of ${file.name} are neither images nor vector tiles.`,
    );
  }
  const {extent, ...cover} = await mbtilesCover(db, metadata.bounds);
  const tiled = {
    tiles: {via: 'mbtiles', path: PATH},
    minZoom,
    maxZoom,
    ...cover,
  } as const;
  const draft = fileDraft(file, 'MBTiles', {
    kind: 'mbtiles',
    content:
      sourceLayers.length > 0
        ? {type: 'vectorTiles', sourceLayers, ...tiled}
        : {type: 'raster', tileSize: tileSizeFor(image?.width ?? 0), ...tiled},
    extent,
    files: new Map([[PATH, file]]),
    notes: isEmpty ? ['The file holds no tiles.'] : [],
  });
  draft.facts.crs = 'EPSG:3857';
  draft.facts.abstract =
    htmlToText(metadata.description ?? '', {withAddresses: true}) || undefined;
  draft.facts.credit =
    htmlToText(metadata.attribution ?? '', {withAddresses: true}) || undefined;
  return draft;
};
