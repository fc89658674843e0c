import { defineConfig } from 'vitest/config';

export default defineConfig({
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
