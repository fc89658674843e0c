import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { Formats, Reading } from './reading-process';

const TIME_LIMIT_MS = 20_000;
/** Some 50 MB of it is Node's own code, which the server shares. */
const MEMORY_LIMIT = 185 * 2 ** 20;

/**
 * Reads a compressed file in a process of its own, which ends if it takes too
 * much time or memory. A thread's memory would stay with the server afterwards.
 */
export async function readApart<Format extends keyof Formats>(
  format: Format,
  bytes: Uint8Array,
  limits: Formats[Format]['limits'],
): Promise<Reading<Formats[Format]['value']>> {
  const { programUrl, ROLE } = await import('./reading-process');
  const reader = fork(fileURLToPath(programUrl), [ROLE], {
    execArgv: ['--heap-growing-percent=15', '--max-semi-space-size=2'],
    // It has no use for the server's secrets.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  let reading: Reading<Formats[Format]['value']> = { problem: 'tooHeavy' };
  reader.once('message', (answer: typeof reading) => {
    reading = answer;
    reader.kill('SIGKILL');
  });
  // If it ends before it has the whole file, that too is told by its close.
  reader.send({ format, bytes, maxMemory: MEMORY_LIMIT, ...limits }, () => {});
  await once(reader, 'close');
  return reading;
}
