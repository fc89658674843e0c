import { randomUUID as uuid } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, password, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

async function openShop() {
  const owner = await server.newShop();
  const cashier = await server.newStaff(owner);
  const approve = async (kind, sale, amount) =>
    ok(
      cashier.post('/approvals', {
        kind,
        saleId: sale.id,
        amount,
        owner: { userId: owner.user.id, password },
      }),
    );
  return {
    owner,
    cashier,
    approve,
    boss: tillOf(owner),
    staff: tillOf(cashier),
  };
}

async function lastDetails({ shop }) {
  const { details } = await server.ctx.db
    .selectFrom('journal')
    .select('details')
    .where('shopId', '=', shop.id)
    .orderBy('seq', 'desc')
    .executeTakeFirstOrThrow();
  return JSON.parse(details);
}

it('lets staff refund €100 of a sale, piece by piece or not, and more with an approval', async () => {
  const { owner, boss, staff, approve } = await openShop();
  const [coat, scarf, bag, hat] = await boss.stock(10_000, 1, 120_000, 500);
  const sale = await staff.sell([coat, scarf, bag, hat], pay('cheque'));
  const back = (item, extra = {}) =>
    staff.attempt.refund(sale, [item], pay('cheque', extra));

  await ok(back(coat, { reason: 'faulty' }));
  expect((await back(scarf)).body.error).toMatchObject({
    code: 'refund_limit',
    details: { limit: 10_000, amount: 10_001 },
  });
  await staff.refund(sale, [bag], pay('credit_note'));

  const approval = await approve('refund', sale, 10_001);
  const { refunds } = await ok(back(scarf, approval));
  expect(refunds.map(each => [each.refundReason, each.approvedBy])).toEqual([
    ['faulty', undefined],
    ['other', undefined],
    ['other', owner.user.id],
  ]);
  expect(await lastDetails(owner)).toMatchObject({
    reason: 'other',
    approvedBy: owner.user.id,
  });
  expect(await refusal(back(hat, approval))).toBe('403 refund_limit');
  await boss.refund(sale, [hat], pay('cheque'));
});

it('counts the whole of a refund in parts, against the shop’s own limit', async () => {
  const { owner, boss, staff } = await openShop();
  const [coat] = await boss.stock(15_000);
  const sale = await staff.sell([coat], pay('cash', { amount: 5000 }));
  await staff.pay(sale, pay('cheque'));
  const inParts = () =>
    staff.attempt.refund(sale, [coat], pay('cash', { inParts: true }));
  expect(await refusal(inParts())).toBe('403 refund_limit');
  await ok(owner.patch('/shop', { staffRefundLimit: 15_000 }));
  expect((await ok(inParts())).toReturn).toBe(10_000);
});

it('never lets staff turn a credit note or a large gift card into cash', async () => {
  const { boss, staff } = await openShop();
  const [coat, bag] = await boss.stock(50_000, 9000);
  const sale = await staff.sell([coat]);
  const [{ code }] = (await staff.refund(sale, [coat], pay('credit_note')))
    .refunds;
  const byNote = () => pay('credit_note', { code });
  const spent = await staff.sell([bag], byNote());
  const gift = await staff.voucher(20_000);
  const tries = [
    staff.attempt.giveBack(sale, pay('cash')),
    staff.attempt.refund(spent, [bag], pay('cash', { inParts: true })),
    staff.attempt.voucher(9000, byNote()),
    staff.attempt.refund(gift, gift.vouchers, pay('cash')),
  ];
  expect(await Promise.all(tries.map(refusal))).toEqual([
    '409 nothing_to_return',
    '409 method_too_low',
    '409 note_for_voucher',
    '403 refund_limit',
  ]);
  expect(await boss.expectedCash()).toBe(70_000);
});

it('keeps the approval and the reason of a card refund that is tried again', async () => {
  const { owner, boss, staff, approve } = await openShop();
  const [coat, bag] = await boss.stock(15_000, 15_000);
  const card = pay('terminal');
  const sale = await staff.answer(
    await staff.sell([coat, bag], card),
    card,
    'paid',
  );
  const first = pay('terminal', {
    reason: 'does_not_fit',
    ...(await approve('refund', sale, 15_000)),
  });
  await staff.refund(sale, [coat], first);
  await staff.answer(sale, first, 'declined');

  expect(
    await refusal(staff.attempt.refund(sale, [bag], pay('terminal'))),
  ).toBe('403 refund_limit');
  expect(
    (await staff.refund(sale, [coat], pay('terminal'))).refunds[1],
  ).toMatchObject({
    refundReason: 'does_not_fit',
    approvedBy: owner.user.id,
  });
});

it('lets a cashier put right their own tap with an approval, and nobody else’s', async () => {
  const { owner, cashier, boss, staff, approve } = await openShop();
  const [coat, bag] = await boss.stock(2500, 2500);
  const [own, others] = [await staff.sell([coat]), await boss.sell([bag])];
  const correct = (sale, approval?) =>
    cashier.post(`/sales/${sale.id}/corrections`, {
      paymentId: sale.payments[0].id,
      method: 'terminal',
      ...approval,
    });
  const refused = [
    correct(own),
    correct(own, await approve('refund', own, 2500)),
    correct(own, await approve('correction', others, 2500)),
    correct(others, await approve('correction', others, 2500)),
    staff.attempt.undo(own),
  ];
  expect(await Promise.all(refused.map(refusal))).toEqual(
    refused.map(() => '403 forbidden'),
  );

  const approval = await approve('correction', own, 2500);
  expect((await ok(correct(own, approval))).method).toBe('terminal');
  expect((await lastDetails(owner)).approvedBy).toBe(owner.user.id);
  expect(
    (await ok(cashier.post(`/sales/${own.id}/void`, approval))).status,
  ).toBe('failed');
  expect(await boss.expectedCash()).toBe(2500);
});

