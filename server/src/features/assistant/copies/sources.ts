import { sql } from 'kysely';

import { titleWords } from '@consign/domain/assistant/titles';
import type { SalesFigures } from '@consign/domain/sales/figures';
import {
  dayStart,
  instantAfter,
  shopClock,
  shopDay,
} from '@consign/domain/time/shop-time';

import { lineValues } from '../../sales/reports';

import {
  type Column,
  type Columns,
  DAWN,
  DUSK,
  numberColumn,
  type ShopDb,
  type Source,
  textColumn,
} from './source';

const source = <C extends Columns>(described: Source<C>) => described;

const hourOf = (instant: string) =>
  textColumn(instant, (at, timeZone) => shopClock(at, timeZone).slice(11, 13));

/** What `items` and `sale_lines` both say of a piece. */
export const pieceColumns = {
  sku: textColumn('sku'),
  title: textColumn('title', titleWords),
  brand: textColumn('brand_key'),
  size: textColumn('size', size => size.toUpperCase()),
  condition: textColumn('condition'),
  consignor: textColumn('consignor_id'),
  ownership: textColumn(
    `case when consignor_id is null then 'own' else 'consigned' end`,
  ),
};

const lineFigures = Object.fromEntries(
  Object.entries(lineValues).map(([name, value]) => [
    name,
    numberColumn(value),
  ]),
) as Record<keyof SalesFigures, Column<number>>;

/** Time zones end at 12 hours behind UTC, so no shop is still in an earlier day. */
const earliestToday = (now: Date) =>
  instantAfter(now, -13 * 3_600_000).slice(0, 10);

const earlier = (a: string, b: string | null) => (b && b < a ? b : a);

/** The earliest day with a journal entry after `mark`. */
async function journalDay({ db, shop }: ShopDb, mark: number) {
  const { day } = await db
    .selectFrom('journal')
    .select(sql<string | null>`min(day)`.as('day'))
    .where('shopId', '=', shop.id)
    .where('seq', '>', mark)
    .executeTakeFirstOrThrow();
  return day;
}

/** Lines are never changed, and each comes with a journal entry of its own day. */
export const soldLines = source({
  table: 'saleLines',
  columns: {
    day: textColumn('day'),
    hour: hourOf('at'),
    kind: textColumn('kind'),
    entry: numberColumn('journal_seq'),
    position: numberColumn('position'),
    receipt: numberColumn('number'),
    staff: textColumn('user_id'),
    customer: textColumn('customer_key'),
    saleTotal: numberColumn(
      '(select total from sales where sales.shop_id = sale_lines.shop_id and sales.id = sale_lines.sale_id)',
    ),
    ...pieceColumns,
    ...lineFigures,
  },
  days: (since, until) => ({
    keys: ['day', 'journalSeq', 'position'],
    from: since,
    where: sql`day < ${until}`,
  }),
  mark: shop => shop.journalSeq,
  changesSince: async (from, mark) => ({
    fromDay: await journalDay(from, mark),
  }),
  openFrom: async (_from, now) => earliestToday(now),
});

const STANDING_RECEIPT = `(select number from sales where sales.shop_id = payments.shop_id
  and sales.id = payments.sale_id and voided_at is null)`;

/**
 * Money that moved, on the day that it did. Afterwards it changes only while its
 * sale is pending, or by a correction or a void, which the journal records.
 */
export const paidMoney = source({
  table: 'payments',
  columns: {
    day: textColumn('day'),
    hour: hourOf('paid_at'),
    kind: textColumn('kind'),
    method: textColumn('method'),
    staff: textColumn('user_id'),
    /** The refund's or the sale's. 0 if the sale is unpaid or voided. */
    receipt: numberColumn(
      `case when kind = 'refund' then number else ${STANDING_RECEIPT} end`,
    ),
    net: numberColumn(
      `case when kind = 'payment' then amount else -amount end`,
    ),
    gross: numberColumn(
      `case when kind = 'payment' and ${STANDING_RECEIPT} is not null then applied end`,
    ),
    refunds: numberColumn(`case when kind = 'refund' then amount end`),
  },
  days: (since, until) => ({
    keys: ['day', 'createdAt', 'id'],
    from: since,
    where: sql`day < ${until} and status = 'paid' and voided = 0`,
  }),
  mark: shop => shop.journalSeq,
  async changesSince(from, mark) {
    const { rows } = await sql<{ day: string | null }>`
      select min((select min(day || '') from payments
        where payments.shop_id = journal.shop_id and payments.sale_id = journal.sale_id)) as day
      from journal
      where shop_id = ${from.shop.id} and seq > ${mark} and kind in ('correction', 'void')`.execute(
      from.db,
    );
    const booked = await journalDay(from, mark);
    return { fromDay: booked && earlier(booked, rows[0]?.day ?? null) };
  },
  async openFrom({ db, shop }, now) {
    // The second test of status names the partial index.
    const { rows } = await sql<{ day: string | null }>`
      select min((select min(day || '') from payments
        where payments.shop_id = sales.shop_id and payments.sale_id = sales.id and payments.status = 'paid')) as day
      from sales
      where shop_id = ${shop.id} and status = 'pending' and status <> 'paid'`.execute(
      db,
    );
    return earlier(earliestToday(now), rows[0]?.day ?? null);
  },
});

/** Any piece can change at any time, and takes a new `version` when it does. */
export const pieces = source({
  table: 'items',
  columns: {
    day: textColumn('created_at', shopDay),
    id: textColumn('id'),
    enteredAt: {
      sql: 'created_at',
      convert: stored => Date.parse(String(stored)),
    },
    /** Also `lent`, for a piece that is away at a pop-up. */
    status: textColumn(
      `case when status = 'reserved' and pop_up_id is not null then 'lent' else status end`,
    ),
    source: textColumn('source'),
    lot: textColumn('lot_id'),
    popUp: textColumn('pop_up_id'),
    price: numberColumn('sale_price'),
    labelIsOld: numberColumn(
      'case when label_printed_price <> sale_price then 1 end',
    ),
    /** −1 if it is not known, or the piece is consigned. */
    cost: numberColumn(
      'coalesce(case when consignor_id is null then purchase_price end, -1)',
    ),
    ...pieceColumns,
  },
  days: (since, until, timeZone) => ({
    keys: ['createdAt', 'sku'],
    from: since === DAWN ? since : dayStart(since, timeZone),
    where: sql`created_at < ${until === DUSK ? until : dayStart(until, timeZone)}`,
  }),
  mark: shop => shop.version,
  changesSince: async (_from, mark) => ({
    rows: {
      keys: ['version', 'id'],
      from: String(mark + 1),
      where: sql`true`,
    },
  }),
  openFrom: async () => DUSK,
});

export const sources: Source[] = [soldLines, paidMoney, pieces];
