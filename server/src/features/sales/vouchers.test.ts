import { randomUUID as uuid } from 'node:crypto';

import { expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

import { creditNoteFigures } from './credit-notes';

const server = testServer();
const spend = ({ code }, extra = {}) => pay('credit_note', { code, ...extra });
const balanceOf = async (till, { code }) =>
  (await till.read(`/credit-notes/${code}`)).balance;

it('counts a gift card in the drawer when bought, and in sales when spent', async () => {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const bought = await till.voucher(5000);
  expect(bought).toMatchObject({ status: 'paid', number: 1, lines: [] });
  const nothingSold = { expectedCash: 5000, sales: 0, salesCount: 0, vat: 0 };
  expect(await till.read('/drawer')).toMatchObject(nothingSold);
  expect(await till.read('/home')).toMatchObject({ total: 0, count: 0 });
  expect(await till.read('/sales-subtotal')).toEqual({ count: 0, amount: 0 });
  expect((await till.read('/register-lines')).registerLines).toEqual([]);

  const [card] = bought.vouchers;
  await till.sell(await till.stock(3000), spend(card));
  expect(await till.read('/drawer')).toMatchObject({
    expectedCash: 5000,
    sales: 3000,
    grandTotal: 3000,
  });
  expect(await balanceOf(till, card)).toBe(2000);
  expect((await till.read('/journal')).entries).toMatchObject([
    { kind: 'sale', number: 2, amount: 3000 },
    { kind: 'voucher', number: 1, amount: 0 },
  ]);
  const always = { from: '2000-01-01', to: '2999-01-01' };
  expect(await creditNoteFigures(server.ctx.db, owner.shop.id, always)).toEqual(
    {
      opening: 0,
      sold: 5000,
      issued: 0,
      spent: 3000,
      cancelled: 0,
      outstanding: 2000,
    },
  );
});

it('gives no code until the card is approved', async () => {
  const till = tillOf(await server.newShop());
  const card = pay('terminal');
  const sale = await till.voucher(5000, card);
  expect(sale.vouchers).toMatchObject([{ code: null, balance: 0 }]);
  const paid = await till.answer(sale, card, 'paid');
  expect(paid.vouchers).toMatchObject([{ code: expect.stringMatching(/^02/) }]);
  expect(await till.answer(sale, card, 'paid')).toEqual(paid);
});

it('takes no discount, and no payment from another note', async () => {
  const till = tillOf(await server.newShop());
  const [note] = (await till.voucher(9000)).vouchers;
  expect(await refusal(till.attempt.voucher(100, spend(note)))).toBe(
    '409 note_for_voucher',
  );
  const mixed = await till.sell(await till.stock(2000), spend(note), {
    vouchers: [{ id: uuid(), amount: 5000 }],
    discount: { percent: 50 },
  });
  expect(mixed).toMatchObject({ total: 6000, balance: 5000 });
  expect(await refusal(till.attempt.pay(mixed, spend(note)))).toBe(
    '409 note_for_voucher',
  );
});

it('is refunded or voided only while none of it is spent', async () => {
  const till = tillOf(await server.newShop());
  const [kept, used, wrong] = [
    await till.voucher(5000),
    await till.voucher(5000),
    await till.voucher(5000),
  ];
  await till.sell(await till.stock(1), spend(used.vouchers[0]));
  for (const attempt of [
    till.attempt.refund(used, used.vouchers),
    till.attempt.undo(used),
  ]) {
    expect(await refusal(attempt)).toBe('409 voucher_spent');
  }
  expect(await till.refund(kept, kept.vouchers)).toMatchObject({
    status: 'refunded',
    toReturn: 0,
    vouchers: [{ balance: 0 }],
  });
  await till.undo(wrong);
  expect(await balanceOf(till, wrong.vouchers[0])).toBe(0);
  expect(await till.read('/drawer')).toMatchObject({
    expectedCash: 5000,
    salesCount: 1,
    sales: 1,
    refunds: 0,
  });
});

it('cannot be both spent and refunded to a card without that showing', async () => {
  const till = tillOf(await server.newShop());
  const [card, refund] = [pay('terminal'), pay('terminal')];
  const sale = await till.answer(await till.voucher(5000, card), card, 'paid');
  await till.refund(sale, sale.vouchers, refund);
  const pieces = await till.stock(1000);
  const buy = () => till.attempt.sell(pieces, spend(sale.vouchers[0]));
  expect(await refusal(buy())).toBe('409 note_being_refunded');
  await till.answer(sale, refund, 'cancelled');
  expect((await buy()).status).toBe(200);
  expect(await till.answer(sale, refund, 'paid')).toMatchObject({
    refundedTwice: 5000,
    vouchers: [{ balance: 4000 }],
  });
});
