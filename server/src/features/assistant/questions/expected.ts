import { sql } from 'kysely';

import type { Db } from '../../../db/tables';

/** A Thursday afternoon. The periods below are written out from it by hand. */
export const ASKED_AT = '2027-03-18T16:00:00Z';

const periods: Record<string, string> = {
  today: '03-18',
  yesterday: '03-17',
  week: '03-15..03-18',
  lastweek: '03-08..03-14',
  last7: '03-12..03-18',
  last10: '03-09..03-18',
  last14: '03-05..03-18',
  last15: '03-04..03-18',
  last30: '02-17..03-18',
};

const pieces = `select *, sale_price as price, substr(created_at, 1, 10) as day from items`;
const sources = {
  lines: 'select * from sale_lines',
  money: `select shop_id, day, method, kind, price from sale_lines
    union all select shop_id, day, methods, 'voucher', voucher_total from sales
    where status = 'paid' and voucher_total > 0`,
  pieces,
  stock: `${pieces} where status = 'in_stock'`,
  unsold: `${pieces} where status = 'in_stock' or hold_id is not null`,
  own: `${pieces} where consignor_id is null`,
  unpaid: 'select * from ledger_entries where payout_id is null',
  payouts: 'select * from payouts',
  lots: 'select *, substr(created_at, 1, 10) as day from lots',
  consignors: 'select * from consignors',
  customers: 'select * from customers',
  payees: `select shop_id from ledger_entries
    where payout_id is null and due_date <= '2027-03-18'
    group by shop_id, consignor_id having sum(amount) > 0`,
};

const gross = `sum(case when kind = 'sale' then price else 0 end)`;
const count = `count(distinct case when kind = 'sale' then sale_id end)`;
const margin = 'sum(price - coalesce(cost, 0) - consignor_share)';
const due = `sum(case when due_date <= '2027-03-18' then amount else 0 end)`;
const per = (total: string, n: string) => `1.0 * ${total} / nullif(${n}, 0)`;

/** A source, then one sum for each fair reading of the words. */
const measures: Record<string, [keyof typeof sources, ...string[]]> = {
  net: ['lines', 'sum(price)'],
  // The samples' refunds go to credit notes, so the till kept the money.
  // Gift cards and deposits are money taken, but no sales.
  taken: [
    'money',
    `sum(case when kind <> 'voucher' then price end)`,
    gross,
    'sum(price)',
    `sum(case when kind <> 'refund' then price end)`,
  ],
  sold: ['lines', 'sum(price)', 'sum(quantity)'],
  best: ['lines', 'sum(price)', 'sum(quantity)'],
  earned: ['lines', 'sum(price)', margin],
  exvat: ['lines', 'sum(price - vat)'],
  count: ['lines', count],
  pieces: ['lines', 'sum(quantity)'],
  basket: ['lines', per(gross, count), per('sum(price)', count)],
  meanprice: ['lines', per('sum(price)', 'sum(quantity)')],
  vat: ['lines', 'sum(vat)'],
  commission: ['lines', 'sum(commission)'],
  margin: ['lines', margin, `${margin} - sum(vat)`],
  discounts: ['lines', 'sum(discount)'],
  refunds: ['lines', `sum(case when kind = 'refund' then -price else 0 end)`],
  refunded: ['lines', `sum(case when kind = 'refund' then 1 else 0 end)`],
  refundcount: [
    'lines',
    `count(distinct case when kind = 'refund' then number end)`,
  ],
  buyers: ['lines', 'count(distinct customer_key)'],
  stock: ['stock', 'count(*)'],
  worth: ['stock', 'sum(price)'],
  meanstock: ['stock', 'avg(price)'],
  stockcost: ['unsold', 'sum(purchase_price)'],
  reprint: [
    'stock',
    'count(case when label_printed_price <> price then 1 end)',
  ],
  entered: ['pieces', 'count(*)'],
  spent: ['own', 'sum(purchase_price)'],
  meancost: ['own', 'avg(purchase_price)'],
  bought: ['own', 'count(*)'],
  buying: ['own', 'count(*)', 'sum(purchase_price)'],
  lots: ['lots', 'count(*)'],
  owe: ['unpaid', 'sum(amount)', due],
  topay: ['unpaid', due],
  later: ['unpaid', `sum(amount) - ${due}`],
  paid: ['payouts', 'sum(amount)'],
  payees: ['payees', 'count(*)'],
  consignors: ['consignors', 'count(*)'],
  customers: ['customers', 'count(*)'],
};

