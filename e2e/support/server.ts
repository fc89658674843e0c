import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launch } from '../../server/test/server-process';

/** The real server as its own process, on a free port and an empty database. */
export async function launchServer(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'consign-till-test-'));
  const { url, stop } = await launch({ DATA_DIR: dataDir, ...env });
  return {
    url,
    dataDir,
    async stop() {
      await stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
