import type {ClientRequest} from 'node:http';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, normalizePath, type Plugin} from 'vite';

const SOURCE_DIRECTORY = normalizePath(path.resolve(import.meta.dirname, '../../src'));
const WORKLET_USAGE = /react-native-(reanimated|worklets|gesture-handler)|'worklet'/;
// The .web.js extension selects the browser builds that third-party packages ship.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Without jsnext:main, moment and its locale files resolve to the same copy, as under Metro.
const mainFields = ['browser', 'module'];
// react-native-toast-message and react-native-actions-sheet publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Runs the worklets Babel plugin so that Reanimated hooks track shared values. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, id) {
      if (!id.startsWith(SOURCE_DIRECTORY) || !WORKLET_USAGE.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result!.code!, map: result!.map};
    },
  };
}

/** A browser's image request has no bearer header, so the preview puts the token in its query. */
function authorizeImageRequest(request: ClientRequest): void {
  const accessToken = request.path.match(/\?accessToken=([\w-]+)$/)?.[1];
  if (accessToken) {
    request.setHeader('Authorization', `Bearer ${accessToken}`);
  }
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../../build/vite',
  logLevel: 'error',
  plugins: [react(), createWorkletsPlugin()],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^@\//, replacement: `${SOURCE_DIRECTORY}/`},
    ],
    extensions,
    mainFields,
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {outDir: '../../build/preview', emptyOutDir: true, rolldownOptions: {moduleTypes}},
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': {
        target: process.env.TRAMLINE_API_URL,
        rewrite: url => url.slice('/api'.length),
        configure: proxy => proxy.on('proxyReq', authorizeImageRequest),
      },
    },
  },
}));
