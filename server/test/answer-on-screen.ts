import { expect } from 'vitest';

import { needsReprint } from '@consign/domain/items/label';
import { brandKey } from '@consign/domain/items/suggested-price';
import { sum } from '@consign/domain/money/arithmetic';
import { shopDay } from '@consign/domain/time/shop-time';

import { ok } from './test-server';

/** The Stock screen filters a device's copy of the pieces. */
async function piecesListed(
  owner,
  { status, brand, size, consignorId, from = '', to = '9' },
) {
  const { items } = await ok(owner.get(`/items?status=${status}&limit=1000`));
  return items.filter(item => {
    const day = shopDay(item.createdAt, 'Europe/Paris');
    return (
      (!brand || brandKey(item.brand) === brandKey(brand)) &&
      (!size || item.size.toUpperCase() === size) &&
      (!consignorId || item.consignorId === consignorId) &&
      day >= from &&
      day <= to
    );
  });
}

/** The figures that an everyday screen shows at this address, read as it reads them. */
async function figuresShown(owner, link) {
  const [path, search = ''] = link.split('?');
  const params = Object.fromEntries(new URLSearchParams(search));
  const get = url => ok(owner.get(url));
  if (path === 'sales') {
    const isSubtotal = params.method || params.status;
    const { net, amount, count } = await get(
      `/sales-${isSubtotal ? 'subtotal' : 'summary'}?${search}`,
    );
    return [net ?? amount, count];
  }
  if (path === 'stock') {
    const pieces = await piecesListed(owner, params);
    return [pieces.length, ...pieces.map(piece => piece.salePrice)];
  }
  if (path === 'labels') {
    const pieces = await piecesListed(owner, { status: 'in_stock' });
    return [pieces.filter(needsReprint).length];
  }
  if (path === 'close-register') return [(await get('/drawer')).expectedCash];
  expect(path).toMatch(/^consignors/);
  const { dueLater, toPay, consignors = [] } = await get(`/${path}`);
  const field = { now: 'toPay', later: 'dueLater' }[params.due];
  const listed = consignors.filter(person => !field || person[field] > 0);
  return [
    dueLater,
    toPay,
    dueLater + toPay,
    listed.length,
    ...listed.map(person => person[field]),
  ];
}

/** "Open screen" must show what the answer says. */
export async function expectOnScreen(owner, link, payload, question) {
  const { value, unit, reading, rows = [] } = payload;
  if (!link.startsWith('answers/')) {
    const said =
      value === undefined ? rows.flatMap(row => row.value ?? []) : [value];
    expect(await figuresShown(owner, link), question).toEqual(
      expect.arrayContaining(said),
    );
    return;
  }
  const shown = await ok(owner.get(`/assistant/${link}?limit=1000`));
  expect(shown.payload, question).toEqual(payload);
  if (
    shown.answerType !== 'number' ||
    /average|^Number of \w+ with|per sale/i.test(reading)
  )
    return;
  const amounts = shown.records.map(record => record.value);
  if (unit === 'money') expect(sum(amounts), question).toBe(value);
  if (unit === 'count')
    expect(sum(amounts.map(amount => (amount < 0 ? -1 : 1))), question).toBe(
      value,
    );
}
