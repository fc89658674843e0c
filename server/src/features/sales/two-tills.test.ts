import { randomUUID as uuid } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sum } from '@consign/domain/money/arithmetic';

import { PRICE, ShopModel } from '../../../test/shop-model';
import { testServer } from '../../../test/test-server';
import { pay, tillOf } from '../../../test/till';

const server = testServer();
const PIECES = 6;

const often = (weight, value) => ({ weight, arbitrary: fc.constant(value) });
const action = fc.record({
  does: fc.oneof(
    often(2, 'sell'),
    often(4, 'pay'),
    often(7, 'answer'),
    often(3, 'approveLate'),
    often(1, 'cancel'),
    often(5, 'refund'),
    often(2, 'giveBack'),
    often(1, 'repeat'),
  ),
  till: fc.nat(1),
  // Counted from the latest, so that most actions meet a sale still in play.
  sale: fc.constantFrom(0, 0, 0, 0, 1, 1, 2, 3),
  transfer: fc.constantFrom(0, 0, 0, 1, 1, 2),
  piece: fc.nat(PIECES - 1),
  twoPieces: fc.boolean(),
  method: fc.constantFrom('cash', 'tap', 'terminal', 'terminal'),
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

/** Charged twice and refunded twice, which random days seldom reach together. */
const worstDay = [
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
].map(step => ({
  till: 0,
  sale: 0,
  transfer: 0,
  piece: 0,
  method: 'tap',
  ...step,
}));

const fromEnd = (list, back) => list.at(-1 - (back % list.length));

/** Plays one action on the server and on the model, which must agree on it. */
async function play(world, step) {
  const { model, items, sent } = world;
  const { attempt } = world.tills[step.till];
  const sale = fromEnd(model.sales, step.sale);
  const transfer = pay(step.method, { amount: step.amount });
  async function send(request) {
    const replies = await Promise.all([request(), step.doubled && request()]);
    expect(replies[0].status).toBeLessThan(500);
    if (replies[0].status === 200) sent.push(request);
    return replies[0];
  }
  const allowed = async request => (await send(request)).status === 200;

  if (step.does === 'sell' || !sale) {
    const pieces = [step.piece, (step.piece + 1) % PIECES]
      .slice(0, step.twoPieces ? 2 : 1)
      .map(n => items[n]);
    const id = uuid();
    expect(await allowed(() => attempt.sell(pieces, transfer, { id }))).toBe(
      model.sell(id, pieces, transfer),
    );
  } else if (step.does === 'pay') {
    expect(await allowed(() => attempt.pay(sale, transfer))).toBe(
      model.pay(sale, transfer),
    );
  } else if (step.does === 'cancel') {
    expect(await allowed(() => attempt.cancel(sale))).toBe(model.cancel(sale));
  } else if (step.does === 'answer') {
    const asked = fromEnd(sale.transfers, step.transfer);
    const amount = step.amount && Math.min(step.amount, asked.amount);
    const answer = () => attempt.answer(sale, asked, step.status, { amount });
    expect(await allowed(answer)).toBe(true);
    model.answer(sale, asked, step.status, amount);
  } else if (step.does === 'approveLate') {
    const givenUp = model.sales.flatMap(each =>
      each.transfers
        .filter(({ status }) => status === 'cancelled' || status === 'declined')
        .map(asked => [each, asked, 'paid']),
    );
    // The oldest, so that its sale has had time to move on.
    const [late] = givenUp;
    if (!late) return;
    expect(await allowed(() => attempt.answer(...late))).toBe(true);
    model.answer(...late);
  } else if (step.does === 'refund') {
    const piece = fromEnd(sale.kept, step.piece) ?? items[0];
    const method = step.twoPieces ? 'credit_note' : sale.payments.at(-1).method;
    const request = pay(method, { inParts: true });
    const { body } = await send(() => attempt.refund(sale, [piece], request));
    if (body.error?.code === 'method_too_low') return;
    expect(!body.error).toBe(model.mayRefund(sale, piece));
    if (body.error) return;
    model.start(sale, 'refunds', { ...body.refunds.at(-1), pieces: [piece] });
  } else if (step.does === 'giveBack') {
    const { body } = await send(() => attempt.giveBack(sale, transfer));
    if (body.error) return;
    expect(body.returns.at(-1).amount).toBeLessThanOrEqual(model.surplus(sale));
    model.start(sale, 'returns', body.returns.at(-1));
  } else {
    // A till that lost a reply sends its request again, however much later.
    expect((await fromEnd(sent, step.piece)()).status).toBe(200);
  }
}

const shown = transfers =>
  transfers.map(({ id, status, amount }) => ({ id, status, amount }));

/** The hard cases that the random days came upon. */
const reached = new Set();

async function compare({ model, items, tills: [till], ada }) {
  const { sales } = await till.read('/sales');
  expect(sales).toHaveLength(model.sales.length);
  for (const expected of model.sales) {
    const sale = sales.find(each => each.id === expected.id);
    expect(sale).toMatchObject({
      status: expected.status,
      number: expected.number,
      balance: model.balance(expected),
      toReturn: Math.max(model.surplus(expected), 0),
      refundedTwice: Math.max(-model.surplus(expected), 0),
      payments: shown(expected.payments),
      refunds: shown(expected.refunds),
      returns: shown(expected.returns),
    });
    reached.add(sale.status + (sale.toReturn > 0 ? ', to return' : ''));
    if (sale.refundedTwice > 0) reached.add('refunded twice');
    if (sale.returns.length > 0) reached.add('returned');
    expect(sum(sale.toReturnBy.map(part => part.amount))).toBe(sale.toReturn);
  }

  const stock = (await till.read('/items')).items;
  for (const piece of items) {
    expect(stock.find(item => item.id === piece.id)).toMatchObject({
      status: model.statusOf(piece),
      saleId: model.holderOf(piece)?.id ?? null,
    });
  }

  const sold = items.filter(piece => model.statusOf(piece) === 'sold').length;
  const drawer = await till.read('/drawer');
  expect(drawer.grandTotal).toBe(sold * PRICE);
  expect(drawer.expectedCash).toBe(model.net('cash'));
  expect((await till.read(`/consignors/${ada.id}`)).dueLater).toBe(sold * 600);

  // Every cent is in a paid sale, in a pending one, or is to be returned.
  const held = sum(drawer.methods.map(by => by.taken - by.givenBack));
  const waiting = sales.filter(sale => sale.status === 'pending');
  expect(held).toBe(
    sold * PRICE +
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
      const world = { model: new ShopModel(), tills, ada, items, sent: [] };
      for (const [index, step] of steps.entries()) {
        await play(world, step);
        if (index % 12 === 11) await compare(world);
      }
      await compare(world);
    }),
    { numRuns: 25, examples: [[worstDay]] },
  );
  expect([...reached]).toEqual(
    expect.arrayContaining([
      'paid, to return',
      'failed, to return',
      'refunded',
      'refunded twice',
      'returned',
    ]),
  );
}, 240_000);
