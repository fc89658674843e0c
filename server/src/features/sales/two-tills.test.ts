import { randomUUID as uuid } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sum } from '@consign/domain/money/arithmetic';

import { paymentApp, playStep } from '../../../test/play-step';
import { PRICE, ShopModel } from '../../../test/shop-model';
import { ok, testServer } from '../../../test/test-server';
import { tillOf } from '../../../test/till';
import { writeShop } from '../../db/shop-write';
import { adjustBalance } from '../consignors/entries';

import { creditNoteFigures } from './credit-notes';

const server = testServer();
const PIECES = 8;
const PURSE = 2500;

const often = (weight, value) => ({ weight, arbitrary: fc.constant(value) });
const action = fc.record({
  does: fc.oneof(
    often(2, 'sell'),
    often(1, 'giftCard'),
    often(2, 'hold'),
    often(3, 'deposit'),
    often(2, 'collect'),
    often(1, 'release'),
    often(1, 'promote'),
    often(1, 'stopPromotion'),
    often(4, 'pay'),
    often(7, 'answer'),
    often(3, 'approveLate'),
    often(2, 'cancel'),
    often(5, 'refund'),
    often(2, 'giveBack'),
    often(2, 'repeat'),
  ),
  till: fc.nat(1),
  // Counted from the latest, so that most actions meet a sale still in play.
  sale: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 3),
  transfer: fc.constantFrom(0, 0, 0, 1, 1, 2),
  piece: fc.nat(PIECES - 1),
  twoPieces: fc.boolean(),
  method: fc.oneof(
    often(2, 'cash'),
    often(2, 'tap'),
    often(4, 'terminal'),
    often(1, 'cheque'),
    often(1, 'transfer'),
    often(2, 'credit_note'),
    often(1, 'consignor_balance'),
  ),
  status: fc.oneof(
    often(3, 'paid'),
    often(1, 'declined'),
    often(1, 'timeout'),
    often(3, 'cancelled'),
  ),
  amount: fc.oneof(often(4, undefined), often(1, 300), often(1, 700)),
  /** The request arrives twice at once. */
  doubled: fc.boolean(),
});

const scripted = steps =>
  steps.map(step => ({
    till: 0,
    sale: 0,
    transfer: 0,
    piece: 0,
    method: 'tap',
    ...step,
  }));

/** Charged twice and refunded twice, which random days seldom reach together. */
const worstDay = scripted([
  { does: 'sell' },
  { does: 'answer', status: 'cancelled' },
  { does: 'pay' },
  { does: 'answer', status: 'paid' },
  { does: 'approveLate' },
  { does: 'giveBack' },
  { does: 'answer', status: 'paid' },
  { does: 'refund' },
  { does: 'answer', status: 'cancelled' },
  { does: 'refund', twoPieces: true },
  { does: 'approveLate' },
]);

/** A hold whose collection fails after its deposit is spent, and is approved late. */
const holdDay = scripted([
  { does: 'promote', twoPieces: true },
  { does: 'hold', twoPieces: true },
  { does: 'deposit', method: 'consignor_balance', till: 1 },
  { does: 'stopPromotion' },
  { does: 'collect', doubled: true },
  { does: 'answer', status: 'declined' },
  { does: 'cancel', till: 1 },
  { does: 'collect', method: 'cheque', till: 1 },
  { does: 'approveLate' },
  { does: 'repeat', piece: 4 },
]);

/** A payment app's three answers to one payment, in every order. */
const appAnswers = ['paid', 'declined', 'timeout'];
const appDays = appAnswers.flatMap(first => {
  const rest = appAnswers.filter(status => status !== first);
  return [rest, [...rest].reverse()].map(later =>
    scripted([
      { does: 'sell' },
      ...[first, ...later].map(status => ({ does: 'answer', status })),
      { does: 'repeat', piece: 2 },
    ]),
  );
});

const shown = transfers =>
  transfers.map(({ id, status, amount }) => ({ id, status, amount }));

/** The hard cases that the random days came upon. */
const reached = new Set();

