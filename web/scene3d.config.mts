import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

/** The page that draws 3D content, for the phones' WebView and the browser's iframe. */
export default defineConfig({
  root: fileURLToPath(new URL('scene3d', import.meta.url)),
  base: './',
  build: {outDir: '../../dist/scene3d', emptyOutDir: true, target: 'safari15'},
});
