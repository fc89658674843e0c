import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

/** The manifest, and a service worker that holds every file for offline use. */
export const installableApp = (): Plugin[] =>
  VitePWA({
    // The app decides when a new version takes over: never during a sale.
    registerType: 'prompt',
    injectRegister: false,
    manifest: {
      name: 'Consign Till',
      short_name: 'Consign Till',
      description: 'A till and back office for consignment shops',
      display: 'standalone',
      background_color: '#F2F2F6',
      theme_color: '#F2F2F6',
      icons: [192, 512].map(size => ({
        src: `icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
      })),
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,wasm,ttf,woff2,svg,png}'],
      maximumFileSizeToCacheInBytes: 5_000_000,
      clientsClaim: true,
    },
  });
