import { randomUUID as uuid } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { english } from '@consign/domain/language/translator';

import { ok, testServer } from '../../../test/test-server';
import { refusal } from '../../../test/till';
import * as standIn from '../../outside/marketplace/practice-marketplace';

import { countOrdersToReceive } from './todo';

const server = testServer();
afterEach(() => vi.restoreAllMocks());

const ordersOf = async client =>
  (await ok(client.get('/marketplace/orders'))).orders;
const threadsOf = async client =>
  (await ok(client.get('/marketplace/threads'))).threads;
const orderOf = async (client, externalId) =>
  (await ordersOf(client)).find(order => order.externalId === externalId);
const asPdf = { 'content-type': 'application/pdf' };

async function practiceShop(settings?) {
  const owner = await server.newShop(settings);
  await server.ctx.db
    .updateTable('shops')
    .set({ practice: 1 })
    .where('id', '=', owner.shop.id)
    .execute();
  await ok(owner.put('/marketplace', { linked: true }));
  await ok(owner.post('/marketplace/refresh'));
  return owner;
}

describe('with the practice marketplace', { timeout: 30_000 }, () => {
  it('imports each order once, and its piece enters stock once', async () => {
    const owner = await practiceShop();
    await ok(owner.post('/marketplace/refresh'));
    const { id, itemDraft } = await orderOf(owner, 'PM-7041');
    expect(await countOrdersToReceive(server.ctx.db, owner.shop.id)).toBe(3);

    const items = [
      { id, ...itemDraft, salePrice: 12000, source: 'marketplace' },
    ];
    await ok(owner.put('/items', { items }));
    await ok(owner.put('/items', { items }));
    expect(
      (await ok(owner.get('/register-lines'))).registerLines,
    ).toMatchObject([{ itemId: id, purchasePrice: 6600 }]);
    expect(await countOrdersToReceive(server.ctx.db, owner.shop.id)).toBe(2);
    expect(
      await ok(owner.post(`/marketplace/orders/${id}/received`)),
    ).toMatchObject({ inStock: true, receivedConfirmed: true });
  });

  it('reads a professional seller’s invoice for the user to confirm', async () => {
    const owner = await practiceShop();
    const at = `/marketplace/orders/${(await orderOf(owner, 'PM-7041')).id}`;
    const order = await ok(owner.post(`${at}/invoice-request`));
    expect(order).toMatchObject({
      invoiceStatus: 'received',
      invoiceConfirmed: false,
      invoice: {
        number: 'F-7041',
        date: order.orderedAt.slice(0, 10),
        total: 6600,
        vat: 1100,
      },
    });
    expect(
      (await owner.put(`${at}/invoice`, { ...order.invoice, vat: 7000 }))
        .status,
    ).toBe(400);
    expect(
      (await ok(owner.put(`${at}/invoice`, order.invoice))).invoiceConfirmed,
    ).toBe(true);

    const { id } = await orderOf(owner, 'PM-7058');
    expect(
      await refusal(owner.post(`/marketplace/orders/${id}/invoice-request`)),
    ).toBe('409 private_seller');
  });

  it('sends a reply once, and turns an accepted offer into one order', async () => {
    const owner = await practiceShop();
    const at = `/marketplace/threads/${(await threadsOf(owner)).find(thread => thread.offer).id}`;
    const reply = { id: uuid(), text: 'Thank you' };
    await ok(owner.post(`${at}/messages`, reply));
    expect(
      (await ok(owner.post(`${at}/messages`, reply))).messages,
    ).toHaveLength(3);

    expect(
      await refusal(owner.post(`${at}/offer`, { accept: true, price: 3500 })),
    ).toBe('409 offer_changed');
    await ok(owner.post(`${at}/offer`, { accept: true, price: 3800 }));
    await ok(owner.post(`${at}/offer`, { accept: true, price: 3800 }));
    expect(
      await refusal(owner.post(`${at}/offer`, { accept: false, price: 3800 })),
    ).toBe('409 offer_changed');
    await ok(owner.post('/marketplace/refresh'));
    expect((await threadsOf(owner))[0]).toMatchObject({
      offer: { status: 'accepted' },
      messages: { length: 3 },
    });
    expect(await ordersOf(owner)).toHaveLength(4);
  });

  it('keeps what was saved, and confirms nothing, while it is unreachable', async () => {
    const owner = await practiceShop();
    const down = () => Promise.reject(new Error('Timed out'));
    const working = standIn.practiceMarketplace(owner.shop.createdAt, english);
    vi.spyOn(standIn, 'practiceMarketplace').mockReturnValue({
      ...working,
      orders: down,
      confirmReceipt: down,
    });

    const [order] = await ordersOf(owner);
    expect(await refusal(owner.post('/marketplace/refresh'))).toBe(
      '424 marketplace_unreachable',
    );
    expect(
      await refusal(owner.post(`/marketplace/orders/${order.id}/received`)),
    ).toBe('424 marketplace_unreachable');
    expect((await ordersOf(owner))[0]).toEqual(order);
  });
});

