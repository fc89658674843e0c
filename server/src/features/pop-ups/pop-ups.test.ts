import { randomUUID as uuid } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';

import { statusName } from '@consign/domain/items/names';
import { makeSku } from '@consign/domain/items/sku';
import { english } from '@consign/domain/language/translator';
import { isBorrowed, isLent } from '@consign/domain/pop-ups/rules';

import { ok, password, testServer } from '../../../test/test-server';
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

test('a SKU that a device of the host may make later is replaced too', async () => {
  const { hostOwner, lend, lender } = await twoShops();
  const { number } = await ok(hostOwner.post('/devices', { id: uuid() }));
  const pieces = await lender.stock(100, {
    salePrice: 100,
    sku: makeSku(number, 50),
  });
  expect(await ok(lend(pieces))).toMatchObject({ out: 2, relabelled: 1 });
});

test('a piece of the host’s own is never overwritten by one with the same id', async () => {
  const { lend, lender, host } = await twoShops();
  const [piece] = await lender.stock(9000);
  const [own] = await host.stock({ id: piece.id, salePrice: 100 });
  expect(await ok(lend([piece]))).toMatchObject({ out: 0 });
  expect([await lender.item(piece), await host.item(own)]).toEqual([
    piece,
    own,
  ]);
});

test('a piece goes from one pop-up to one that starts the next day', async () => {
  const { lend, lender, host } = await twoShops();
  const [piece] = await lender.stock(100);
  const [first, second] = [uuid(), uuid()].sort();
  await ok(lend([piece], { id: first, from: '2027-05-13', to: '2027-05-14' }));
  await ok(lend([piece], { id: second }));
  await passTo('2027-05-13');
  expect(await host.item(piece)).toMatchObject({
    status: 'in_stock',
    popUpId: first,
  });
});

test('neither shop can merge, give back, reassign or lend on a piece at a pop-up', async () => {
  const { owner, hostOwner, lend, lender, host } = await twoShops();
  const ada = await lender.consignor(40);
  const [piece, twin] = await lender.stock(ada.piece(5000), ada.piece(5000));
  const { id: thirdId } = await ok(
    owner.post('/me/shops', { id: uuid(), name: 'Third' }),
  );
  await ok(lend([piece, twin]));
  for (const client of [owner, hostOwner]) {
    for (const call of [
      client.post(`/items/${piece.id}/merge`, { otherId: twin.id }),
      client.post(`/items/${piece.id}/give-back`),
      client.put('/items', { items: [{ id: piece.id, ownership: 'own' }] }),
      lend([piece], {}, [client, thirdId]),
    ])
      expect(await refusal(call)).toBe('409 item_unavailable');
  }

  const sides = async () => {
    const [ours, theirs] = [await lender.item(piece), await host.item(piece)];
    expect([ours, theirs].map(isLent)).toEqual([true, false]);
    expect([ours, theirs].map(isBorrowed)).toEqual([false, true]);
    const { dueLater } = await lender.read(`/consignors/${ada.id}`);
    return [statusName(english, ours), statusName(english, theirs), dueLater];
  };
  const sale = await host.sell([piece]);
  expect(await sides()).toEqual(['Sold at a pop-up', 'Sold', 3000]);
  await host.undo(sale);
  expect(await sides()).toEqual(['Lent', 'Borrowed', 0]);
});

test('a lent piece is the lender’s purchase and asset, never the host’s', async () => {
  const { owner, hostOwner, lend, lender, host } = await twoShops();
  const [sold, unsold] = await lender.stock(
    { salePrice: 4000, purchasePrice: 1000 },
    { salePrice: 900, purchasePrice: 300 },
  );
  await host.stock({ salePrice: 500, purchasePrice: 70 });
  await ok(lend([sold, unsold], { to: '2027-06-30' }));
  const sale = await host.sell([sold]);

  await ok(owner.patch('/me', { aiConsent: true }));
  const answers = question =>
    Promise.all(
      [owner, hostOwner].map(
        async client =>
          (await ok(client.post('/assistant/ask', { question }))).payload.value,
      ),
    );
  expect(await answers('how much did I spend on purchases this month')).toEqual(
    [1300, 70],
  );
  expect(await answers('stock value at cost')).toEqual([300, 70]);

  await passTo('2027-06-02');
  await host.refund(sale, [sold]);
  async function sheetOf(client, period, name) {
    const { bytes } = await client.get(`/accounting/export?period=${period}`);
    return strFromU8(unzipSync(bytes)[`accounts-${period}/${name}.csv`]);
  }
  async function listed(client, period) {
    const text = await sheetOf(client, period, 'stock-value');
    return [sold, unsold].map(piece => text.includes(piece.sku));
  }
  expect(await listed(owner, '2027-05')).toEqual([false, true]);
  expect(await listed(owner, '2027-06')).toEqual([true, true]);
  expect(await listed(hostOwner, '2027-06')).toEqual([false, false]);
  expect(await sheetOf(hostOwner, '2027-05', 'sales')).toContain(
    'Lent by another shop',
  );
});

test('pop-ups end when the two shops no longer share an owner', async () => {
  const { owner, lend, lender, host } = await twoShops();
  const [lent, promised] = await lender.stock(100, 200);
  await ok(lend([lent]));
  await ok(lend([promised], { from: '2027-05-11' }));
  const email = `${uuid()}@example.com`;
  const { code } = await ok(
    owner.post('/invitations', { id: uuid(), email, role: 'owner' }),
  );
  const { token } = await ok(
    server.as().post('/invitations/accept', { code, password }),
  );
  await ok(server.as(token).delete(`/users/${owner.user.id}`));

  await passTo('2027-05-11');
  expect((await host.read('/items?status=in_stock')).items).toEqual([]);
  expect((await tillOf(server.as(token)).sell([lent, promised])).total).toBe(
    300,
  );
});

test('a new shop takes the first one’s settings, but not its identity', async () => {
  const identity = {
    phone: '04 72 00 00 00',
    registrationNumber: '12345678900011',
    vatNumber: 'FR00123456789',
  };
  const owner = await server.newShop({
    plan: 'pro',
    vatRate: 5.5,
    ...identity,
  });
  const { id } = await ok(owner.post('/me/shops', { id: uuid(), name: 'Two' }));
  expect((await ok(owner.post(`/me/shops/${id}/signin`))).shop).toMatchObject({
    vatRate: 5.5,
    phone: '',
    registrationNumber: '',
    vatNumber: '',
  });
});

test('a piece is promised to one pop-up at a time, which lists it', async () => {
  const { lend, lender, host } = await twoShops();
  const [coat, scarf, hat] = await lender.stock(5000, 1500, 900);
  const { id } = await ok(lend([coat, scarf, hat], { from: '2027-05-11' }));
  expect(
    await refusal(lend([coat], { from: '2027-05-12', to: '2027-05-20' })),
  ).toBe('409 item_unavailable');
  expect(await refusal(lend([coat]))).toBe('409 item_unavailable');
  await ok(lend([coat], { from: '2027-05-13', to: '2027-05-20' }));

  const states = async () =>
    (await host.read(`/pop-ups/${id}/pieces`)).pieces.map(piece => piece.state);
  await lender.sell([hat]);
  expect(await states()).toEqual(['planned', 'planned', 'not_there']);
  await passTo('2027-05-11');
  await host.sell([scarf]);
  expect(await states()).toEqual(['there', 'sold', 'not_there']);
});
