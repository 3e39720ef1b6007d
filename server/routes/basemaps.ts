import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type {FastifyInstance} from 'fastify';
import type {Config} from '../config';

const GZIP_MARK = 0x1f;

/** Serves the bundled basemaps a tile at a time, so that a first view is small. */
export const basemapRoutes = async (
  app: FastifyInstance,
  {webDir}: Pick<Config, 'webDir'>,
): Promise<void> => {
  const folder = path.join(webDir, 'bundled/basemaps');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  for (const name of names.filter(each => each.endsWith('.mbtiles'))) {
    const file = new Sqlite(path.join(folder, name), {readonly: true});
    app.addHook('onClose', async () => file.close());
    const select = file
      .prepare<number[], Buffer>(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      )
      .pluck();
    app.get<{Params: Record<'z' | 'x' | 'y', string>}>(
      `/basemaps/${path.parse(name).name}/:z(^\\d+)/:x(^\\d+)/:y(^\\d+)`,
      ({params}, reply) => {
        const [z, x, y] = [params.z, params.x, params.y].map(Number);
        const tile = select.get(z, x, 2 ** z - 1 - y);
        reply.header('cache-control', 'public, max-age=86400');
        if (tile?.[0] === GZIP_MARK) {
          reply.header('content-encoding', 'gzip');
        }
        // Open sea has no tile, and a service worker keeps no 404.
        return tile ? reply.send(tile) : reply.code(204).send();
      },
    );
  }
};