describe('a real shop', { timeout: 30_000 }, () => {
  it('cannot reach the stand-in', async () => {
    const owner = await server.newShop();
    expect(await ok(owner.get('/marketplace'))).toEqual({
      name: null,
      linked: false,
      syncedAt: null,
    });
    expect(await refusal(owner.put('/marketplace', { linked: true }))).toBe(
      '409 no_marketplace',
    );
    expect(await refusal(owner.post('/marketplace/refresh'))).toBe(
      '409 not_linked',
    );
  });

  it('adds an order and its invoice by hand', async () => {
    const owner = await server.newShop();
    const itemDraft = {
      title: 'Coat',
      brand: '',
      size: '',
      condition: null,
      photos: [],
      purchasePrice: 6600,
    };
    const { id } = await ok(
      owner.post('/marketplace/orders', {
        id: uuid(),
        itemDraft,
        sellerName: 'Atelier',
        sellerIsPro: true,
      }),
    );
    const file = `/marketplace/orders/${id}/invoice-file`;
    const pdf = Buffer.from(
      await standIn
        .practiceMarketplace(owner.shop.createdAt, english)
        .invoice('PM-7041'),
    );

    expect(
      (await owner.put(file, Buffer.from('A photo'), asPdf)).body.error.message,
    ).toMatch(/not a PDF/);
    expect((await ok(owner.put(file, pdf, asPdf))).invoice.total).toBe(6600);
    expect((await owner.get(file)).bytes.equals(pdf)).toBe(true);
    expect((await (await server.newShop()).get(file)).status).toBe(404);
    await ok(owner.delete(`/marketplace/orders/${id}`));
    expect(await ordersOf(owner)).toEqual([]);
  });
});

it('corrects an order, and a refresh does not undo that', async () => {
  const owner = await practiceShop();
  const { id, itemDraft } = await orderOf(owner, 'PM-7041');
  const fix = {
    itemDraft: { ...itemDraft, purchasePrice: 1234 },
    sellerName: 'Odile',
    sellerIsPro: true,
  };
  await ok(owner.put(`/marketplace/orders/${id}`, fix));
  await ok(owner.post('/marketplace/refresh'));
  expect(await orderOf(owner, 'PM-7041')).toMatchObject(fix);
});

it('gives a French practice shop French samples, and reads their invoice', async () => {
  const owner = await practiceShop({ language: 'fr' });
  const { id, itemDraft } = await orderOf(owner, 'PM-7041');
  expect(itemDraft.title).toBe('Manteau peignoir en laine');
  const { invoice } = await ok(
    owner.post(`/marketplace/orders/${id}/invoice-request`),
  );
  expect(invoice).toEqual({
    number: 'F-7041',
    date: expect.any(String),
    total: 6600,
    vat: 1100,
  });
});
