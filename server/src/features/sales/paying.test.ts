import { describe, expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

/** A €50 consigned coat, held by a card payment that has no answer yet. */
async function waitingSale(card = pay('terminal')) {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [coat] = await till.stock(ada.piece(5000));
  const sale = await till.sell([coat], card);
  const status = async () => (await till.item(coat)).status;
  const owed = async () => (await till.read(`/consignors/${ada.id}`)).dueLater;
  return { owner, till, coat, sale, card, status, owed };
}

describe('a card payment', () => {
  it('holds the piece, and sells it once however often it is confirmed', async () => {
    const { owner, till, sale, card, status, owed } = await waitingSale();
    expect(sale).toMatchObject({
      status: 'pending',
      number: null,
      balance: 5000,
    });
    expect([await status(), await owed()]).toEqual(['reserved', 0]);
    expect(await till.unsettled()).toEqual([['pending', 5000]]);

    const confirm = () =>
      till.answer(sale, card, 'paid', { providerRef: 'A1' });
    const [paid, again] = await Promise.all([confirm(), confirm()]);
    expect(again).toEqual(paid);
    expect(paid).toMatchObject({
      status: 'paid',
      number: 1,
      providerRef: 'A1',
    });
    expect(paid.payments).toMatchObject([
      { link: 'keyed', confirmedBy: 'hand', confirmedByUserId: owner.user.id },
    ]);
    expect([await status(), await owed()]).toEqual(['sold', 3000]);
    expect(await till.unsettled()).toEqual([]);
    expect(await till.expectedCash()).toBe(0);
  });

  it('fails its sale when declined, and uses no number', async () => {
    const { till, coat, sale, card, status } = await waitingSale();
    expect((await till.answer(sale, card, 'declined')).status).toBe('failed');
    expect(await status()).toBe('in_stock');
    expect(await refusal(till.attempt.pay(sale, pay('cash')))).toBe(
      '409 sale_closed',
    );
    expect((await till.sell([coat])).number).toBe(1);
  });

  it('stays pending with no answer, blocks another, and is paid by a late approval', async () => {
    const { till, sale, card, status } = await waitingSale();
    const waiting = await till.answer(sale, card, 'timeout');
    expect(waiting.payments[0].status).toBe('unknown');
    expect(await status()).toBe('reserved');
    for (const call of [
      till.attempt.pay(sale, pay('cash')),
      till.attempt.cancel(sale),
    ]) {
      expect(await refusal(call)).toBe('409 payment_in_progress');
    }
    expect((await till.answer(sale, card, 'paid')).status).toBe('paid');
    expect(await refusal(till.attempt.cancel(sale))).toBe('409 sale_closed');
  });

  it('is money to return when approved after cash was taken instead', async () => {
    const { till, sale, card, owed } = await waitingSale();
    await till.answer(sale, card, 'cancelled');
    await till.pay(sale, pay('cash'));
    expect(await till.answer(sale, card, 'paid')).toMatchObject({
      status: 'paid',
      method: 'cash',
      toReturn: 5000,
      toReturnBy: [{ method: 'terminal', amount: 5000 }],
      refundable: [{ method: 'cash', amount: 5000 }],
    });
    expect(await refusal(till.attempt.giveBack(sale, pay('cash')))).toBe(
      '409 nothing_to_return',
    );

    const back = pay('terminal');
    expect((await till.giveBack(sale, back)).toReturn).toBe(5000);
    expect(await till.unsettled()).toEqual([['to_return', 5000]]);
    expect(await till.answer(sale, back, 'paid')).toMatchObject({
      status: 'paid',
      toReturn: 0,
    });
    expect(await till.unsettled()).toEqual([]);
    expect(await owed()).toBe(3000);
    expect((await till.read('/journal')).entries).toHaveLength(1);
  });

  it('never reopens a failed sale, nor touches the next one', async () => {
    const { till, coat, sale, card } = await waitingSale();
    await till.answer(sale, card, 'declined');
    const next = await till.sell([coat]);
    expect(await till.answer(sale, card, 'paid')).toMatchObject({
      status: 'failed',
      number: null,
      toReturn: 5000,
    });
    expect(await till.item(coat)).toMatchObject({ saleId: next.id });
    expect(await refusal(till.attempt.answer(next, card, 'paid'))).toBe(
      '404 not_found',
    );
  });

  it('is paid when an approval races a cancel, in either order', async () => {
    for (const order of [
      ['cancelled', 'paid'],
      ['paid', 'cancelled'],
    ]) {
      const { till, sale, card } = await waitingSale();
      await Promise.all(order.map(status => till.answer(sale, card, status)));
      expect((await till.read(`/sales/${sale.id}`)).status).toBe('paid');
    }
  });

  it('keeps each till’s answer apart when amounts are the same', async () => {
    const { till, sale, card } = await waitingSale();
    const theirs = pay('terminal');
    const other = await till.sell(await till.stock(5000), theirs);
    await till.answer(sale, card, 'cancelled');
    await till.answer(other, theirs, 'paid');
    const paid = await till.read('/sales?status=paid');
    expect(paid.sales.map(each => each.id)).toEqual([other.id]);
  });

  it('stays live when an earlier one pays its sale', async () => {
    const { till, sale, card } = await waitingSale();
    await till.answer(sale, card, 'cancelled');
    const retry = pay('reader');
    await till.pay(sale, retry);
    const paid = await till.answer(sale, card, 'paid');
    expect([paid.status, paid.payments[1].status]).toEqual(['paid', 'open']);
    expect(await till.unsettled()).toEqual([['live_payment', 5000]]);
    expect((await till.answer(sale, retry, 'declined')).status).toBe('paid');
  });

  it('leaves a balance when less is approved, and a surplus when more', async () => {
    const { till, sale, card } = await waitingSale();
    const short = await till.answer(sale, card, 'paid', { amount: 2000 });
    expect(short).toMatchObject({ status: 'pending', balance: 3000 });
    const rest = pay('tap');
    await till.pay(sale, rest);
    expect(
      await till.answer(sale, rest, 'paid', { amount: 3500 }),
    ).toMatchObject({ status: 'paid', method: 'tap', toReturn: 500 });
  });

  it('keeps no card number typed as the slip number', async () => {
    const { till, sale, card } = await waitingSale();
    const providerRef = '4111 1111 1111 1111';
    const paid = await till.answer(sale, card, 'paid', { providerRef });
    expect(paid.providerRef).toBe('••••1111');
  });

  it('includes the Starter plan for 31 days', async () => {
    const { owner, till, sale, card } = await waitingSale();
    const plan = async () => (await ok(owner.get('/shop'))).effectivePlan;
    expect(await plan()).toBe('free');
    await till.answer(sale, card, 'paid');
    const paidAt = server.ctx.now().getTime();
    server.setTime(paidAt + 30 * 86_400_000);
    expect(await plan()).toBe('starter');
    server.setTime(paidAt + 31 * 86_400_000);
    expect(await plan()).toBe('free');
  });
});

describe('a split', () => {
  it('survives a decline, and repeats no part', async () => {
    const {
      till,
      sale,
      card: cash,
    } = await waitingSale(pay('cash', { amount: 2000, tendered: 5000 }));
    expect(await till.pay(sale, cash)).toEqual(sale);
    const [refused, accepted] = [pay('tap'), pay('reader')];
    await till.pay(sale, refused);
    expect(await till.answer(sale, refused, 'declined')).toMatchObject({
      status: 'pending',
      balance: 3000,
    });
    await till.pay(sale, accepted);
    expect(await till.answer(sale, accepted, 'paid')).toMatchObject({
      status: 'paid',
      method: 'reader',
      change: 3000,
    });
    expect(await till.expectedCash()).toBe(2000);
  });

  it('gives its paid part back when abandoned', async () => {
    const { till, sale, status } = await waitingSale(
      pay('cash', { amount: 2000 }),
    );
    expect(await till.cancel(sale)).toMatchObject({
      status: 'failed',
      balance: 0,
      toReturn: 2000,
    });
    expect(await status()).toBe('in_stock');
    expect(await till.expectedCash()).toBe(2000);
    const back = pay('cash');
    expect(await till.giveBack(sale, back)).toEqual(
      await till.giveBack(sale, back),
    );
    expect(await till.expectedCash()).toBe(0);
  });
});
