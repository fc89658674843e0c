import { randomUUID as uuid } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

import { unclosedSince } from './todo';

const server = testServer();

async function openShop() {
  const owner = await server.newShop();
  const unclosed = () => unclosedSince(server.ctx.db, owner.shop.id);
  return { owner, till: tillOf(owner), unclosed };
}

it('expects the float, plus cash taken less change, refunds and moves', async () => {
  const { owner, till } = await openShop();
  await ok(owner.put('/drawer/float', { amount: 10_000 }));
  const [coat, scarf] = await till.stock(6000, 1500);
  await till.sell([coat], pay('cash', { tendered: 10_000 }));
  expect(await till.expectedCash()).toBe(16_000);

  await till.refund(await till.sell([scarf]), [scarf]);
  const stamps = { id: uuid(), kind: 'out', amount: 450, reason: 'Stamps' };
  const coins = { id: uuid(), kind: 'in', amount: 2000, reason: 'Coins' };
  for (const move of [stamps, stamps, coins]) {
    await ok(owner.post('/drawer/moves', move));
  }
  expect(await till.read('/drawer')).toMatchObject({
    salesCount: 2,
    sales: 7500,
    refunds: 1500,
    vat: 1000,
    methods: [{ method: 'cash', taken: 7500, givenBack: 1500 }],
    expectedCash: 17_550,
  });
});

it('keeps a close’s difference, and opens again with the float left', async () => {
  const { owner, till } = await openShop();
  const [coat, scarf] = await till.stock(10_000, 1500);
  const sale = await till.sell([coat]);
  const close = await till.close(9500, { floatLeft: 3000 });
  expect(close).toMatchObject({ expectedCash: 10_000, difference: -500 });

  await till.sell([scarf]);
  await till.refund(sale, [coat]);
  expect(await till.close(1, { id: close.id })).toEqual(close);
  expect(await ok(owner.get(`/register-closes/${close.id}`))).toEqual(close);
  expect(await till.read('/drawer')).toMatchObject({
    seq: 2,
    openingFloat: 3000,
    salesCount: 1,
    expectedCash: -5500,
  });
  await expect(
    server.ctx.db
      .updateTable('drawers')
      .set({ countedCash: 10_000 })
      .where('closeId', '=', close.id)
      .execute(),
  ).rejects.toThrow();
});

it('refuses a count that does not add up, or that a sale overtook', async () => {
  const { till } = await openShop();
  await till.sell(await till.stock(2050));
  const count = [
    { value: 2000, count: 1 },
    { value: 50, count: 1 },
  ];
  const refusals = [
    till.attempt.close(2000, { count }),
    till.attempt.close(2050, { floatLeft: 2051 }),
    till.attempt.close(2050, { expectedCash: 0 }),
  ];
  expect(await Promise.all(refusals.map(refusal))).toEqual([
    '400 bad_input',
    '400 bad_input',
    '409 drawer_changed',
  ]);
  await till.sell(await till.stock(900), pay('tap'));
  expect(await till.close(2050, { count, expectedCash: 2050 })).toMatchObject({
    difference: 0,
    count,
    unsettledCount: 1,
  });
});

it('asks to be closed once money was taken, by card alone too', async () => {
  const { till, unclosed } = await openShop();
  await till.sell(await till.stock(0));
  expect(await unclosed()).toBeNull();
  const card = pay('tap');
  await till.answer(await till.sell(await till.stock(900), card), card, 'paid');
  expect(await unclosed()).toBe((await till.read('/drawer')).openedAt);
  await till.close(0);
  expect(await unclosed()).toBeNull();
});

it('lets staff set the float only before cash has moved', async () => {
  const { owner, till } = await openShop();
  const cashier = await server.newStaff(owner);
  await ok(cashier.put('/drawer/float', { amount: 5000 }));
  await till.sell(await till.stock(500));
  expect(await refusal(cashier.put('/drawer/float', { amount: 0 }))).toBe(
    '403 forbidden',
  );
  expect(await till.expectedCash()).toBe(5500);
});

it('tells the second of two tills who has just closed, and saves no surplus', async () => {
  const { owner, till } = await openShop();
  await ok(owner.patch('/me', { name: 'Inès' }));
  await till.sell(await till.stock(7000));
  const counted = { seq: 1, expectedCash: 7000 };
  await till.close(7000, counted);
  // The second screen may have refreshed, and an older app sends no seq.
  for (const seen of [
    counted,
    { seq: 1, expectedCash: 0 },
    { expectedCash: 7000 },
  ]) {
    const { error } = (await till.attempt.close(7000, seen)).body;
    expect(error.code).toBe('already_closed');
    expect(error.message).toMatch(/^Inès closed the register on /);
  }
  expect((await till.read('/register-closes')).closes).toHaveLength(1);
  expect(await till.close(0, { seq: 2 })).toMatchObject({ difference: 0 });
});

it('refuses to take out more than the drawer holds', async () => {
  const { owner, till } = await openShop();
  await till.sell(await till.stock(7000));
  const takeOut = (amount, id = uuid()) =>
    owner.post('/drawer/moves', { id, kind: 'out', amount, reason: 'Bank' });
  expect((await takeOut(125_000)).body.error).toMatchObject({
    code: 'too_little_cash',
    message: expect.stringContaining('only €70.00'),
  });
  const id = uuid();
  await ok(takeOut(7000, id));
  await ok(takeOut(7000, id));
  expect(await till.expectedCash()).toBe(0);
});

it('gives cheques, gift cards and deposits their own lines', async () => {
  const { owner, till } = await openShop();
  const [coat, bag] = await till.stock(6000, 20_000);
  await till.sell([coat], pay('cheque'));
  await till.voucher(5000);
  const unwanted = await till.voucher(1000);
  await till.refund(unwanted, unwanted.vouchers);
  const hold = {
    id: uuid(),
    itemIds: [bag.id],
    name: 'Zoé',
    until: '2999-01-01',
  };
  await ok(owner.post('/holds', hold));
  const vouchers = [{ id: uuid(), amount: 4000, holdId: hold.id }];
  await ok(
    owner.post('/sales', { id: uuid(), vouchers, payment: pay('transfer') }),
  );

  expect((await till.close(5000)).report).toMatchObject({
    sales: 6000,
    expectedCash: 5000,
    vouchers: { giftCards: 5000, deposits: 4000 },
    methods: [
      { method: 'cash', taken: 6000, givenBack: 1000 },
      { method: 'cheque', taken: 6000 },
      { method: 'transfer', taken: 4000 },
    ],
  });
  expect((await till.read('/drawer')).vouchers).toEqual({
    giftCards: 0,
    deposits: 0,
  });
});