async function compare({ model, items, tills: [till], ada, bea, owner }) {
  const { sales } = await till.read('/sales');
  expect(sales).toHaveLength(model.sales.length);
  for (const expected of model.sales) {
    const sale = sales.find(each => each.id === expected.id);
    expect(sale).toMatchObject({
      status: expected.status,
      number: expected.number,
      total: expected.total,
      balance: model.balance(expected),
      toReturn: Math.max(model.surplus(expected), 0),
      refundedTwice: Math.max(-model.surplus(expected), 0),
      payments: shown(expected.payments),
      refunds: shown(expected.refunds),
      returns: shown(expected.returns),
    });
    reached.add(sale.status + (sale.toReturn > 0 ? ', to return' : ''));
    if (sale.refundedTwice > 0) reached.add('refunded twice');
    if (sale.holdId && sale.payments[0].code)
      reached.add(`deposit, ${sale.status}`);
    if (sale.lines.some(line => line.promotion)) reached.add('promoted');
    if (sale.returns.length > 0) reached.add('returned');
    expect(sum(sale.toReturnBy.map(part => part.amount))).toBe(sale.toReturn);
  }

  const stock = (await till.read('/items')).items;
  for (const piece of items) {
    const [status, offSaleReason] = model.stateOf(piece);
    expect(stock.find(item => item.id === piece.id)).toMatchObject({
      status,
      offSaleReason,
      saleId: model.saleOf(piece)?.id ?? null,
    });
  }
  expect((await till.read('/holds')).holds.map(hold => hold.id).sort()).toEqual(
    model.holds.flatMap(hold => (hold.open ? hold.id : [])).sort(),
  );

  const isPiece = part => items.includes(part);
  const sold = sum(model.sales.map(sale => model.keptValue(sale, isPiece)));
  const drawer = await till.read('/drawer');
  expect(drawer.grandTotal).toBe(sold);
  expect(drawer.expectedCash).toBe(model.net('cash'));
  const { dueLater, toPay } = await till.read(`/consignors/${ada.id}`);
  expect([dueLater, toPay]).toEqual([sold * 0.6, 0]);

  // No balance or note is overspent.
  const purse = (await till.read(`/consignors/${bea.id}`)).toPay;
  expect(purse).toBe(model.purse);
  expect(purse).toBeGreaterThanOrEqual(0);
  for (const { code, balance } of model.notes) {
    expect(balance).toBeGreaterThanOrEqual(0);
    expect((await till.read(`/credit-notes/${code}`)).balance).toBe(balance);
  }
  const always = { from: '2000-01-01', to: '2999-01-01' };
  const notes = await creditNoteFigures(server.ctx.db, owner.shop.id, always);
  expect(notes.outstanding).toBe(sum(model.notes.map(note => note.balance)));

  // Every cent is in a paid or pending sale, a note or a deposit, or is to be returned.
  const money = drawer.methods.filter(by => by.method !== 'credit_note');
  const waiting = sales.filter(sale => sale.status === 'pending');
  expect(sum(money.map(by => by.taken - by.givenBack))).toBe(
    sold +
      notes.outstanding +
      sum(waiting.map(sale => sale.total - sale.balance)) +
      sum(sales.map(sale => sale.toReturn - sale.refundedTwice)),
  );

  const { entries } = await till.read('/journal');
  expect(entries.map(entry => entry.number).reverse()).toEqual(
    Array.from({ length: model.lastNumber }, (_, n) => n + 1),
  );
  expect((await till.read('/journal/check')).brokenAt).toBeNull();
}

it('sells no piece twice and loses no cent, whatever two tills and their devices do', async () => {
  const day = fc.array(action, { minLength: 40, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(day, async steps => {
      const owner = await server.newShop();
      const tills = [tillOf(owner), tillOf(await server.newStaff(owner))];
      const ada = await tills[0].consignor(40);
      const items = await tills[0].stock(
        ...Array(PIECES).fill(ada.piece(PRICE)),
      );
      const bea = await tills[0].consignor(40);
      const opening = {
        id: uuid(),
        kind: 'opening',
        amount: PURSE,
        reason: '',
      };
      await writeShop(server.ctx, { shopId: owner.shop.id }, write =>
        adjustBalance(write, bea.id, opening),
      );
      const model = new ShopModel(PURSE);
      const world = {
        ...{ model, owner, tills, ada, bea, items },
        paymentApp: await ok(
          owner.post('/card-devices', { id: uuid(), ...paymentApp }),
        ),
        tokens: new Map(),
        heard: [],
        sent: [],
      };
      for (const [index, step] of steps.entries()) {
        await playStep(world, step);
        if (index % 12 === 11) await compare(world);
      }
      await compare(world);
      for (const { id } of world.heard) {
        const answers = world.heard.filter(each => each.id === id);
        reached.add(answers.map(each => each.said).join(' then '));
      }
    }),
    {
      numRuns: 31,
      examples: [[worstDay], [holdDay], ...appDays.map(steps => [steps])],
    },
  );
  expect([...reached]).toEqual(
    expect.arrayContaining([
      'paid, to return',
      'failed, to return',
      'refunded',
      'refunded twice',
      'returned',
      'deposit, paid',
      'deposit, failed',
      'promoted',
      'pending then no then ok',
      'ok then no then pending',
    ]),
  );
}, 240_000);
