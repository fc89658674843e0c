import { describe, expect, it } from 'vitest';

import { priceList } from '@consign/domain/promotions/price-list';

import { ok, testServer } from '../../../test/test-server';
import { pay, refusal, tillOf } from '../../../test/till';

const server = testServer();

async function shop() {
  const owner = await server.newShop();
  const member = await server.newStaff(owner);
  const reprice = (client, { id }, salePrice) =>
    ok(client.put('/items', { items: [{ id, salePrice }] }));
  return { owner, member, till: tillOf(owner), staff: tillOf(member), reprice };
}

describe('a promotion', () => {
  it.each([
    ['shared', null, { price: 3500, consignorShare: 2100 }],
    ['shop', null, { price: 3500, consignorShare: 3000 }],
    ['shared', { percent: 10 }, { price: 3150, consignorShare: 1890 }],
  ])('of 30%%, borne %s, with %o on top', async (borneBy, discount, line) => {
    const { till, staff } = await shop();
    const pieces = await till.stock((await till.consignor(40)).piece(5000));
    await till.promote(30, { borneBy });
    const sale = await staff.sell(pieces, pay('cash'), { discount });
    expect(sale.approvedBy).toBeNull();
    expect(sale.lines).toMatchObject([
      { ...line, listPrice: 5000, promotion: { referencePrice: 5000 } },
    ]);
    expect((await till.item(pieces[0])).salePrice).toBe(5000);
  });

  it('is made by an owner only, and stops at once', async () => {
    const { owner, till, staff } = await shop();
    expect(await refusal(staff.attempt.promote(90))).toBe('403 forbidden');
    const pieces = await till.stock(1000, 1000);
    const { id } = await till.promote(20);
    expect((await till.promote(90, { id })).percent).toBe(20);
    expect((await till.sell([pieces[0]])).total).toBe(800);
    await ok(owner.post(`/promotions/${id}/stop`));
    const stale = { expectedTotal: 800 };
    expect(
      await refusal(till.attempt.sell([pieces[1]], pay('cash'), stale)),
    ).toBe('409 price_changed');
  });

  it('gives a till, from synced data, the server’s own price and reference', async () => {
    const { owner, till, reprice } = await shop();
    const [coat] = await till.stock({ salePrice: 4000, brand: 'Sézane' });
    await reprice(owner, coat, 5000);
    await till.promote(10);
    await till.promote(30, { brand: 'sezane' });
    await till.promote(50, { brand: 'Maje' });
    const synced = await till.read('/sync?since=0');
    const { today } = await till.read('/home');
    const prices = priceList(synced.promotions, today, synced.shop.timeZone);
    const { promotion } = prices(synced.items[0]);
    expect(promotion).toMatchObject({ percent: 30, referencePrice: 4000 });
    const { lines } = await till.sell([coat]);
    expect(lines).toMatchObject([{ price: 3500, promotion }]);
  });
});

describe('an agreed price', () => {
  it('is spread over the cart, under the usual ceiling, and never above the price', async () => {
    const { till, staff } = await shop();
    const pieces = await till.stock(4500, 3000);
    const at = price =>
      staff.attempt.sell(pieces, pay('cash'), { discount: { price } });
    expect(await refusal(at(7501))).toBe('400 bad_input');
    expect(await refusal(at(5999))).toBe('403 discount_ceiling');
    const { lines } = await ok(at(6000));
    expect(lines.map(line => line.price)).toEqual([3600, 2400]);
  });
});

