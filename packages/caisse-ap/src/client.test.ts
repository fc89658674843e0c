import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import {
  ACKNOWLEDGEMENT,
  APPROVED,
  DEBIT,
  debit,
  RED_KEY,
  REFUSED,
} from '../test/frames';

import { readAnswer } from './answer';
import { type AskOptions, askTerminal, MAX_ANSWER_BYTES } from './client';
import { fromLatin1, toLatin1 } from './fields';
import type { LineEvents } from './line';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const address = { host: 'terminal', port: 8888 };
const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

async function ask(options?: AskOptions) {
  const line = { write: vi.fn(), close: vi.fn() };
  let events!: LineEvents;
  const answer = askTerminal(
    async (_, given) => {
      events = given;
      return line;
    },
    address,
    debit,
    options,
  );
  await wait(0);
  const say = (text: string) => events.onData(toLatin1(text));
  return { line, answer, say, hangUp: () => events.onClose() };
}

test.each([APPROVED, REFUSED, RED_KEY, ACKNOWLEDGEMENT + APPROVED])(
  'an answer cut at any byte gives the same result: %s',
  async text => {
    const whole = readAnswer(text, 'debit');
    for (let cut = 1; cut < text.length; cut += 1) {
      for (const gapMs of [50, 5000]) {
        const { answer, say } = await ask();
        say(text.slice(0, cut));
        await wait(gapMs);
        say(text.slice(cut));
        await wait(300);
        const { status, amount, card } = await answer;
        expect([status, amount]).toEqual([whole.status, whole.amount]);
        // A long gap after a whole result can only lose the optional details.
        if (gapMs < 300) expect(card).toEqual(whole.card);
      }
    }
  },
);

test('a line that breaks at any byte never turns a refusal into paid, or the reverse', async () => {
  for (const text of [APPROVED, REFUSED]) {
    for (let cut = 0; cut < text.length; cut += 1) {
      const { answer, say, hangUp } = await ask();
      say(text.slice(0, cut));
      hangUp();
      expect(['unknown', readAnswer(text, 'debit').status]).toContain(
        (await answer).status,
      );
    }
  }
});

test('it writes once, and still hears an approval after three minutes', async () => {
  const { answer, line, say } = await ask();
  say(ACKNOWLEDGEMENT);
  await wait(185_000);
  expect(line.close).not.toHaveBeenCalled();
  say(APPROVED);
  await wait(300);

  expect(await answer).toMatchObject({ status: 'paid' });
  expect(line.write.mock.calls.map(([bytes]) => fromLatin1(bytes))).toEqual([
    DEBIT,
  ]);
  expect(line.close).toHaveBeenCalledOnce();
});

test('silence and a dropped line are unknown', async () => {
  const silent = await ask();
  await wait(300_000);
  expect(await silent.answer).toEqual({
    status: 'unknown',
    reason: 'no_answer',
  });

  const dropped = await ask();
  dropped.hangUp();
  expect(await dropped.answer).toEqual({
    status: 'unknown',
    reason: 'link_lost',
  });
});

test('an endless answer is cut off', async () => {
  const { answer, line, say } = await ask();
  say(APPROVED + 'ZZ000'.repeat(MAX_ANSWER_BYTES / 4));
  expect(await answer).toEqual({ status: 'unknown', reason: 'unclear' });
  expect(line.close).toHaveBeenCalled();
});

test('a payment dropped while connecting is never sent', async () => {
  const { answer, line } = await ask({ stillWanted: () => false });
  expect(await answer).toEqual({ status: 'cancelled', reason: 'not_sent' });
  expect(line.write).not.toHaveBeenCalled();
});
