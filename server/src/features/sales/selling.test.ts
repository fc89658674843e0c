import { randomUUID as uuid } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { ok, password, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();
const openTill = async (settings?) => tillOf(await server.newShop(settings));

describe('a cash sale', () => {
  it('sells the piece, credits its consignor and gives the change', async () => {
    const till = await openTill();
    const ada = await till.consignor(40);
    const [coat] = await till.stock(ada.piece(5000));
    const sale = await till.sell([coat], pay('cash', { tendered: 10_000 }));

    expect(sale).toMatchObject({
      status: 'paid',
      number: 1,
      total: 5000,
      method: 'cash',
      balance: 0,
      change: 5000,
      toReturn: 0,
      lines: [{ itemId: coat.id, price: 5000, vat: 333, commission: 2000 }],
    });
    expect(await till.read(`/sales/${sale.id}`)).toEqual(sale);
    expect(await till.item(coat)).toMatchObject({
      status: 'sold',
      saleId: sale.id,
      soldPrice: 5000,
    });
    expect(await till.read(`/consignors/${ada.id}`)).toMatchObject({
      dueLater: 3000,
      toPay: 0,
    });
    expect(await till.expectedCash()).toBe(5000);
  });

  it('prices a mixed cart with a discount on the whole', async () => {
    const till = await openTill();
    const ada = await till.consignor(40);
    const cart = await till.stock(
      ada.piece(5000),
      { salePrice: 3500, purchasePrice: 1200 },
      { salePrice: 1499, vatScheme: 'standard' },
    );
    const sale = await till.sell(cart, pay('cash'), {
      discount: { amount: 1000 },
    });
    expect(sale.total).toBe(8999);
    expect(sale.lines).toMatchObject([
      { discount: 500, vat: 300, consignorShare: 2700 },
      { discount: 350, vat: 325, commission: null },
      { discount: 150, vat: 225, commission: null },
    ]);
    expect(await till.read('/sales-summary?day=today')).toMatchObject({
      count: 1,
      pieces: 3,
      net: 8999,
      vat: 850,
      discounts: 1000,
    });
  });

  it('freezes the rate and the price when the sale is created', async () => {
    const owner = await server.newShop({ vatMode: 'standard' });
    const till = tillOf(owner);
    const [coat] = await till.stock(1200);
    const card = pay('tap');
    const sale = await till.sell([coat], card);
    await ok(owner.patch('/shop', { vatRate: 5.5 }));
    await ok(owner.put('/items', { items: [{ id: coat.id, salePrice: 1 }] }));
    const paid = await till.answer(sale, card, 'paid');
    expect(paid.lines[0]).toMatchObject({ price: 1200, vat: 200, vatRate: 20 });
  });

  it('is one sale when Pay is tapped twice', async () => {
    const till = await openTill();
    const cart = await till.stock(2000);
    const same = [cart, pay('cash'), { id: uuid() }];
    const [first, second] = await Promise.all([
      till.sell(...same),
      till.sell(...same),
    ]);
    expect(second).toEqual(first);
    expect(await till.expectedCash()).toBe(2000);
    expect((await till.read('/journal')).entries).toHaveLength(1);
  });

  it('goes to one of many tills racing for a piece, and names it to the rest', async () => {
    const till = await openTill();
    const [coat, ...others] = await till.stock(5000, ...Array(8).fill(100));
    const replies = await Promise.all(
      others.map((own, n) =>
        till.attempt.sell([own, coat], pay(n % 2 ? 'cash' : 'terminal')),
      ),
    );
    const losers = replies.filter(reply => reply.status !== 200);
    expect(losers).toHaveLength(7);
    for (const { status, body } of losers) {
      expect([status, body.error.code]).toEqual([409, 'item_unavailable']);
      expect(body.error.message).toContain('Wool coat');
      expect(body.error.details.items).toMatchObject([{ itemId: coat.id }]);
    }
    expect((await till.read('/items?status=in_stock')).items).toHaveLength(7);
  });

  it('is refused whole when a price changed or the payment is wrong', async () => {
    const till = await openTill();
    const cart = await till.stock(2000);
    const { sell } = till.attempt;
    const refusals = await Promise.all(
      [
        sell(cart, pay('cash'), { expectedTotal: 1500 }),
        sell(cart, pay('cash', { amount: 2001 })),
        sell(cart, pay('cash', { amount: 0 })),
        sell(cart, pay('cash', { tendered: 1999 })),
        sell(cart, pay('cash'), { discount: { amount: 1, percent: 1 } }),
        sell([...cart, ...cart]),
        sell([{ id: uuid() }]),
        sell(cart, pay('terminal', { deviceId: uuid() })),
        sell(cart, pay('credit_note', { code: '0200000000000008' })),
      ].map(refusal),
    );
    expect(refusals).toEqual([
      '409 price_changed',
      ...Array(5).fill('400 bad_input'),
      ...Array(3).fill('404 not_found'),
    ]);
    expect((await till.item(cart[0])).status).toBe('in_stock');
    expect((await till.read('/sales')).sales).toEqual([]);
    expect((await till.sell(cart)).number).toBe(1);
  });

  it('refuses a payment id that another sale used', async () => {
    const till = await openTill();
    const [coat, scarf] = await till.stock(2000, 500);
    const payment = pay('cash');
    await till.sell([coat], payment);
    expect(await refusal(till.attempt.sell([scarf], payment))).toBe(
      '409 id_taken',
    );
  });

  it('takes a total of 0 in cash only', async () => {
    const till = await openTill();
    const cart = await till.stock(500);
    const free = { discount: { amount: 900 } };
    expect(await refusal(till.attempt.sell(cart, pay('tap'), free))).toBe(
      '400 bad_input',
    );
    expect(await till.sell(cart, pay('cash'), free)).toMatchObject({
      status: 'paid',
      total: 0,
    });
  });

  it('sells the largest cart at the highest prices', async () => {
    const till = await openTill({ plan: 'pro' });
    const ada = await till.consignor(33.33);
    const cart = await till.stock(...Array(500).fill(ada.piece(100_000_000)));
    const sale = await till.sell(cart, pay('transfer'));
    expect(sale.total).toBe(50_000_000_000);
    expect((await till.refund(sale, cart, pay('transfer'))).status).toBe(
      'refunded',
    );
    expect(await till.expectedCash()).toBe(0);
  });

  it('sells a piece made at the till on a full plan, with its register line', async () => {
    const till = await openTill();
    await till.stock(...Array(50).fill(100));
    const hat = { id: uuid(), title: 'Straw hat', salePrice: 800 };
    const sale = await till.sell([hat], pay('cash'), { newItems: [hat] });
    expect(sale.lines).toMatchObject([{ title: 'Straw hat', price: 800 }]);
    const { registerLines } = await till.read('/register-lines');
    expect(registerLines.at(-1).itemId).toBe(hat.id);

    const [sold, unsold] = [uuid(), uuid()].map(id => ({ ...hat, id }));
    const smuggled = { newItems: [sold, unsold] };
    expect(
      await refusal(till.attempt.sell([sold], pay('cash'), smuggled)),
    ).toBe('400 bad_input');
  });
});

describe('the staff ceiling', () => {
  const off = percent => ({ discount: { percent } });

  it('lets staff reach it, and only the owner pass it', async () => {
    const owner = await server.newShop();
    const staff = tillOf(await server.newStaff(owner));
    const [a, b, c] = await staff.stock(1003, 1003, 1000);
    const each = [a, b].map(item => ({ ...item, ...off(20) }));
    expect((await staff.sell(each)).total).toBe(1604);

    const stacked = [[{ ...c, ...off(15) }], pay('cash'), off(10)];
    expect(await refusal(staff.attempt.sell(...stacked))).toBe(
      '403 discount_ceiling',
    );
    expect((await tillOf(owner).sell(...stacked)).total).toBe(765);
  });

  it('is lifted by the owner’s password, for those pieces and that amount', async () => {
    const owner = await server.newShop();
    const cashier = await server.newStaff(owner);
    const staff = tillOf(cashier);
    const [coat, bag] = await staff.stock(1000, 1000);
    const ask = typed =>
      cashier.post('/discount-approvals', {
        email: owner.user.email,
        password: typed,
        itemIds: [coat.id],
        discount: 500,
      });
    expect(await refusal(ask('a guess'))).toBe('403 wrong_credentials');
    const approval = await ok(ask(password));
    const sell = (item, percent, payment = pay('cash')) =>
      staff.attempt.sell([item], payment, { ...off(percent), ...approval });

    expect(await refusal(sell(bag, 50))).toBe('403 discount_ceiling');
    expect(await refusal(sell(coat, 51))).toBe('403 discount_ceiling');
    const card = pay('tap');
    await staff.answer(await ok(sell(coat, 50, card)), card, 'declined');
    expect(await ok(sell(coat, 50))).toMatchObject({
      total: 500,
      approvedBy: owner.user.id,
    });
  });
});
