import { methodNames } from '@consign/domain/assistant/describe';
import { measures, type Query } from '@consign/domain/assistant/query';
import type { AnswerRow } from '@consign/domain/assistant/schemas';
import { counted } from '@consign/domain/text/words';
import { daysBetween } from '@consign/domain/time/calendar';
import { formatDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Scope } from '../scope';

import { payoutsIn } from './consignors';
import { isAboutCost, rankedPieces } from './pieces';
import { isByPiece, rankedSales } from './sale-records';
import { byAmount, isRising, type Wanted } from './slices';

const facts = (...parts: string[]) => parts.filter(Boolean).join(' | ');

const entered = (day: string, today: string) =>
  `Entered ${formatDay(day)}, ${counted(daysBetween(day, today), 'day')} ago`;

async function pieceRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  return (await rankedPieces(scope, query, wanted)).map(piece => ({
    label: piece.title,
    detail: facts(
      piece.brand,
      piece.size,
      entered(shopDay(piece.createdAt, scope.shop.timeZone), scope.today),
    ),
    value: isAboutCost(query) ? (piece.purchasePrice ?? 0) : piece.salePrice,
    link: `stock/${piece.id}`,
  }));
}

async function salesRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  return (await rankedSales(scope, query, wanted)).map(sold => ({
    label: isByPiece(query)
      ? sold.title
      : `${sold.kind === 'refund' ? 'Refund' : 'Receipt'} ${sold.number}`,
    detail: facts(isByPiece(query) ? sold.brand : '', formatDay(sold.day)),
    value: sold.value,
    link: `sales/${sold.saleId}`,
  }));
}

async function payoutRecords(
  scope: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<AnswerRow[]> {
  const rows = await scope.db
    .selectFrom('payouts')
    .select([
      'consignorId',
      'consignorName',
      'method',
      'day',
      'amount as value',
    ])
    .where(payoutsIn(scope, query))
    .orderBy(
      byAmount(order) ? 'amount' : 'createdAt',
      isRising(order) ? 'asc' : 'desc',
    )
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    label: row.consignorName,
    detail: facts(methodNames[row.method], formatDay(row.day)),
    value: row.value,
    link: `consignors/${row.consignorId}`,
  }));
}

/** The pieces, receipts, payouts or consignors behind a query. Values are in cents. */
export async function readRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  const { source } = measures[query.measure];
  if (source === 'sales') return salesRecords(scope, query, wanted);
  if (source === 'payouts') return payoutRecords(scope, query, wanted);
  if (source !== 'shop') return pieceRecords(scope, query, wanted);
  return scope.names.consignor
    .map(({ id, name }) => ({ label: name, link: `consignors/${id}` }))
    .sort((a, b) => a.label.localeCompare(b.label))
    .slice(0, wanted.limit);
}
