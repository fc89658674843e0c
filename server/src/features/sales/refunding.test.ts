import { randomUUID as uuid } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

/** A consigned €50 coat and a €20 scarf, paid by these payments. */
async function paidSale(payments = [pay('cash')], settings?) {
  const owner = await server.newShop(settings);
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [coat, scarf] = await till.stock(ada.piece(5000), 2000);
  let sale = await till.sell([coat, scarf], payments[0]);
  for (const payment of payments) {
    await till.pay(sale, payment);
    sale = await till.answer(sale, payment, 'paid');
  }
  const balance = async () => {
    const { dueLater, toPay } = await till.read(`/consignors/${ada.id}`);
    return [dueLater, toPay];
  };
  return { owner, till, ada, coat, scarf, sale, balance };
}

describe('a refund', () => {
  it('takes whole lines, under the next receipt numbers', async () => {
    const { till, coat, scarf, sale, balance } = await paidSale();
    expect(await till.refund(sale, [coat])).toMatchObject({
      status: 'paid',
      refunds: [
        { itemIds: [coat.id], amount: 5000, status: 'paid', number: 2 },
      ],
    });
    expect(await till.item(coat)).toMatchObject({
      status: 'in_stock',
      saleId: null,
      soldPrice: null,
    });
    expect(await balance()).toEqual([0, 0]);
    expect(await till.expectedCash()).toBe(2000);
    expect((await till.sell([coat])).number).toBe(3);
    expect((await till.refund(sale, [scarf])).status).toBe('refunded');
    expect((await till.item(coat)).status).toBe('sold');
    expect((await till.read('/sales?number=4')).sales[0].id).toBe(sale.id);
  });

  it('happens once when repeated, or asked from two tills', async () => {
    const { till, coat, sale } = await paidSale();
    const requests = [pay('cash'), pay('cash'), pay('credit_note')];
    const replies = await Promise.all(
      requests.map(request => till.attempt.refund(sale, [coat], request)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
    const won = replies.findIndex(reply => reply.status === 200);
    expect(await till.refund(sale, [coat], requests[won])).toEqual(
      replies[won].body,
    );
  });

  it('needs a paid sale, its own lines and a method that took enough', async () => {
    const { till, coat, sale } = await paidSale();
    const [bag] = await till.stock(900);
    const pending = await till.sell([bag], pay('tap'));
    const refusals = [
      till.attempt.refund(pending, [bag]),
      till.attempt.refund(sale, [bag]),
      till.attempt.refund(sale, [coat], pay('terminal')),
      till.attempt.refund(sale, [coat], sale.payments[0]),
    ];
    expect(await Promise.all(refusals.map(refusal))).toEqual([
      '409 sale_not_paid',
      '400 bad_input',
      '409 method_too_low',
      '409 id_taken',
    ]);
  });

  it('goes in parts when no one method covers it', async () => {
    const { till, coat, scarf, sale } = await paidSale([
      pay('cash', { amount: 3000 }),
      pay('tap'),
    ]);
    expect(await refusal(till.attempt.refund(sale, [coat]))).toBe(
      '409 method_too_low',
    );
    const first = await till.refund(
      sale,
      [coat],
      pay('cash', { inParts: true }),
    );
    expect(first).toMatchObject({
      refunds: [{ amount: 3000, value: 5000, number: 2 }],
      toReturnBy: [{ method: 'tap', amount: 2000 }],
      refundable: [{ method: 'tap', amount: 2000 }],
    });
    const [rest, last] = [pay('tap'), pay('tap')];
    await till.giveBack(sale, rest);
    await till.answer(sale, rest, 'paid');
    await till.refund(sale, [scarf], last);
    expect(await till.answer(sale, last, 'paid')).toMatchObject({
      status: 'refunded',
      toReturn: 0,
      refundedTwice: 0,
    });
  });

  it('is due at once from a consignor who was paid already', async () => {
    const { owner, till, ada, coat, sale, balance } = await paidSale(
      undefined,
      {
        payoutDelayDays: 0,
      },
    );
    const payout = { id: uuid(), consignorId: ada.id, method: 'cash' };
    await ok(owner.post('/payouts', payout));
    expect(await till.expectedCash()).toBe(4000);
    await ok(owner.patch('/shop', { payoutDelayDays: 14 }));
    await till.refund(sale, [coat]);
    expect(await balance()).toEqual([0, -3000]);
  });
});

describe('a card refund', () => {
  it('takes effect only when paid, and one at a time', async () => {
    const { till, coat, scarf, sale, balance } = await paidSale([pay('tap')]);
    const card = pay('tap');
    await till.refund(sale, [coat], card);
    expect(await till.unsettled()).toEqual([['live_refund', 5000]]);
    expect(await refusal(till.attempt.refund(sale, [scarf], pay('tap')))).toBe(
      '409 payment_in_progress',
    );
    expect(await till.answer(sale, card, 'declined')).toMatchObject({
      status: 'paid',
      refunds: [{ status: 'declined', number: null }],
    });
    expect(await balance()).toEqual([3000, 0]);
    expect((await till.item(coat)).status).toBe('sold');
  });

  it('leaves what was not approved to be returned', async () => {
    const { till, coat, sale } = await paidSale([pay('tap')]);
    const card = pay('tap');
    await till.refund(sale, [coat], card);
    expect(
      await till.answer(sale, card, 'paid', { amount: 4000 }),
    ).toMatchObject({ toReturnBy: [{ method: 'tap', amount: 1000 }] });
    expect((await till.item(coat)).status).toBe('in_stock');
  });

  it('applies, when late, only to lines not refunded since', async () => {
    const { till, coat, scarf, sale, balance } = await paidSale([pay('tap')]);
    const card = pay('tap');
    await till.refund(sale, [coat, scarf], card);
    await till.answer(sale, card, 'cancelled');
    await till.refund(sale, [coat], pay('credit_note'));
    await till.sell([coat]);
    const late = await till.answer(sale, card, 'paid');
    expect(late).toMatchObject({ status: 'refunded', refundedTwice: 5000 });
    expect(late.refunds[0]).toMatchObject({ itemIds: [scarf.id], number: 4 });
    expect((await till.item(coat)).status).toBe('sold');
    expect(await balance()).toEqual([3000, 0]);
    expect(await till.unsettled()).toEqual([['refunded_twice', 5000]]);
    await till.review(sale);
    expect(await till.unsettled()).toEqual([]);
  });
});

describe('a credit note', () => {
  it('is spent in parts, never beyond its amount, and in its own shop only', async () => {
    const { till, coat, sale } = await paidSale();
    const refunded = await till.refund(sale, [coat], pay('credit_note'));
    const note = { method: 'credit_note', code: refunded.refunds[0].code };
    expect(await till.expectedCash()).toBe(7000);

    const stranger = tillOf(await server.newShop());
    expect(
      await refusal(stranger.attempt.sell(await stranger.stock(100), note)),
    ).toBe('404 not_found');

    const [belt, bag, hat] = await till.stock(3000, 3000, 100);
    const sales = await Promise.all([belt, bag].map(p => till.sell([p], note)));
    expect(sales.map(each => each.balance).sort()).toEqual([0, 1000]);
    expect((await till.read(`/credit-notes/${note.code}`)).balance).toBe(0);
    expect(await refusal(till.attempt.sell([hat], note))).toBe(
      '409 credit_note_spent',
    );

    const unfinished = sales.find(each => each.balance > 0);
    await till.cancel(unfinished);
    const { returns } = await till.giveBack(unfinished, pay('credit_note'));
    expect((await till.read(`/credit-notes/${returns[0].code}`)).balance).toBe(
      2000,
    );
  });
});
