import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fromSource, root } from './server-process';
import { until } from './until';

/** Runs `consign-till` as a process that a test can read, type into and kill. */
export function runCommand(args: string[], env = {}) {
  const child = spawn(process.execPath, [...fromSource, ...args], {
    cwd: root,
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (output += text));
  const exited = once(child, 'close').then(([code]) => {
    ended = true;
    return code;
  });
  return {
    exited,
    output: () => output,
    type: (line: string) => child.stdin.write(`${line}\n`),
    /** The first match in what it has printed, once there is one. */
    says: (pattern: RegExp) =>
      until(() => {
        const match = pattern.exec(output);
        if (!match && ended)
          throw new Error(`It ended without ${pattern}:\n${output}`);
        return match;
      }),
    /** As a power cut would: with no chance to tidy up. */
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
