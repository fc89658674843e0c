import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The real server as its own process, on a free port and an empty database. */
export async function launchServer(
  root: string,
  env: Record<string, string> = {},
) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'consign-till-test-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli.ts'],
    {
      cwd: root,
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        DATA_DIR: dataDir,
        RATE_LIMITS: 'off',
        MAILBOXES: 'off',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const origin = /open at (\S+)\/app\//.exec(line)?.[1];
      if (origin) resolve(origin);
      else console.log(line);
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
