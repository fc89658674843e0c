import { methodName } from '@consign/domain/assistant/names';
import { measures, type Query } from '@consign/domain/assistant/query';
import type { AnswerRow } from '@consign/domain/assistant/schemas';
import { entryDay } from '@consign/domain/items/entry-day';
import { facts } from '@consign/domain/text/facts';
import { daysBetween } from '@consign/domain/time/calendar';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Scope } from '../scope';

import { ledgerTallies, payoutsIn } from './consignors';
import { isAboutCost, isAboutPurchases, rankedPieces } from './pieces';
import {
  contributingLines,
  contributingPayments,
  isByPiece,
  rankedSales,
  type Sold,
} from './sale-records';
import { isByMethod } from './sales';
import { createdIn } from './shop';
import { byAmount, isRising, type Wanted } from './slices';
import { labelled } from './tally';

async function pieceRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  const { i18n, shop, today } = scope;
  return (await rankedPieces(scope, query, wanted)).map(piece => {
    const day = isAboutPurchases(query)
      ? shopDay(piece.createdAt, shop.timeZone)
      : entryDay(piece, shop.timeZone);
    return {
      label: piece.title,
      detail: facts(
        piece.brand,
        piece.size,
        i18n.t(
          'Entered {day}, {count, plural, one {# day} other {# days}} ago',
          {
            day: i18n.day(day),
            count: daysBetween(day, today),
          },
        ),
      ),
      value: isAboutCost(query) ? (piece.purchasePrice ?? 0) : piece.salePrice,
      link: `stock/${piece.id}`,
    };
  });
}

function soldRow({ i18n }: Scope, query: Query, sold: Sold): AnswerRow {
  const { kind, number } = sold;
  const receipt = {
    sale: i18n.t('Receipt {number}', { number }),
    refund: i18n.t('Refund {number}', { number }),
    void: i18n.t('Receipt {number}, voided', { number }),
  }[kind];
  const day = i18n.day(sold.day);
  return {
    label: isByPiece(query) ? sold.title : receipt,
    detail: isByPiece(query)
      ? facts(sold.brand, day, kind !== 'sale' && receipt)
      : day,
    value: sold.value,
    link: `sales/${sold.saleId}`,
  };
}

async function payoutRecords(
  scope: Scope,
  query: Query,
  { order, limit }: Wanted,
): Promise<AnswerRow[]> {
  const { db, i18n } = scope;
  const rows = await db
    .selectFrom('payouts')
    .select(['id', 'consignorName', 'method', 'day', 'amount'])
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
    detail: facts(methodName(i18n, row.method), i18n.day(row.day)),
    value: row.amount,
    link: `payouts/${row.id}`,
  }));
}

/** The pieces, receipts, payouts or consignors that a query asks to list. Values are in cents. */
export async function readRecords(
  scope: Scope,
  query: Query,
  wanted: Wanted,
): Promise<AnswerRow[]> {
  const { source } = measures[query.measure];
  if (source === 'sales')
    return (await rankedSales(scope, query, wanted)).map(sold =>
      soldRow(scope, query, sold),
    );
  if (source === 'payouts') return payoutRecords(scope, query, wanted);
  if (source !== 'shop') return pieceRecords(scope, query, wanted);
  return scope.names.consignor
    .map(({ id, name }) => ({ label: name, link: `consignors/${id}` }))
    .sort((a, b) => a.label.localeCompare(b.label))
    .slice(0, wanted.limit);
}

async function paymentRecords(scope: Scope, query: Query, limit: number) {
  const { i18n } = scope;
  return (await contributingPayments(scope, query, limit)).map(moved => ({
    label: methodName(i18n, moved.method),
    detail: facts(
      i18n.day(moved.day),
      moved.kind !== 'payment' && i18n.t('Money given back'),
    ),
    value: moved.value,
    link: `sales/${moved.saleId}`,
  }));
}

async function lotRecords(scope: Scope, { period }: Query, limit: number) {
  const { db, shop, i18n } = scope;
  const lots = await db
    .selectFrom('lots')
    .select(['id', 'supplier', 'totalCost', 'createdAt'])
    .where('shopId', '=', shop.id)
    .where(createdIn(scope, period))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return lots.map(lot => ({
    label: lot.supplier,
    detail: i18n.day(shopDay(lot.createdAt, shop.timeZone)),
    value: lot.totalCost,
    link: `lots/${lot.id}`,
  }));
}

/** The records that make up a query's figure, each with what it adds in cents. */
export async function recordsBehind(
  scope: Scope,
  query: Query,
  limit: number,
): Promise<AnswerRow[]> {
  const { measure, shape } = query;
  if (shape.kind === 'records')
    return readRecords(scope, query, { order: shape.order, limit });
  switch (measures[measure].source) {
    case 'sales':
      return isByMethod(query, 'by' in shape ? shape.by : undefined)
        ? paymentRecords(scope, query, limit)
        : (await contributingLines(scope, query, limit)).map(sold =>
            soldRow(scope, query, sold),
          );
    case 'ledger':
      return (
        await labelled(scope, 'consignor', await ledgerTallies(scope, query))
      )
        .filter(({ top }) => top !== 0)
        .sort((a, b) => b.top - a.top)
        .slice(0, limit)
        .map(({ key, label, top }) => ({
          label,
          value: top,
          link: `consignors/${key}`,
        }));
    case 'shop':
      return lotRecords(scope, query, limit);
    default:
      return readRecords(scope, query, { order: 'newest', limit });
  }
}
