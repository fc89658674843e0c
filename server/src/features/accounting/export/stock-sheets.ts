import type { SqlBool } from 'kysely';

import {
  bookedBefore,
  bookedFields,
  type FormerlyBooked,
  isOwnStock,
  purchaseEntries,
} from '@consign/domain/accounting/booked-pieces';
import { amountCell } from '@consign/domain/csv/write';
import { writeOffNames } from '@consign/domain/items/names';

import { pages } from '../../../db/pages';
import type { SaleLineRow } from '../../sales/tables';

import {
  dateColumn,
  pieceColumns,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';

const changedIds = ({ db, shop, start }: Scope) =>
  db
    .selectFrom('formerlyBooked')
    .select('itemId')
    .where('shopId', '=', shop.id)
    .where('changedAt', '>=', start);

/** The pieces that may have been the shop's own in the period: none borrowed. */
function ownPieces(scope: Scope) {
  const { db, shop, end } = scope;
  return db
    .selectFrom('items as i')
    .select(['id', 'createdAt', ...bookedFields])
    .select(eb => eb('id', 'in', changedIds(scope)).as('changed'))
    .where('shopId', '=', shop.id)
    .where('createdAt', '<', end)
    .where(eb => eb('ownership', '=', 'own').or('id', 'in', changedIds(scope)))
    .where(
      ({ fn, val }) => fn.coalesce('popUpId', val('')),
      'not in',
      db.selectFrom('popUps').select('id').where('shopId', '=', shop.id),
    );
}

async function withFormer<Row extends { id: string; changed: SqlBool }>(
  { db, shop }: Scope,
  rows: Row[],
) {
  const former = new Map<string, FormerlyBooked[]>(
    rows.filter(row => row.changed).map(row => [row.id, []]),
  );
  if (former.size > 0) {
    const found = await db
      .selectFrom('formerlyBooked')
      .selectAll()
      .where('shopId', '=', shop.id)
      .where('itemId', 'in', [...former.keys()])
      .orderBy('version')
      .execute();
    for (const each of found) former.get(each.itemId)?.push(each);
  }
  return rows.map(row => ({ ...row, former: former.get(row.id) ?? [] }));
}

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

export function purchasesSheet(scope: Scope): Sheet {
  const { start, end, clock, i18n } = scope;
  const sources = {
    manual: i18n.t({
      id: 'Single purchase (in the accounts)',
      message: 'Single purchase',
    }),
    lot: i18n.t({ id: 'Lot (in the accounts)', message: 'Lot' }),
    marketplace: i18n.t('Marketplace'),
    corrected: i18n.t('Correction'),
    mistake: writeOffNames(i18n).mistake,
    twice: i18n.t({
      id: 'Entered twice (in the accounts)',
      message: 'Entered twice',
    }),
  };
  const monthOf = (at: string) => clock(at).slice(0, 7);
  const entered = purchases(scope);
  const earlier = entered
    .where('createdAt', '<', start)
    .where('id', 'in', changedIds(scope).where('changedAt', '<', end));
  async function* read() {
    for (const pieces of [
      pages(entered, ['createdAt', 'sku'], start),
      pages(earlier, ['id']),
    ]) {
      for await (const rows of pieces)
        yield (await withFormer(scope, rows)).flatMap(piece =>
          purchaseEntries(piece, monthOf)
            .filter(({ at }) => at >= start && at < end)
            .map(({ kind, ...entry }) => ({
              ...entry,
              seller: piece.seller,
              source: sources[kind === 'bought' ? piece.source : kind],
            })),
        );
    }
  }
  return sheet(
    scope,
    i18n.t({ id: 'purchases (file name)', message: 'purchases' }),
    read,
    [
      dateColumn(scope, row => row.at),
      ...pieceColumns(scope),
      [
        i18n.t({ id: 'Source (in the accounts)', message: 'Source' }),
        row => row.source,
      ],
      [i18n.t('Seller'), row => row.seller],
      [
        i18n.t({ id: 'Cost (in the accounts)', message: 'Cost' }),
        row => amountCell(row.cost),
      ],
    ],
  );
}

/** The shop's own pieces that were unsold at the period's end. */
export function stockValueSheet(scope: Scope): Sheet {
  const { shop, end, clock, i18n } = scope;
  const pieces = ownPieces(scope)
    .select(['salePrice', 'soldAt'])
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
      yield (await withFormer(scope, rows))
        .map(piece => ({ ...piece, ...bookedBefore(piece, end) }))
        .filter(isOwnStock)
        .filter(row => {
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