it.each([
  ['cash', 0],
  ['transfer', 2500],
])(
  'lets the owner return card money by %s when the device refuses',
  async (method, cash) => {
    const { boss, staff } = await openShop();
    const [coat] = await boss.stock(2500);
    const card = pay('terminal');
    const sale = await staff.sell([coat], card);
    await staff.answer(sale, card, 'cancelled');
    await staff.pay(sale, pay('cash'));
    await staff.answer(sale, card, 'paid');
    const refused = pay('terminal');
    await staff.giveBack(sale, refused);
    await staff.answer(sale, refused, 'declined');

    const otherWay = pay(method, { insteadOf: 'terminal' });
    expect(await refusal(staff.attempt.giveBack(sale, otherWay))).toBe(
      '403 forbidden',
    );
    expect(
      await refusal(
        boss.attempt.giveBack(
          sale,
          pay('credit_note', { insteadOf: 'terminal' }),
        ),
      ),
    ).toBe('400 bad_input');
    await boss.giveBack(sale, otherWay);
    expect(await boss.giveBack(sale, otherWay)).toMatchObject({
      toReturn: 0,
      refundable: [{ method: 'cash', amount: 2500 }],
    });
    expect(await boss.unsettled()).toEqual([]);
    expect(await boss.expectedCash()).toBe(cash);
  },
);

it('reverses, on its own day, card money that never came, and leaves the close as it was', async () => {
  const { owner, cashier, boss, staff } = await openShop();
  const ada = await boss.consignor(40);
  const [coat, scarf] = await boss.stock(ada.piece(2500), 900);
  const card = pay('terminal');
  const sale = await staff.answer(await staff.sell([coat], card), card, 'paid');
  const cashSale = await staff.sell([scarf]);
  const close = await boss.close(900);
  expect(await refusal(boss.attempt.undo(sale))).toBe('409 register_closed');

  const neverCame = (client, { id, payments }) =>
    client.post(`/sales/${id}/never-came`, {
      id: uuid(),
      paymentId: payments[0].id,
    });
  expect(await refusal(neverCame(cashier, sale))).toBe('403 forbidden');
  expect(await refusal(neverCame(owner, cashSale))).toBe('409 not_correctable');
  await ok(neverCame(owner, sale));
  expect(await ok(neverCame(owner, sale))).toMatchObject({
    status: 'failed',
    toReturn: 0,
    refundedTwice: 0,
    payments: [{ neverCame: true }],
    returns: [{ neverCame: true, amount: 2500 }],
  });

  expect(await boss.read(`/register-closes/${close.id}`)).toEqual(close);
  expect(await boss.read('/drawer')).toMatchObject({
    sales: -2500,
    grandTotal: 900,
    methods: [{ method: 'terminal', taken: 0, givenBack: 2500 }],
  });
  const period = sale.paidAt.slice(0, 7);
  expect(
    await boss.read(`/accounting/card-reconciliation?period=${period}`),
  ).toMatchObject({ gross: 0, refunds: 0 });
  expect((await boss.read(`/consignors/${ada.id}`)).dueLater).toBe(0);
  expect((await boss.item(coat)).status).toBe('in_stock');
  expect(await boss.unsettled()).toEqual([]);
});

it('keeps a removed user among the sellers, if they sold', async () => {
  const { owner, cashier, boss, staff } = await openShop();
  const idle = await server.newStaff(owner);
  const sale = await staff.sell(await boss.stock(900));
  for (const { user } of [cashier, idle])
    await ok(owner.send('DELETE', `/users/${user.id}`));
  expect((await boss.read('/sellers')).sellers).toEqual([
    expect.objectContaining({ id: owner.user.id, removed: false }),
    { id: cashier.user.id, name: sale.userName, removed: true },
  ]);
});

it('lists and adds up gift cards and deposits apart, less refunded ones', async () => {
  const { boss } = await openShop();
  const [coat, scarf] = await boss.stock(20_000, 900);
  await boss.sell([scarf]);
  const gift = await boss.voucher(5000, pay('cheque'));
  const refunded = await boss.voucher(3000);
  await boss.refund(refunded, refunded.vouchers);
  const deposit = await boss.voucher(
    4000,
    pay('cash'),
    await boss.hold([coat]),
  );
  const found = async query => [
    (await boss.read(`/sales?${query}`)).sales.map(sale => sale.id),
    await boss.read(`/sales-subtotal?${query}`),
  ];
  expect(await found('sold=gift_card')).toEqual([
    [refunded.id, gift.id],
    { count: 1, amount: 5000 },
  ]);
  expect(await found('sold=deposit')).toEqual([
    [deposit.id],
    { count: 1, amount: 4000 },
  ]);
  expect(await found('sold=gift_card&method=cheque')).toEqual([
    [gift.id],
    { count: 1, amount: 5000 },
  ]);
});
