import { randomUUID as uuid } from 'node:crypto';

import { expect, it } from 'vitest';

import { readHoldCode } from '@consign/domain/sales/codes';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

async function shopWithHold(...prices) {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const pieces = await till.stock(...prices);
  const hold = await till.hold(pieces);
  return {
    owner,
    till,
    pieces,
    hold,
    now: () => till.read(`/holds/${hold.id}`),
  };
}

it('keeps its pieces from every till, and says whose they are', async () => {
  const { owner, till, pieces, hold } = await shopWithHold(2000);
  const other = tillOf(await server.newStaff(owner));
  const { body } = await other.attempt.sell(pieces);
  expect(body.error).toMatchObject({
    code: 'item_unavailable',
    message: 'Wool coat is on hold for Nina Roy.',
    details: { items: [{ offSaleReason: 'held', holdId: hold.id }] },
  });
  expect(await refusal(other.attempt.hold(pieces))).toBe(
    '409 item_unavailable',
  );
  expect(await till.hold(pieces, { id: hold.id })).toEqual(hold);
  expect(readHoldCode(hold.code)).toBe(hold.code);
  expect((await other.read(`/holds?code=${hold.code}`)).holds).toEqual([hold]);
  expect(await other.read('/sync?since=0')).toMatchObject({
    holds: [hold],
    items: [{ status: 'reserved', offSaleReason: 'held', holdId: hold.id }],
  });
});

it('counts a deposit on its day, and the whole sale when it is collected', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const hold = await till.hold(await till.stock(ada.piece(20_000)));
  const card = pay('terminal');
  await till.answer(await till.voucher(5000, card, hold), card, 'paid');
  const owed = async () => (await till.read(`/consignors/${ada.id}`)).dueLater;
  expect(await owed()).toBe(0);
  expect((await till.close(0)).report).toMatchObject({
    sales: 0,
    methods: [{ method: 'terminal', taken: 5000 }],
  });

  expect(await till.collect(hold, pay('cash'))).toMatchObject({
    status: 'paid',
    total: 20_000,
    customer: { name: 'Nina Roy' },
    payments: [
      { method: 'credit_note', amount: 5000 },
      { method: 'cash', amount: 15_000 },
    ],
  });
  const drawer = await till.read('/drawer');
  expect(drawer).toMatchObject({ sales: 20_000, expectedCash: 15_000 });
  expect(await owed()).toBe(12_000);
  expect(await refusal(till.attempt.collect(hold, pay('cash')))).toBe(
    '409 hold_closed',
  );
});

it('takes deposits up to its total, counting those being paid', async () => {
  const { till, hold } = await shopWithHold(10_000);
  const card = pay('terminal');
  await till.voucher(3000, pay('cash'), hold);
  const pending = await till.voucher(6000, card, hold);
  const more = amount => till.attempt.voucher(amount, pay('cheque'), hold);
  expect(await refusal(more(1001))).toBe('409 deposit_too_high');
  await till.answer(pending, card, 'declined');
  await ok(more(7000));
  const sale = await till.collect(hold);
  expect(sale).toMatchObject({ status: 'paid', version: 2 });
  expect(await till.read(`/sales/${sale.id}`)).toEqual(sale);
});

it('gets its pieces and deposits back when its collection is abandoned or voided', async () => {
  const { till, pieces, hold, now } = await shopWithHold(10_000);
  await till.voucher(3000, pay('cash'), hold);
  const before = await now();
  const card = pay('terminal');
  const sale = await till.collect(hold, card);
  expect(await refusal(till.attempt.release(hold))).toBe(
    '409 payment_in_progress',
  );
  await till.answer(sale, card, 'declined');
  expect(await till.cancel(sale)).toMatchObject({ toReturn: 0 });
  expect(await now()).toEqual(before);
  await till.undo(await till.collect(hold, pay('cash')));
  expect(await now()).toEqual(before);
  expect(await till.item(pieces[0])).toMatchObject({ offSaleReason: 'held' });
  expect(await till.unsettled()).toEqual([]);
});

it('keeps the pieces that a collection leaves out', async () => {
  const { till, pieces, hold, now } = await shopWithHold(1000, 2000);
  await till.sell([pieces[0]], pay('cash'), { holdId: hold.id });
  expect(await now()).toMatchObject({
    status: 'open',
    itemIds: [pieces[1].id],
    total: 2000,
  });
  expect((await till.collect(hold, pay('cash'))).total).toBe(2000);
});

it('sells at the price of its day, or a lower one since', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const pieces = await till.stock(1000, 2000, 4000, 8000);
  const [raised, lowered, promotedThen, promotedNow] = pieces.map(p => p.id);
  const ended = await till.promote(25, { itemIds: [promotedThen] });
  const hold = await till.hold(pieces);
  await ok(owner.post(`/promotions/${ended.id}/stop`));
  await till.promote(50, { itemIds: [promotedNow] });
  const items = [
    { id: raised, salePrice: 1500 },
    { id: lowered, salePrice: 1500 },
  ];
  await ok(owner.put('/items', { items }));
  const { lines } = await till.collect(hold, pay('cash'));
  expect(lines.map(line => line.price)).toEqual([1000, 1500, 3000, 4000]);
});

it('frees its pieces when released; a deposit then goes back, or is a credit note', async () => {
  const { till, pieces, hold } = await shopWithHold(10_000);
  const refunded = await till.voucher(3000, pay('cash'), hold);
  const { code } = (await till.voucher(2000, pay('cash'), hold)).vouchers[0];
  const elsewhere = await till.stock(2000);
  const spend = () =>
    till.attempt.sell(elsewhere, pay('credit_note', { code }));
  expect(await refusal(spend())).toBe('409 deposit_held');

  const released = await till.release(hold);
  expect(await till.release(hold)).toEqual(released);
  expect(await till.item(pieces[0])).toMatchObject({
    status: 'in_stock',
    offSaleReason: null,
    holdId: null,
  });
  await till.refund(refunded, refunded.vouchers);
  expect((await ok(spend())).status).toBe('paid');
  expect(await till.expectedCash()).toBe(2000);
});

it('is a to-do past its last day, and is never released by itself', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const { today } = await till.read('/home');
  await till.hold(await till.stock(100), { until: today });
  const newItems = [{ id: uuid(), title: 'Belt', salePrice: 900 }];
  const late = await till.hold(newItems, { until: '2020-01-01', newItems });
  expect((await till.read('/home')).overdueHolds).toBe(1);
  await ok(owner.patch(`/holds/${late.id}`, { until: today }));
  expect((await till.read('/home')).overdueHolds).toBe(0);
});
