import { afterEach, beforeEach, expect, test } from 'vitest';

import { debit } from '../test/frames';

import { askTerminal, canReach } from './client';
import { connectFromNode } from './node-line';
import { type Simulator, startSimulator } from './simulator';

let terminal: Simulator;
beforeEach(async () => {
  terminal = await startSimulator({ lateMs: 50 });
});
afterEach(() => terminal.close());

const ask = () => askTerminal(connectFromNode, terminal.address, debit);

test.each([
  ['approve', { status: 'paid', amount: 2500, card: { lastFour: '1111' } }],
  ['late', { status: 'paid', amount: 2500 }],
  ['split', { status: 'paid', amount: 2500 }],
  ['less', { status: 'paid', amount: 1250 }],
  ['decline', { status: 'declined' }],
  ['red-key', { status: 'cancelled', reason: 'stopped' }],
  ['drop', { status: 'unknown', reason: 'link_lost' }],
  ['rubbish', { status: 'unknown', reason: 'unclear' }],
] as const)('over a real socket: %s', async (behaviour, expected) => {
  terminal.behave(behaviour);
  expect(await ask()).toMatchObject(expected);
  expect(terminal.asked).toHaveLength(1);
});

test('a refund is answered as a refund', async () => {
  const refund = { ...debit, action: 'refund', lineEnding: true } as const;
  const answer = await askTerminal(connectFromNode, terminal.address, refund);
  expect(answer).toMatchObject({ status: 'paid', amount: 2500 });
  expect(terminal.asked).toMatchObject([{ refund: true }]);
});

test('a connection test sends nothing', async () => {
  expect(await canReach(connectFromNode, terminal.address)).toBe(true);
  expect(terminal.asked).toEqual([]);
});

test('a terminal that is off has taken nothing', async () => {
  await terminal.close();
  expect(await canReach(connectFromNode, terminal.address)).toBe(false);
  expect(await ask()).toEqual({ status: 'cancelled', reason: 'unreachable' });
});
