import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundleServer } from '../../scripts/bundle-server';

import { root } from './server-process';

/** The command as it ships, which starts many times sooner than its source. */
export async function bundleCommand() {
  // Under node_modules, where it finds the native modules.
  const cache = path.join(root, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(path.join(cache, 'command-'));
  writeFileSync(path.join(folder, 'package.json'), '{"type": "module"}');
  await bundleServer(folder);
  return {
    file: path.join(folder, 'cli.js'),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
