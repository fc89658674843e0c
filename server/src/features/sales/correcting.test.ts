import { describe, expect, it } from 'vitest';

import { testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';
import { writeShop } from '../../db/shop-write';

import { confirmPayment } from './actions';

const server = testServer();

async function coatSale(payment) {
  const owner = await server.newShop();
  const till = tillOf(owner);
  const ada = await till.consignor(40);
  const [coat] = await till.stock(ada.piece(5000));
  const sale = await till.sell([coat], payment);
  const deviceSays = (status, extra = {}, paymentId = payment.id) =>
    writeShop(server.ctx, { shopId: owner.shop.id }, write =>
      confirmPayment(write, sale.id, {
        paymentId,
        status,
        source: 'device',
        ...extra,
      }),
    );
  return { owner, till, ada, coat, sale, deviceSays };
}

describe('a wrong tap', () => {
  it('has its method changed by the owner, until the register is closed', async () => {
    const cash = pay('cash', { tendered: 6000 });
    const { owner, till, sale } = await coatSale(cash);
    const staff = tillOf(await server.newStaff(owner));
    expect(await refusal(staff.attempt.correct(sale, cash, 'tap'))).toBe(
      '403 forbidden',
    );
    expect(await till.correct(sale, cash, 'tap')).toMatchObject({
      method: 'tap',
      number: 1,
      change: 0,
    });
    expect(await till.expectedCash()).toBe(0);
    expect((await till.read('/journal')).entries).toMatchObject([
      { kind: 'correction', amount: 0, grandTotal: 5000 },
      { kind: 'sale' },
    ]);
    await till.close(0);
    for (const call of [
      till.attempt.correct(sale, cash, 'cash'),
      till.attempt.undo(sale),
    ]) {
      expect(await refusal(call)).toBe('409 register_closed');
    }
  });

  it('is voided: the piece is back, and every figure is 0', async () => {
    const card = pay('terminal');
    const { till, ada, coat, sale } = await coatSale(card);
    await till.answer(sale, card, 'paid');
    const voided = await till.undo(sale);
    expect(voided).toMatchObject({ status: 'failed', number: 1, toReturn: 0 });
    expect(await till.undo(sale)).toEqual(voided);
    expect(await till.answer(sale, card, 'paid')).toEqual(voided);

    expect((await till.item(coat)).status).toBe('in_stock');
    expect((await till.read(`/consignors/${ada.id}`)).dueLater).toBe(0);
    const { latestRefunds, ...figures } = await till.read('/sales-summary');
    expect(new Set(Object.values(figures))).toEqual(new Set([0]));
    expect(latestRefunds).toEqual([]);
    expect((await till.read('/drawer')).methods).toEqual([]);
    expect((await till.sell([coat])).number).toBe(2);
  });

  it('leaves, once voided, what a device really took to be returned', async () => {
    const card = pay('terminal', { amount: 3000 });
    const { till, sale, deviceSays } = await coatSale(card);
    await deviceSays('paid');
    expect(await refusal(till.attempt.correct(sale, card, 'cash'))).toBe(
      '409 not_correctable',
    );
    await till.pay(sale, pay('cash'));
    expect((await till.undo(sale)).toReturnBy).toEqual([
      { method: 'terminal', amount: 3000 },
    ]);
    expect(await till.expectedCash()).toBe(0);
  });

  it('cannot be voided after a refund', async () => {
    const { till, coat, sale } = await coatSale(pay('cash'));
    await till.refund(sale, [coat]);
    expect(await refusal(till.attempt.undo(sale))).toBe('409 not_correctable');
  });
});

describe('a device that answers after a hand confirmation', () => {
  it.each([
    ['paid', 'declined', {}],
    ['paid', 'paid', { amount: 4000 }],
    ['cancelled', 'paid', {}],
  ])('raises a check: by hand %s, then %s %j', async (hand, device, extra) => {
    const card = pay('terminal');
    const { till, sale, deviceSays } = await coatSale(card);
    await till.answer(sale, card, hand);
    expect(await deviceSays(device, extra)).toMatchObject({
      status: 'paid',
      payments: [{ amount: 5000, check: { status: device, ...extra } }],
    });
    expect(await till.unsettled()).toEqual([['contradiction', 5000]]);
    await till.review(sale);
    await deviceSays(device, extra);
    expect(await till.unsettled()).toEqual([]);
  });

  it('raises none when it agrees, and then counts as the proof', async () => {
    const card = pay('terminal');
    const { till, sale, deviceSays } = await coatSale(card);
    await till.answer(sale, card, 'paid', { source: 'device' });
    const { payments } = await deviceSays('paid', { providerRef: 'A41207' });
    expect(payments).toMatchObject([
      { confirmedBy: 'device', providerRef: 'A41207', check: null },
    ]);
    expect(await till.unsettled()).toEqual([]);
  });

  it('raises a check when it took a card that was since corrected to cash', async () => {
    const card = pay('terminal');
    const { till, sale, deviceSays } = await coatSale(card);
    await till.answer(sale, card, 'paid');
    await till.correct(sale, card, 'cash');
    await deviceSays('declined');
    expect(await till.unsettled()).toEqual([]);
    await deviceSays('paid');
    expect(await till.unsettled()).toEqual([['contradiction', 5000]]);
  });
});
