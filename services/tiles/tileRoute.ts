import basemaps from '../../fixtures/basemaps.json';
import type {TileAddress} from '../../models/geo';
import type {Layer} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import type {TimeSpan} from '../../models/time';
import {gunzipped} from '../../utils/gunzipped';
import {fetchBasemapTile} from '../device/basemapTiles';
import {openBundledDatabase, openStoredDatabase} from '../device/sqlite';
import type {LocalRoute} from '../device/types';
import {layerPath} from '../layers/layerFiles';
import {readStoredTile} from './readStoredTile';

export interface TileRoute {
  /** Answers `/{layer}/{z}/{x}/{y}`, which for a large layer may go on with the slider's `/{start}/{end}`. */
  answer: LocalRoute;
  /** Closes a layer's file, so that it can be deleted. */
  release(layerId: string): Promise<void>;
}

const BUNDLED_IDS = [basemaps.atlas, ...basemaps.bundled].map(({id}) => id);

const TILE_PATH =
  /^\/([\w-]+)\/(\d{1,2})\/(\d{1,10})\/(\d{1,10})(?:\/(-?\d+)\/(-?\d+))?$/;

export const createTileRoute = (
  appDatabase: SqlReader,
  findLayer: (id: string) => Layer | undefined,
): TileRoute => {
  const databases = new Map<string, Promise<SqlReader>>();

  const database = (id: string, open: () => Promise<SqlReader>) => {
    const opening = databases.get(id) ?? open();
    databases.set(id, opening);
    opening.catch(() => databases.delete(id));
    return opening;
  };

  const readBundledTile = async (id: string, address: TileAddress) => {
    const path = `basemaps/${id}.mbtiles`;
    const db = await database(id, () => openBundledDatabase(path));
    return readStoredTile(db, {via: 'mbtiles', path}, address);
  };

  const readTile = async (
    id: string,
    address: TileAddress,
    window: TimeSpan | null,
  ) => {
    if (BUNDLED_IDS.includes(id)) {
      return (fetchBasemapTile ?? readBundledTile)(id, address);
    }
    const layer = findLayer(id);
    if (layer?.content.type === 'features') {
      const {cutInTurn} = await import('../pieces/tileCutter');
      return cutInTurn(appDatabase, layer, address, window);
    }
    if (!layer || !('tiles' in layer.content)) {
      return null;
    }
    const {tiles} = layer.content;
    if ('path' in tiles) {
      const db = await database(id, () =>
        openStoredDatabase(layerPath(layer, tiles.path)),
      );
      return readStoredTile(db, tiles, address);
    }
    const {fetchTile} = await import('../remote/fetchTile');
    return fetchTile(tiles, address);
  };

  return {
    answer: async path => {
      const [, id, z, x, y, start, end] = TILE_PATH.exec(path) ?? [];
      const bytes = id
        ? await readTile(id, {z: +z, x: +x, y: +y}, end ? [+start, +end] : null)
        : null;
      return (
        bytes && {
          bytes: gunzipped(bytes),
          // Both map engines tell a tile's format from its bytes.
          contentType: 'application/octet-stream',
        }
      );
    },
    release: async layerId => {
      const opening = databases.get(layerId);
      databases.delete(layerId);
      await (await opening)?.close();
    },
  };
};
