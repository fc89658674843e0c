import { sql } from 'kysely';

import type { Query } from '@consign/domain/assistant/query';

import { batches } from '../../../db/batches';
import type { Scope } from '../scope';

import { Ranking, type Wanted } from './ranking';
import { scanLines, scanMoney } from './sales';

/** A line, or the lines of one receipt that a query is about. */
interface Found {
  day: string;
  entry: number;
  position: number;
  value: number;
}

export interface Sold extends Found {
  saleId: string;
  label: string;
  brand: string;
}

const isRefund = ({ measure }: Query) =>
  ['refundTotal', 'refundCount', 'piecesRefunded'].includes(measure);
const isByPiece = ({ measure }: Query) =>
  measure === 'piecesSold' || measure === 'piecesRefunded';

async function receiptsPaidBy(scope: Scope, query: Query) {
  const kind = isRefund(query) ? 'refund' : 'payment';
  const scan = scanMoney(scope, query).keep('kind', each => each === kind);
  const receipt = scan.read('receipt');
  const numbers = new Set<number>();
  await scan.run(() => numbers.add(receipt()));
  return (number: number) => numbers.has(number);
}

async function rank(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<Found[]> {
  const kind = isRefund(query) ? 'refund' : 'sale';
  const scan = scanLines(scope, query)
    .keep('kind', each => each === kind)
    .keep(
      'receipt',
      query.filters.method && (await receiptsPaidBy(scope, query)),
    );
  const [day, price] = [scan.read('day'), scan.read('net', Math.abs)];
  const [entry, position] = [scan.read('entry'), scan.read('position')];
  const byPiece = isByPiece(query);
  const ranking = new Ranking<Found>(wanted);
  const open: Found = { day: '', entry: 0, position: 0, value: 0 };
  const copyOfOpen = () => ({ ...open });
  function close() {
    if (open.entry) ranking.offer(open.value, open.entry, copyOfOpen);
  }
  await scan.run(
    () => {
      if (byPiece || entry() !== open.entry) {
        close();
        open.day = day();
        open.entry = entry();
        open.position = position();
        open.value = 0;
      }
      open.value += price();
    },
    { oldestFirst: wanted.order === 'oldest' },
  );
  close();
  return ranking.first;
}

/** Names those that stand: a voided sale never happened, and a refunded piece was not sold in the end. */
async function standing(
  { db, shop }: Scope,
  query: Query,
  found: Found[],
): Promise<Sold[]> {
  // As an expression, the status keeps SQLite on the primary key.
  const stands = isByPiece(query)
    ? sql`exists (select 1 from items where items.shop_id = line.shop_id
        and items.id = line.item_id and items.sale_id = line.sale_id and items.status || '' = 'sold')`
    : sql`exists (select 1 from sales where sales.shop_id = line.shop_id
        and sales.id = line.sale_id and voided_at is null)`;
  const lookUps = found.map(
    ({ day, entry, position }, place) => sql`
      select ${sql.lit(place)} as place, sale_id, number, title, brand from sale_lines as line
      where shop_id = ${shop.id} and day = ${day} and journal_seq = ${entry} and position = ${position}
      and (kind = 'refund' or ${stands})`,
  );
  type Line = Record<'saleId' | 'title' | 'brand', string> &
    Record<'place' | 'number', number>;
  const sold: Sold[] = [];
  for (const batch of batches(lookUps, 25)) {
    const { rows } = await sql<Line>`${sql.join(
      batch,
      sql` union all `,
    )} order by place`.execute(db);
    for (const { place, saleId, number, title, brand } of rows) {
      const receipt = `${isRefund(query) ? 'Refund' : 'Receipt'} ${number}`;
      sold.push({
        ...(found[place] as Found),
        saleId,
        label: isByPiece(query) ? title : receipt,
        brand: isByPiece(query) ? brand : '',
      });
    }
  }
  return sold;
}

/** The first receipts, refunds or sold pieces behind a query. */
export async function rankedSales(
  scope: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<Sold[]> {
  for (let spare = 10; ; spare *= 5) {
    const found = await rank(scope, query, { order, limit: limit + spare });
    const sold = await standing(scope, query, found);
    if (sold.length >= limit || found.length < limit + spare)
      return sold.slice(0, limit);
  }
}
