import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Node's arguments that run the command from its source. */
const fromSource = ['--import', 'tsx', 'server/src/cli.ts'];

/** Runs `consign-till` as a process that a test can read, type into and stop. */
export function runCommand(args: string[], env = {}, program = fromSource) {
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: root,
    env: { PATH: process.env.PATH, ...env },
  });
  const news = new EventEmitter();
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      news.emit('change');
    });
  }
  /** The exit code, which is null when a signal ended the process. */
  const exited = once(child, 'close').then(([code]) => {
    ended = true;
    news.emit('change');
    return code;
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return {
    child,
    exited,
    stop,
    /** As a power cut would: with no chance to tidy up. */
    kill: () => stop('SIGKILL'),
    output: () => output,
    type: (line: string) => child.stdin.write(`${line}\n`),
    /** The first match in what it has printed, once there is one. */
    async says(pattern: RegExp) {
      for (;;) {
        const match = pattern.exec(output);
        if (match) return match;
        if (ended) throw new Error(`It ended without ${pattern}:\n${output}`);
        await once(news, 'change');
      }
    },
  };
}

/** The server as its own process, on a free port unless `env` names one. */
export async function launch(env: Record<string, string>, program?: string[]) {
  const settings = { PORT: '0', RATE_LIMITS: 'off', MAILBOXES: 'off', ...env };
  const { child, says, stop } = runCommand([], settings, program);
  const [, url = ''] = await says(/open at (http:\/\/[^/\s]+)[/\s]/);
  // Whatever it logs from here on shows beside the test that caused it.
  child.stdout.on('data', text => process.stdout.write(text));
  child.stderr.on('data', text => process.stderr.write(text));
  return { url, pid: child.pid, stop };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
