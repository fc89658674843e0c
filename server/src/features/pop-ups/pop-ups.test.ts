import { randomUUID as uuid } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { makeSku } from '@consign/domain/items/sku';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

import { followDates } from './pop-ups';

const server = testServer();
beforeEach(() => server.setTime('2027-05-10T10:00:00Z'));

async function twoShops() {
  const owner = await server.newShop({ plan: 'pro' });
  const { id: hostId } = await ok(
    owner.post('/me/shops', { id: uuid(), name: 'Market stall' }),
  );
  const hostOwner = server.as(
    (await ok(owner.post(`/me/shops/${hostId}/signin`))).token,
  );
  const lend = (pieces, dates = {}, [from, to] = [owner, hostId]) =>
    from.post('/pop-ups', {
      id: uuid(),
      hostId: to,
      from: '2027-05-10',
      to: '2027-05-12',
      itemIds: pieces.map(piece => piece.id),
      ...dates,
    });
  return {
    owner,
    hostOwner,
    lend,
    lender: tillOf(owner),
    host: tillOf(hostOwner),
  };
}

async function passTo(day) {
  server.setTime(`${day}T06:00:00Z`);
  await followDates(server.ctx);
}

test('a second shop needs Pro', async () => {
  const owner = await server.newShop({ plan: 'shop' });
  expect(
    await refusal(owner.post('/me/shops', { id: uuid(), name: 'Two' })),
  ).toBe('403 plan_limit');
});

test('a lent piece sells only at the host, and the lender credits its consignor once', async () => {
  const { owner, lend, lender, host } = await twoShops();
  const [own] = await host.stock(100);
  const ada = await lender.consignor(40);
  const [coat, scarf] = await lender.stock(ada.piece(5000), 1500);
  const popUp = await ok(lend([coat, scarf]));
  expect(popUp).toMatchObject({ status: 'open', out: 2, relabelled: 0 });

  expect(await refusal(lender.attempt.sell([coat]))).toBe(
    '409 item_unavailable',
  );
  expect((await host.read('/register-lines')).registerLines).toMatchObject([
    { sku: own.sku },
    ...[1, 2].map(() => ({
      seller: { name: 'Second Spring' },
      paidBy: 'deposit',
    })),
  ]);
  expect((await host.sell([coat])).lines).toMatchObject([{ commission: 2000 }]);
  expect(await lender.read(`/consignors/${ada.id}`)).toMatchObject({
    dueLater: 3000,
  });
  expect(await host.read('/consignors')).toMatchObject({ consignors: [] });

  expect(await ok(owner.post(`/pop-ups/${popUp.id}/end`))).toMatchObject({
    status: 'ended',
    sold: 1,
    out: 0,
  });
  expect(await lender.item(coat)).toMatchObject({ status: 'sold' });
  expect(await refusal(host.attempt.sell([scarf]))).toBe(
    '409 item_unavailable',
  );
  expect((await lender.sell([scarf])).status).toBe('paid');
});

test('pieces move on the dates; a pending sale and a late refund are waited for', async () => {
  const { lend, lender, host } = await twoShops();
  const ada = await lender.consignor(40);
  const [early, held, refunded] = await lender.stock(100, 200, ada.piece(5000));
  await ok(lend([early, held, refunded], { from: '2027-05-11' }));
  await lender.sell([early]);
  await passTo('2027-05-11');
  const payment = pay('terminal');
  const pending = await host.sell([held], payment);
  const sale = await host.sell([refunded]);

  await passTo('2027-05-13');
  expect(await lender.item(held)).toMatchObject({ status: 'reserved' });
  await host.answer(pending, payment, 'declined');
  await host.refund(sale, [refunded]);
  await passTo('2027-05-14');
  for (const piece of [held, refunded]) {
    expect(await lender.item(piece)).toMatchObject({
      status: 'in_stock',
      popUpId: null,
    });
    expect(await host.item(piece)).toMatchObject({ status: 'returned' });
  }
  expect(await lender.read(`/consignors/${ada.id}`)).toMatchObject({
    dueLater: 0,
    toPay: 0,
  });

  await ok(lend([held], { from: '2027-05-14', to: '2027-05-14' }));
  expect((await host.sell([held])).status).toBe('paid');
});

test('a label that the host uses already is replaced, never confused', async () => {
  const { lend, lender, host } = await twoShops();
  const sku = makeSku(4321, 1);
  await host.stock({ salePrice: 100, sku });
  const [piece] = await lender.stock({
    salePrice: 9000,
    sku,
    labelPrintedPrice: 9000,
  });
  expect(await ok(lend([piece]))).toMatchObject({ relabelled: 1 });
  expect(await host.item(piece)).toMatchObject({
    sku: expect.not.stringContaining(sku),
    labelPrintedPrice: null,
  });
});

test('two shops that lend to each other sell at once without blocking', async () => {
  const { owner, hostOwner, lend, lender, host } = await twoShops();
  const prices = Array(10).fill(100);
  const [ours, theirs] = [
    await lender.stock(...prices),
    await host.stock(...prices),
  ];
  await Promise.all([
    ok(lend(ours)),
    ok(lend(theirs, {}, [hostOwner, owner.shop.id])),
  ]);
  const sales = await Promise.all(
    ours.flatMap((piece, n) => [host.sell([piece]), lender.sell([theirs[n]])]),
  );
  expect(sales.map(sale => sale.status)).toEqual(Array(20).fill('paid'));
});
