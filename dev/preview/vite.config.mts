import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map((extension) => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: WEB_FIRST_EXTENSIONS,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: WEB_FIRST_EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
    },
    server: {
      port: Number(process.env.PREVIEW_PORT ?? 5173),
      strictPort: true,
      proxy: {
        '/api/': {
          target: process.env.API_URL ?? 'http://127.0.0.1:3000',
          rewrite: (path) => path.slice('/api'.length),
        },
      },
    },
  };
});