const quoted = (values: string[]) => values.map(each => `'${each}'`).join();
const daysFrom = (first: string, step: number, length: number) =>
  Array.from({ length }, (_, n) =>
    new Date(Date.parse(first) + n * step * 86_400_000)
      .toISOString()
      .slice(0, 10),
  );

const matches: Record<string, (value: string) => string> = {
  brand: value => `brand in (${quoted(value.split(','))})`,
  month: value => `day like '2027-${value}%'`,
  size: value => `size = '${value}'`,
  condition: value => `condition = '${value}'`,
  title: value => `lower(title) like '%${value}%'`,
  method: value =>
    value === 'card'
      ? `method in ('tap', 'terminal', 'reader')`
      : `method = '${value}'`,
  consignor: value =>
    `consignor_id in (select id from consignors where name like '${value}%')`,
  customer: value =>
    `customer_key in (select key from customers where name like '${value}%')`,
  weekday: value =>
    `day in (${quoted(daysFrom(`2026-12-${13 + Number(value)}`, 7, 15))})`,
};

function condition(term: string): string {
  if (term === 'own') return 'consignor_id is null';
  if (term === 'consigned') return 'consignor_id is not null';
  const [, name, sign, value = ''] = /^(\w+)([=!<>])(.*)$/.exec(term) ?? [];
  if (name === 'price') return `abs(price) ${sign} ${Number(value) * 100}`;
  // Paris is an hour ahead of UTC all winter.
  if (name === 'hour')
    return `cast(substr(at, 12, 2) as integer) + 1 ${sign} ${value}`;
  if (name === 'age')
    return `day < '${daysFrom('2027-03-18', -Number(value), 2)[1]}'`;
  if (name) return `${sign === '!' ? 'not' : ''} (${matches[name]!(value)})`;
  if (/^\d{4}$/.test(term)) return `day like '${term}%'`;
  const [from, to = from] = (periods[term] ?? term).split('..');
  return `day between '2027-${from}' and '2027-${to}~'`;
}

const groups: Record<string, string> = {
  month: 'substr(day, 1, 7)',
  week: `case ${daysFrom('2027-03-15', -7, 14)
    .map(monday => `when day >= '${monday}' then '${monday}'`)
    .join(' ')} end`,
  weekday: `case ${[0, 1, 2, 3, 4, 5, 6]
    .map(day => `when ${matches.weekday!(String(day))} then ${day}`)
    .join(' ')} end`,
  consignor: 'consignor_id',
  customer: 'customer_key',
  brand: `nullif(brand, '')`,
  size: `nullif(size, '')`,
};

export interface Expected {
  shape: 'total' | 'by' | 'top';
  /** For each fair reading, the total or each named group's figure, largest first. */
  readings: number[][];
}

/** Works out `measure period filter... by=group` in plain SQL, sharing no code with the assistant. */
export async function expectedFor(
  db: Db,
  shopId: string,
  expression: string,
): Promise<Expected> {
  const [measure = '', ...terms] = expression.split(' ');
  if (measure === 'unknown') return { shape: 'total', readings: [] };
  const [source, ...sums] = measures[measure]!;
  const grouping = terms.find(term => /^(by|top)=/.test(term));
  const [shape = 'total', by] = grouping?.split('=') ?? [];
  const group = by && (groups[by] ?? by);
  const where = [
    `shop_id = '${shopId}'`,
    ...terms.filter(term => term !== grouping).map(condition),
    ...(group ? [`${group} is not null`] : []),
  ].join(' and ');
  const readings = [];
  for (const sum of sums) {
    const { rows } = await sql
      .raw<{ figure: unknown }>(
        `select ${sum} as figure from (${sources[source]}) as facts
         where ${where} ${group ? `group by ${group}` : ''}`,
      )
      .execute(db);
    readings.push(
      rows.map(row => Math.round(Number(row.figure))).sort((a, b) => b - a),
    );
  }
  return { shape: shape as Expected['shape'], readings };
}