describe('a price lowered by staff', () => {
  it('counts toward their ceiling, in however many steps, until an owner prices the piece', async () => {
    const { owner, member, till, staff, reprice } = await shop();
    const [bag] = await till.stock(50_000);
    for (const price of [42_000, 35_000, 5000]) {
      await reprice(member, bag, price);
    }
    expect((await staff.attempt.sell([bag])).body.error).toMatchObject({
      code: 'discount_ceiling',
      details: { discount: 45_000 },
    });
    const hold = await staff.hold([bag]);
    expect(await refusal(staff.attempt.collect(hold, pay('cash')))).toBe(
      '403 discount_ceiling',
    );
    await staff.release(hold);
    await reprice(owner, bag, 6000);
    expect((await staff.sell([bag])).total).toBe(6000);
  });

  it('shrinks with a promotion that starts later', async () => {
    const { member, till, staff, reprice } = await shop();
    const [coat, cape] = await till.stock(10_000, 10_000);
    for (const piece of [coat, cape]) await reprice(member, piece, 8500);
    await till.promote(30);
    expect((await staff.sell([coat])).total).toBe(5950);
    const at = price =>
      refusal(staff.attempt.sell([{ ...cape, discount: { price } }]));
    expect(await at(5599)).toBe('403 discount_ceiling');
    expect(await at(5600)).toBe('200 undefined');
  });

  it('adds up with a discount', async () => {
    const { member, till, staff, reprice } = await shop();
    const [coat] = await till.stock(10_000);
    await reprice(member, coat, 8500);
    const off = amount =>
      refusal(staff.attempt.sell([{ ...coat, discount: { amount } }]));
    expect(await off(501)).toBe('403 discount_ceiling');
    expect(await off(500)).toBe('200 undefined');
  });
});

describe('a piece that staff make cheaper another way', () => {
  const edit = (client, { id }, fields) =>
    ok(client.put('/items', { items: [{ id, ...fields }] }));
  const needsApprovalOf = async (staff, piece) =>
    (await staff.attempt.sell([piece])).body.error?.details.discount;

  it('counts the promotion that they edited it into, and not one that it had', async () => {
    const { owner, member, till, staff } = await shop();
    const ada = await till.consignor(40);
    await till.promote(70, { brand: 'Maje' });
    await till.promote(50, { consignorId: ada.id });
    const [bag, coat, dress, scarf] = await till.stock(50_000, 10_000, 10_000, {
      salePrice: 10_000,
      brand: 'maje',
    });
    await edit(member, bag, { brand: 'Maje' });
    await edit(member, bag, { brand: 'MAJE', salePrice: 49_000 });
    await edit(member, coat, { consignorId: ada.id });
    await edit(owner, dress, { brand: 'Maje' });
    await edit(member, scarf, { brand: 'Maje' });

    expect(await needsApprovalOf(staff, bag)).toBe(50_000 - 14_700);
    expect(await needsApprovalOf(staff, coat)).toBe(5000);
    expect((await staff.sell([dress, scarf])).total).toBe(6000);
    await edit(owner, bag, { salePrice: 50_000 });
    expect((await staff.sell([bag])).total).toBe(15_000);
  });

  it('counts a promotion gained by merging in an older deposit', async () => {
    const { member, till, staff } = await shop();
    await till.promote(50, { enteredBefore: '2025-10-01' });
    const [bag] = await till.stock(50_000);
    const file = Buffer.from('Article;Prix;Date de dépôt\nPin;1;15/01/2025');
    const { items } = await ok(
      member.post('/items/import', file, { 'content-type': 'text/csv' }),
    );
    await ok(member.post(`/items/${bag.id}/merge`, { otherId: items[0].id }));
    expect(await needsApprovalOf(staff, bag)).toBe(25_000);
  });

  it('counts the price of the piece that they merged into it', async () => {
    const { owner, member, till, staff, reprice } = await shop();
    const merge = (client, kept, { id: otherId }) =>
      ok(client.post(`/items/${kept.id}/merge`, { otherId }));
    const [bag, coat, hat] = await till.stock(50_000, 50_000, 50_000);
    const twins = await staff.stock(5000, 5000, 5000);
    await merge(member, twins[0], bag);
    await reprice(member, coat, 5000);
    await merge(member, twins[1], coat);
    await merge(owner, twins[2], hat);

    expect(await needsApprovalOf(staff, twins[0])).toBe(45_000);
    expect(await needsApprovalOf(staff, twins[1])).toBe(45_000);
    expect((await staff.sell([twins[2]])).total).toBe(5000);
  });
});
