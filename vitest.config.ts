import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The server's sync tests run the app's own database code.
  resolve: {
    alias: { '@app': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    include: [
      '{domain,server}/{src,test}/**/*.test.ts',
      'packages/*/{src,test}/**/*.test.ts',
    ],
    setupFiles: ['domain/test/seed.ts'],
    // Speed is the benchmark's business: these only stop a test that hangs.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
