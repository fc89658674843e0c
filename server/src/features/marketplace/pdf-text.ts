import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { badInput } from '@consign/domain/api/refusal';

import type { ThreadResult } from './pdf-thread';

const MAX_PAGES = 20;
const MAX_CHARACTERS = 200_000;
const TIME_LIMIT_MS = 15_000;

const problems = {
  long: `An invoice can have at most ${MAX_PAGES} pages.`,
  locked: 'This PDF needs a password. Save a copy without one.',
  damaged: 'This file is not a PDF, or is damaged.',
};

async function readInThread(pdf: Uint8Array): Promise<string> {
  const { threadUrl } = await import('./pdf-thread');
  const thread = new Worker(new URL(threadUrl), {
    workerData: { pdf: new Uint8Array(pdf), maxPages: MAX_PAGES },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 128 },
  });
  try {
    const [result] = (await once(thread, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    }).catch((error: NodeJS.ErrnoException) => {
      if (
        error.code !== 'ABORT_ERR' &&
        error.code !== 'ERR_WORKER_OUT_OF_MEMORY'
      )
        throw error;
      throw badInput(
        'This PDF is too heavy to read. Print it to a new PDF and add that.',
      );
    })) as [ThreadResult];
    if ('problem' in result) throw badInput(problems[result.problem]);
    return result.text
      .slice(0, MAX_CHARACTERS)
      .replace(/[\0\ud800-\udfff]/gu, '');
  } finally {
    await thread.terminate();
  }
}

let ahead: Promise<unknown> = Promise.resolve();

/** A PDF's text. It is read in a thread, one file at a time, so that a heavy one never holds up a till. */
export function pdfText(pdf: Uint8Array): Promise<string> {
  const text = ahead.then(() => readInThread(pdf));
  ahead = text.catch(() => {});
  return text;
}
