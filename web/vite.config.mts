import {execFileSync} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {defineConfig, loadEnv} from 'vite';
import svgr from 'vite-plugin-svgr';
import {offlinePlugin} from './offlinePlugin.mts';
import {workletsPlugin} from './workletsPlugin.mts';

const inProject = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** The server sends this copy to a browser that takes it. */
const addGzipped = async (file: string): Promise<void> =>
  writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)));

export default defineConfig(({mode}) => ({
  root: inProject('web'),
  plugins: [
    workletsPlugin(),
    svgr({include: '**/*.svg'}),
    {
      name: 'bundled-assets',
      writeBundle: ({dir}) => {
        execFileSync(process.execPath, [
          inProject('scripts/phone/copyBundled.js'),
          `${dir}/bundled`,
        ]);
      },
    },
    {
      name: 'gzipped-copies',
      writeBundle: async ({dir}, files) => {
        await Promise.all(
          Object.keys(files)
            .filter(name => /\.(m?js|wasm|ttf)$/.test(name))
            .map(name => addGzipped(`${dir}/${name}`)),
        );
      },
    },
    {
      name: 'preload-app',
      transformIndexHtml: (_html, {bundle = {}}) =>
        Object.keys(bundle)
          .filter(name => /^assets\/app-.*\.js$/.test(name))
          .map(name => ({
            tag: 'link',
            attrs: {rel: 'modulepreload', href: `/${name}`},
          })),
    },
    offlinePlugin(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: false,
    __MAPBOX_TOKEN__: JSON.stringify(
      // Anyone can read the build, so a secret token stays out of it.
      loadEnv(mode, inProject(''), 'MAPBOX_').MAPBOX_TOKEN?.match(
        /^pk\.\S+/,
      )?.[0] ?? '',
    ),
  },
  resolve: {
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: 'react-native-linear-gradient',
        replacement: inProject('web/LinearGradient.tsx'),
      },
    ],
  },
  worker: {
    format: 'es' as const,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
  build: {
    outDir: inProject('dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // gifted-charts names it only as a second choice.
      external: ['expo-linear-gradient'],
      moduleTypes: {'.js': 'jsx' as const},
      checks: {
        moduleLevelDirective: false,
        bundlerTimings: false,
        ineffectiveDynamicImport: false,
      },
    },
  },
}));
