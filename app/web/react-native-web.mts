import { fileURLToPath } from 'node:url';

import type { Plugin } from 'vite';

import { iconFont } from './icon-font.mts';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...plain.map(end => `.web${end}`), ...plain, '.json'];

/** What Vite needs to run React Native code, for the app and its stories. */
export function reactNativeWeb(): Plugin[] {
  const settings: Plugin = {
    name: 'react-native-web',
    config: (_, { mode }) => ({
      define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
      resolve: {
        extensions,
        alias: [
          { find: /^react-native$/, replacement: 'react-native-web' },
          {
            find: '@app',
            replacement: fileURLToPath(new URL('../src', import.meta.url)),
          },
          {
            find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
            replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
          },
          {
            // The main entry require()s its font, which only Metro understands.
            find: /^@react-native-vector-icons\/material-design-icons$/,
            replacement:
              '@react-native-vector-icons/material-design-icons/static',
          },
        ],
      },
      worker: { format: 'es' },
      optimizeDeps: {
        // It finds its wasm file beside its own source.
        exclude: ['@sqlite.org/sqlite-wasm'],
        rolldownOptions: { resolve: { extensions } },
      },
    }),
  };
  return [settings, iconFont()];
}
