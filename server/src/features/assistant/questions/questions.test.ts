import { readFileSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { sum } from '@consign/domain/money/arithmetic';

import { expectOnScreen } from '../../../../test/answer-on-screen';
import { ok, testServer } from '../../../../test/test-server';

import { ASKED_AT, type Expected, expectedFor } from './expected';

const server = testServer();
let owner;
let shopId;

beforeAll(async () => {
  server.setTime(ASKED_AT);
  const { token, shop } = await ok(server.as().post('/practice-shops'));
  owner = server.as(token);
  shopId = shop.id;
  await ok(owner.patch('/me', { aiConsent: true }));
}, 120_000);

/** A line is `question | expected figure`. One that starts with `?` may be refused. */
const readSet = name =>
  readFileSync(new URL(`set-${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map(line => {
      const [question = '', expression = ''] = line.split(' | ');
      const trap = question.startsWith('? ');
      return { question: question.slice(trap ? 2 : 0), expression, trap };
    });

/** Not guessed at: a slip in a short word, a brand that the shop never had, and pieces that were sold or given back. */
const knownRefusals = [
  'how much did we sel on march 6',
  'any Burberry in stock?',
  'how many pieces went out in feb',
];

function agrees({ value, rows = [] }, { shape, readings }: Expected) {
  // Rows such as "No brand" gather what belongs to no group, and "Credit
  // note" holds the refunds that the reading before refunds leaves out.
  const shown = rows
    .filter(row => row.value && !/^(No |Credit note)/.test(row.label))
    .map(row => row.value);
  return readings.some(reading => {
    if (shape === 'total') {
      const [total = 0] = reading;
      if (value !== undefined) return value === total;
      // The records themselves, twenty at most, or the total in its parts.
      return rows.some(row => /^(stock|sales)\//.test(row.link))
        ? rows.length === Math.min(total, 20)
        : sum(shown) === total;
    }
    const figures = reading.filter(Boolean);
    return shape === 'top'
      ? shown.length > 0 && shown.every((each, n) => each === figures[n])
      : shown.toSorted((a, b) => b - a).join() === figures.join();
  });
}

test.each([
  ['a', 115],
  ['b', 115],
  ['c', 115],
  ['d', 100],
])(
  'model-written set %s gets the figures that plain SQL gives, and screens that show them',
  async (name, length) => {
    const questions = readSet(name);
    expect(questions).toHaveLength(length);
    const misses = [];
    for (const { question, expression, trap } of questions) {
      const { payload, screenLink } = await ok(
        owner.post('/assistant/ask', { question }),
      );
      if (payload.understood)
        await expectOnScreen(owner, screenLink, payload, question);
      const expected = await expectedFor(server.ctx.db, shopId, expression);
      const mayRefuse = trap || knownRefusals.includes(question);
      if (!(payload.understood ? agrees(payload, expected) : mayRefuse))
        misses.push({ question, payload, expected });
    }
    expect(misses).toEqual([]);
  },
  120_000,
);
