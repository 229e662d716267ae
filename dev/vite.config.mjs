import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, runnerImport} from 'vite';
import {createSvgPlugin} from './vite/svgPlugin.mjs';
import {createWorkletsPlugin} from './vite/workletsPlugin.mjs';

const root = import.meta.dirname;

// Node cannot import TypeScript itself.
const {
  module: {createFakeServerPlugin},
} = await runnerImport(resolve(root, 'server/fakeServerPlugin.ts'));

// The `.web` extensions select the libraries' own browser files.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'],
];

// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

const server = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

export default defineConfig({
  root,
  appType: 'mpa',
  cacheDir: '../build/vite',
  plugins: [
    createFakeServerPlugin(),
    createSvgPlugin(),
    createWorkletsPlugin(),
    react(),
  ],
  define: {__DEV__: true, global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [resolve(root, 'index.html'), resolve(root, 'app.html')],
      moduleTypes,
    },
  },
  server,
  preview: server,
});
