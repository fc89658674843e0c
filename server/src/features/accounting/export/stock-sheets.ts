import { sql } from 'kysely';

import { amountCell } from '@consign/domain/csv/write';
import { writeOffNames } from '@consign/domain/items/names';

import { pages } from '../../../db/pages';
import type { ItemRow } from '../../items/tables';
import type { SaleLineRow } from '../../sales/tables';

import {
  dateColumn,
  pieceColumns,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';

/** The pieces that the shop bought before the period's end: none consigned or borrowed. */
const ownPieces = ({ db, shop, end }: Scope) =>
  db
    .selectFrom('items as i')
    .select([
      'createdAt',
      'sku',
      'title',
      'purchasePrice',
      'status',
      'updatedAt',
      'writeOffReason',
      'writtenOffAt',
    ])
    .where('shopId', '=', shop.id)
    .where('createdAt', '<', end)
    .where('ownership', '=', 'own')
    .where(
      ({ fn, val }) => fn.coalesce('popUpId', val('')),
      'not in',
      db.selectFrom('popUps').select('id').where('shopId', '=', shop.id),
    );

const purchases = (scope: Scope) =>
  ownPieces(scope)
    .select('source')
    .select(outer =>
      outer
        .selectFrom('registerLines as line')
        .select('line.sellerIdentity')
        .where('line.shopId', '=', scope.shop.id)
        .whereRef('line.id', '=', 'i.id')
        .as('seller'),
    );

/**
 * For each piece that was sold or refunded after the period, here or at a
 * pop-up: the first such line, which tells whether it was on hand before.
 */
async function firstLaterLines({ db, shop, to }: Scope) {
  const lent = await db
    .selectFrom('popUps')
    .select(['id', 'shopId'])
    .where('lenderId', '=', shop.id)
    .execute();
  const lentIds = new Set<string | null>(lent.map(popUp => popUp.id));
  const first = new Map<string, Pick<SaleLineRow, 'at' | 'kind'>>();
  for (const shopId of new Set([shop.id, ...lent.map(popUp => popUp.shopId)])) {
    const lines = db
      .selectFrom('saleLines')
      .select([
        'day',
        'journalSeq',
        'position',
        'itemId',
        'kind',
        'at',
        'popUpId',
      ])
      .where('shopId', '=', shopId);
    for await (const rows of pages(
      lines,
      ['day', 'journalSeq', 'position'],
      to,
    )) {
      for (const { day, itemId, kind, at, popUpId } of rows) {
        if (day <= to || (shopId !== shop.id && !lentIds.has(popUpId)))
          continue;
        const known = first.get(itemId);
        if (!known || at < known.at) first.set(itemId, { at, kind });
      }
    }
  }
  return first;
}

type Piece = Pick<
  ItemRow,
  'status' | 'createdAt' | 'updatedAt' | 'writeOffReason' | 'writtenOffAt'
>;

/** A record that was merged into another is never changed again. */
const mergedAt = ({ status, updatedAt }: Piece) =>
  status === 'merged' ? updatedAt : null;

/** When a record was found to stand for no purchase. */
const cancelledAt = (piece: Piece) =>
  piece.writeOffReason === 'mistake' ? piece.writtenOffAt : mergedAt(piece);

/** A piece entered twice or by mistake is left out, unless that was found in a later month, which then reverses it. */
export function purchasesSheet(scope: Scope): Sheet {
  const { start, end, clock, i18n } = scope;
  const sources = {
    manual: i18n.t({
      id: 'Single purchase (in the accounts)',
      message: 'Single purchase',
    }),
    lot: i18n.t({ id: 'Lot (in the accounts)', message: 'Lot' }),
    marketplace: i18n.t('Marketplace'),
    twice: i18n.t({
      id: 'Entered twice (in the accounts)',
      message: 'Entered twice',
    }),
  };
  const monthOf = (at: string) => clock(at).slice(0, 7);
  const counts = (piece: Piece) => {
    const at = cancelledAt(piece);
    return !at || monthOf(at) > monthOf(piece.createdAt);
  };
  async function* read() {
    for await (const rows of pages(
      purchases(scope),
      ['createdAt', 'sku'],
      start,
    ))
      yield rows
        .filter(counts)
        .map(row => ({ ...row, source: sources[row.source] }));
    const cancelled = purchases(scope)
      .where(
        sql<boolean>`status in ('merged', 'written_off') and status <> 'sold'`,
      )
      .where('updatedAt', '>=', start);
    for await (const rows of pages(cancelled, ['createdAt', 'sku']))
      yield rows.filter(counts).flatMap(row => {
        const at = cancelledAt(row);
        if (!at || at < start || at >= end) return [];
        return {
          ...row,
          createdAt: at,
          source: mergedAt(row) ? sources.twice : writeOffNames(i18n).mistake,
          purchasePrice: row.purchasePrice && -row.purchasePrice,
        };
      });
  }
  return sheet(
    scope,
    i18n.t({ id: 'purchases (file name)', message: 'purchases' }),
    read,
    [
      dateColumn(scope, row => row.createdAt),
      ...pieceColumns(scope),
      [
        i18n.t({ id: 'Source (in the accounts)', message: 'Source' }),
        row => row.source,
      ],
      [i18n.t('Seller'), row => row.seller],
      [
        i18n.t({ id: 'Cost (in the accounts)', message: 'Cost' }),
        row => amountCell(row.purchasePrice),
      ],
    ],
  );
}

/** The shop's own pieces that were unsold at the period's end. */
export function stockValueSheet(scope: Scope): Sheet {
  const { shop, end, clock, i18n } = scope;
  const pieces = ownPieces(scope)
    .select(['id', 'salePrice', 'soldAt'])
    .select(outer =>
      outer
        .selectFrom('priceChanges as change')
        .select('change.oldPrice')
        .where('change.shopId', '=', shop.id)
        .whereRef('change.itemId', '=', 'i.id')
        .where('change.changedAt', '>=', end)
        .orderBy('change.version')
        .limit(1)
        .as('earlierPrice'),
    );
  const isBeforeEnd = (at: string | null) => at !== null && at < end;
  async function* read() {
    const later = await firstLaterLines(scope);
    for await (const rows of pages(pieces, ['createdAt', 'sku'])) {
      yield rows.filter(row => {
        if (isBeforeEnd(row.writtenOffAt) || isBeforeEnd(mergedAt(row)))
          return false;
        const line = later.get(row.id);
        return line ? line.kind === 'sale' : !isBeforeEnd(row.soldAt);
      });
    }
  }
  return sheet(
    scope,
    i18n.t({ id: 'stock-value (file name)', message: 'stock-value' }),
    read,
    [
      [
        i18n.t({ id: 'Entered (in the accounts)', message: 'Entered' }),
        row => clock(row.createdAt),
      ],
      ...pieceColumns(scope),
      [
        i18n.t({ id: 'Cost (in the accounts)', message: 'Cost' }),
        row => amountCell(row.purchasePrice),
      ],
      [
        i18n.t('Sale price'),
        row => amountCell(row.earlierPrice ?? row.salePrice),
      ],
    ],
  );
}
