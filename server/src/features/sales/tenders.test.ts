import { randomUUID as uuid } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

const methodsOf = async till =>
  Object.fromEntries(
    (await till.read('/drawer')).methods.map(by => [
      by.method,
      [by.taken, by.givenBack],
    ]),
  );

describe('a cheque or a transfer', () => {
  it('is paid at once, keeps its reference, and is neither cash nor card', async () => {
    const till = tillOf(await server.newShop());
    const pieces = await till.stock(6000, 4000);
    const cheque = pay('cheque', { amount: 6000, reference: '0012345' });
    const sale = await till.pay(
      await till.sell(pieces, cheque),
      pay('transfer'),
    );
    expect(sale).toMatchObject({
      status: 'paid',
      method: 'cheque',
      payments: [{ providerRef: '0012345' }, { amount: 4000 }],
    });
    await till.refund(sale, [pieces[1]], pay('transfer'));
    expect(await methodsOf(till)).toEqual({
      cheque: [6000, 0],
      transfer: [4000, 4000],
    });
    expect(await till.expectedCash()).toBe(0);
    expect((await till.read('/shop')).cardPaymentsActive).toBe(false);
    const month = sale.paidAt.slice(0, 7);
    expect(
      await till.read(`/accounting/card-reconciliation?period=${month}`),
    ).toMatchObject({ gross: 0, refunds: 0 });
  });

  it('can replace a wrong tap on Cash', async () => {
    const till = tillOf(await server.newShop());
    const sale = await till.sell(await till.stock(3000));
    await till.correct(sale, sale.payments[0], 'cheque');
    expect(await methodsOf(till)).toEqual({ cheque: [3000, 0] });
  });
});

describe('a consignor’s balance', () => {
  /** Ada has 3000 to pay, and 6000 due later. */
  async function shopOwingAda() {
    const owner = await server.newShop({ payoutDelayDays: 0 });
    const till = tillOf(owner);
    const ada = await till.consignor(40);
    await till.sell(await till.stock(ada.piece(5000)));
    await owner.patch('/shop', { payoutDelayDays: 14 });
    await till.sell(await till.stock(ada.piece(10_000)));
    return {
      owner,
      till,
      ada,
      spend: (extra = {}) =>
        pay('consignor_balance', { consignorId: ada.id, ...extra }),
      toPay: async () => (await till.read(`/consignors/${ada.id}`)).toPay,
    };
  }

  it('spends only what is to pay, tells the consignor, and takes refunds back', async () => {
    const { owner, till, spend, toPay } = await shopOwingAda();
    const staff = tillOf(await server.newStaff(owner));
    const bea = await till.consignor(40);
    const pieces = await till.stock(bea.piece(5000));
    expect(
      await refusal(staff.attempt.sell(pieces, spend({ amount: 3001 }))),
    ).toBe('409 balance_too_low');
    const part = await staff.sell(pieces, spend());
    expect(part).toMatchObject({ status: 'pending', balance: 2000 });
    const sale = await staff.pay(part, pay('cash'));
    expect(sale.lines).toMatchObject([{ commission: 2000, vat: 333 }]);
    expect(await toPay()).toBe(0);
    const mails = await server.ctx.db
      .selectFrom('mails')
      .select('recipient')
      .where('shopId', '=', owner.shop.id)
      .execute();
    expect(mails).toEqual([{ recipient: 'ada@example.com' }]);

    const back = pay('consignor_balance', { inParts: true });
    expect((await till.refund(sale, pieces, back)).toReturn).toBe(2000);
    expect(await toPay()).toBe(3000);
  });

  it('is reported to an address that staff cannot first take away', async () => {
    const { owner, till, ada, spend } = await shopOwingAda();
    const member = await server.newStaff(owner);
    const change = (client, { id }, email) =>
      refusal(client.patch(`/consignors/${id}`, { email }));
    expect(await change(member, ada, '')).toBe('403 forbidden');
    expect(await change(member, ada, 'sam@example.com')).toBe('403 forbidden');
    const newcomer = await till.consignor(40);
    expect(await change(member, newcomer, '')).toBe('200 undefined');
    expect(await change(owner, ada, 'new@example.com')).toBe('200 undefined');

    await tillOf(member).sell(await till.stock(1200), spend());
    const mail = await server.ctx.db
      .selectFrom('mails')
      .select(['recipient', 'content'])
      .where('shopId', '=', owner.shop.id)
      .executeTakeFirstOrThrow();
    expect(mail.recipient).toBe('new@example.com');
    expect(mail.content).toMatch(/€12.00 of your balance.*€18.00 to spend/);
  });

  it('goes back to the balance when the sale is abandoned', async () => {
    const { till, spend, toPay } = await shopOwingAda();
    const sale = await till.sell(await till.stock(9000), spend());
    await till.giveBack(await till.cancel(sale), pay('consignor_balance'));
    expect(await toPay()).toBe(3000);
  });

  it('is spent once between two tills and a payout', async () => {
    const { owner, till, ada, spend, toPay } = await shopOwingAda();
    const pieces = await till.stock(3000, 3000);
    const payout = { id: uuid(), consignorId: ada.id, method: 'transfer' };
    const replies = await Promise.all([
      ...pieces.map(piece => till.attempt.sell([piece], spend())),
      owner.post('/payouts', payout),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
    expect(await toPay()).toBe(0);
  });

  it('is taken off the next payout', async () => {
    const { owner, till, ada, spend } = await shopOwingAda();
    await till.sell(await till.stock(1200), spend());
    const payout = { id: uuid(), consignorId: ada.id, method: 'transfer' };
    expect((await owner.post('/payouts', payout)).body.amount).toBe(1800);
  });
});

describe('the cash limit', () => {
  it.each([
    [100_000, {}, '200 undefined'],
    [100_001, {}, '409 cash_limit'],
    [100_001, { amount: 100 }, '409 cash_limit'],
    [1_000_000, { notResident: true }, '200 undefined'],
    [1_000_001, { notResident: true }, '409 cash_limit'],
  ])('on a sale of %i with %o gives %s', async (price, extra, outcome) => {
    const till = tillOf(await server.newShop());
    const sale = till.attempt.sell(await till.stock(price), pay('cash', extra));
    expect(await refusal(sale)).toBe(outcome);
  });

  it('is not got round by a split, a correction or a deposit', async () => {
    const till = tillOf(await server.newShop());
    const [coat, bag] = await till.stock(150_000, 150_000);
    const cheque = pay('cheque', { amount: 140_000 });
    const sale = await till.sell([coat], cheque);
    for (const attempt of [
      () => till.attempt.pay(sale, pay('cash')),
      () => till.attempt.correct(sale, cheque, 'cash'),
      async () =>
        till.attempt.voucher(500, pay('cash'), await till.hold([bag])),
    ]) {
      expect(await refusal(attempt())).toBe('409 cash_limit');
    }
  });
});
