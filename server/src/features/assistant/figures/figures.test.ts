import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { english } from '@consign/domain/language/translator';
import { shopClock, shopDay } from '@consign/domain/time/shop-time';

import { eventfulShop } from '../../../../test/eventful-shop';
import { testServer } from '../../../../test/test-server';
import { readShop } from '../../accounts/shops';
import { salesFigures } from '../../sales/reports';

import { readRecords } from './records';
import { sliceSizes } from './slices';
import { tally } from './tally';

const server = testServer();
// So that even these few records are read in many slices.
Object.assign(sliceSizes, { sales: 1, pieces: 2 });

const PAID = `status = 'paid' and voided = 0`;
const STANDS = `sale_id in (select id from sales where number is not null and voided_at is null)`;
const MOVED = `sum(case when kind = 'payment' then amount else -amount end)`;
const zara = { brand: [{ id: 'zara', name: 'Zara' }] };
const february = { from: '2026-02-01', to: '2026-02-28' };

/** A query and its grouping; then the key, figure, table and condition that give it in SQL. */
const checks = [
  [{ measure: 'revenue' }, 'brand', 'brand_key', 'sum(price)', 'sale_lines'],
  [{ measure: 'revenue' }, 'hour', 'at', 'sum(price)', 'sale_lines'],
  [
    { measure: 'vat', period: february },
    'customer',
    'customer_key',
    'sum(vat)',
    'sale_lines',
    `day like '2026-02-%'`,
  ],
  [
    { measure: 'margin', filters: zara },
    'day',
    'day',
    'sum(price - coalesce(cost, 0) - consignor_share)',
    'sale_lines',
    `brand_key = 'zara'`,
  ],
  [
    { measure: 'saleCount' },
    'brand',
    'brand_key',
    'count(distinct sale_id)',
    'sale_lines',
    STANDS,
  ],
  [
    { measure: 'saleCount', filters: { price: { min: 2500 } } },
    undefined,
    `''`,
    'count(*)',
    'sales',
    'number is not null and voided_at is null and total >= 2500',
  ],
  [
    { measure: 'piecesSold', filters: { title: [['coat', 'manteau']] } },
    'ownership',
    `case when consignor_id is null then 'own' else 'consigned' end`,
    'sum(quantity)',
    'sale_lines',
    `title <> 'Robe'`,
  ],
  [
    { measure: 'refundCount' },
    'day',
    'day',
    'count(*)',
    'journal',
    `kind = 'refund'`,
  ],
  [{ measure: 'revenue' }, 'method', 'method', MOVED, 'payments', PAID],
  [
    { measure: 'revenue', filters: { method: ['card'] } },
    'day',
    'day',
    MOVED,
    'payments',
    `${PAID} and method in ('tap', 'terminal', 'reader')`,
  ],
  [
    { measure: 'grossRevenue' },
    'method',
    'method',
    'sum(applied)',
    'payments',
    `${PAID} and kind = 'payment' and ${STANDS}`,
  ],
  [
    { measure: 'saleCount' },
    'method',
    'method',
    'count(distinct sale_id)',
    'payments',
    `${PAID} and kind = 'payment' and ${STANDS}`,
  ],
  [
    { measure: 'stockValue' },
    'brand',
    'brand_key',
    'sum(sale_price)',
    'items',
    `status = 'in_stock'`,
  ],
  [
    { measure: 'stockCost' },
    'brand',
    'brand_key',
    'sum(purchase_price)',
    'items',
    `consignor_id is null and (status = 'in_stock' or (status = 'reserved' and sale_id is null))`,
  ],
  [
    { measure: 'purchases' },
    'day',
    'created_at',
    'sum(purchase_price)',
    'items',
    `status <> 'merged' and consignor_id is null`,
  ],
];

