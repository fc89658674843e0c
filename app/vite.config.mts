import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { installableApp } from './web/installable-app.mts';
import { reactNativeWeb } from './web/react-native-web.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: here('web'),
  base: '/app/',
  cacheDir: here('node_modules/.vite'),
  plugins: [react(), reactNativeWeb(), installableApp()],
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '^/(?!app(/|$))': process.env.API_URL ?? 'http://127.0.0.1:8080',
    },
  },
});
