import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {defineConfig, loadEnv} from 'vite';
import svgr from 'vite-plugin-svgr';
import {workletsPlugin} from './workletsPlugin.mts';

const inProject = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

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
