import { build } from 'esbuild';

import manifest from '../package.json';

/** The command, with all that it imports but the native modules. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: ['server/src/cli.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Smaller files start sooner and hold less memory; names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    // Bundled CommonJS libraries still call require for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
