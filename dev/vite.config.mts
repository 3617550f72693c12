import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = [...SOURCE_EXTENSIONS.map((suffix) => `.web${suffix}`), ...SOURCE_EXTENSIONS];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Compiles worklets, as Metro does. Reanimated reads their closures to know when to rerun them. */
export function createWorkletsPlugin(filePattern: RegExp): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePattern, code: /worklet|reanimated|gesture-handler/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  // One cache per mode, so that a test run does not disturb a running preview.
  cacheDir: resolvePath(`../node_modules/.vite/${mode}`),
  plugins: [react(), createWorkletsPlugin(/\/src\/.*\.tsx?$/)],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web', '@': resolvePath('../src') },
    extensions,
  },
  optimizeDeps: {
    // It locates its .wasm file relative to its own module.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin(/ReanimatedSwipeable\.js$/)],
    },
  },
  server: {
    fs: { allow: [resolvePath('..')] },
    // An edit during a test run must not reload the page under test.
    watch: mode === 'test' ? null : {},
  },
}));