async function expectPlainFigures(shopId) {
  const { db, now } = server.ctx;
  const shop = await readShop(db, shopId);
  const scope = {
    i18n: english,
    db,
    shop,
    today: shopDay(now(), shop.timeZone),
  };
  const full = query => ({
    period: null,
    filters: {},
    shape: { kind: 'total' },
    ...query,
  });
  const select = async (columns, table, rest) =>
    (
      await sql`select ${sql.raw(columns)} from ${sql.raw(table)} where shop_id = ${shopId} and ${sql.raw(rest)}`.execute(
        db,
      )
    ).rows;
  function totals(rows) {
    const sums = {};
    for (const { key, top } of rows) sums[key] = (sums[key] ?? 0) + top;
    return Object.fromEntries(Object.entries(sums).filter(([, top]) => top));
  }
  const onClock = {
    at: at => shopClock(at, shop.timeZone).slice(11, 13),
    created_at: at => shopDay(at, shop.timeZone),
  };

  for (const [query, by, key, figure, table, where = 'true'] of checks) {
    const rows = await select(
      `coalesce(${key}, '') as key, ${figure} as top`,
      table,
      `${where} group by 1`,
    );
    expect(
      totals(await tally(scope, full(query), by)),
      `${query.measure} by ${by}`,
    ).toEqual(
      totals(
        rows.map(row => ({ ...row, key: onClock[key]?.(row.key) ?? row.key })),
      ),
    );
  }
  const byStaff = await tally(scope, full({ measure: 'revenue' }), 'staff');
  expect(byStaff[0]?.top ?? 0).toBe((await salesFigures(db, shopId)).net);

  for (const [measure, column, table, where] of [
    ['revenue', 'total', 'sales', 'number is not null and voided_at is null'],
    ['piecesSold', 'sold_price', 'items', `status = 'sold'`],
    ['stockValue', 'sale_price', 'items', `status = 'in_stock'`],
  ]) {
    const found = await readRecords(scope, full({ measure }), {
      order: 'highest',
      limit: 2,
    });
    const rows = await select(
      `${column} as value`,
      table,
      `${where} order by 1 desc limit 2`,
    );
    expect(
      found.map(({ value }) => ({ value })),
      measure,
    ).toEqual(rows);
  }
}

async function play(script) {
  const { steps, shopId } = await eventfulShop(server);
  for (const [name, n] of script) {
    await steps[name](n);
    await expectPlainFigures(shopId);
  }
  return shopId;
}

const scriptOf = text =>
  text.split(/\s+/).map(step => {
    const [, name, n] = /^(\D+)(\d*)$/.exec(step);
    return [name, Number(n)];
  });

it.each([
  ['a void', 'sellCash1 waitWeeks9 undo'],
  ['a method correction', 'sellCash1 waitWeeks9 correct1'],
  ['a late approval', 'startCard decline waitWeeks approve giveBack'],
  [
    'a part payment that is abandoned',
    'sellCash payPart1 waitWeeks abandon waitWeeks giveBack',
  ],
  ['a part payment that is completed', 'sellCash payPart1 waitWeeks payRest'],
  ['a refund, and a second sale', 'sellCash1 waitWeeks refund1 sellCash3'],
  ['an edit and a merge', 'enter1 enter2 enter3 edit1 merge2 edit2'],
  ['a pop-up', 'enter1 enter2 lend1 lend endPopUp1 endPopUp'],
  [
    'a time zone that goes back a day',
    'moveZone2 sellCash waitWeeks sellCash1 moveZone1 payPart sellCash2 moveZone2',
  ],
])(
  'gives the figures of plain SQL after %s',
  (_, script) => play(scriptOf(script)),
  30_000,
);

it('gives the figures of plain SQL, whatever happens', async () => {
  const names = Object.keys((await eventfulShop(server)).steps);
  const step = fc.tuple(
    fc.constantFrom(...names, 'sellCash', 'waitWeeks'),
    fc.nat(11),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 30 }),
      async script => {
        await play(script);
      },
    ),
    { numRuns: 6, endOnFailure: true },
  );
}, 180_000);
