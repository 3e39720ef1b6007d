import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import colors from '../assets/colors/colors.json' with {type: 'json'};
import basemaps from '../fixtures/basemaps.json' with {type: 'json'};
import project from '../package.json' with {type: 'json'};

/** The whole world down to a zoom, for where no finer tile has been seen. */
const worldTiles = (id: string, lastZoom: number) => {
  const file = new URL(`../assets/basemaps/${id}.mbtiles`, import.meta.url);
  const revision = createHash('sha1').update(readFileSync(file)).digest('hex');
  return Array.from({length: lastZoom + 1}, (_, z) =>
    Array.from({length: 4 ** z}, (__, at) => ({
      url: `basemaps/${id}/${z}/${at % 2 ** z}/${Math.floor(at / 2 ** z)}`,
      revision,
    })),
  ).flat();
};

/** Writes the manifest, and the service worker that offline.ts registers. */
export const offlinePlugin = (): Plugin[] =>
  VitePWA({
    injectRegister: false,
    manifest: {
      name: 'FieldGlobe',
      short_name: 'FieldGlobe',
      description: project.description,
      theme_color: colors.teal,
      background_color: colors.navy,
      icons: ['any', 'maskable'].map(purpose => ({
        src: 'icon-512.png',
        sizes: '512x512',
        type: 'image/png',
        purpose,
      })),
    },
    workbox: {
      clientsClaim: true,
      globPatterns: ['index.html', 'assets/*', 'bundled/{fonts,scene3d}/**/*'],
      maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
      additionalManifestEntries: [
        ...worldTiles(basemaps.atlas.id, 3),
        ...basemaps.bundled.flatMap(({id}) => worldTiles(id, 2)),
      ],
      navigateFallbackAllowlist: [/^\/(\?|$)/],
      runtimeCaching: [
        {
          urlPattern: ({sameOrigin, url}) =>
            sameOrigin && url.pathname.startsWith('/basemaps/'),
          handler: 'StaleWhileRevalidate',
          options: {cacheName: 'basemaps'},
        },
        {
          // The token may change, and the 3D engine is too large to give to everyone.
          urlPattern: ({sameOrigin, url}) =>
            sameOrigin &&
            /^\/(config\.js|bundled\/cesium\/)/.test(url.pathname),
          handler: 'NetworkFirst',
          options: {cacheName: 'as-used', networkTimeoutSeconds: 2},
        },
      ],
    },
  });
