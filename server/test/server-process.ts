import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Node's arguments that run the command from its source. */
export const fromSource = ['--import', 'tsx', 'server/src/cli.ts'];

/** The server as its own process, on a free port unless `env` names one. */
export async function launch(env: Record<string, string>, args = fromSource) {
  const child = spawn(process.execPath, args, {
    cwd: root,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      RATE_LIMITS: 'off',
      MAILBOXES: 'off',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const origin = /open at (http:\/\/[^/]+)/.exec(line)?.[1];
      if (origin) resolve(origin);
      else console.log(line);
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });
  return {
    url,
    pid: child.pid,
    /** Gives the exit code, which is null when the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
