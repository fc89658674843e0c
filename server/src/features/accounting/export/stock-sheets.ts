import { amountCell } from '@consign/domain/csv/write';

import { pages } from '../../../db/pages';
import type { SaleLineRow } from '../../sales/tables';

import { pieceColumns, type Scope, sheet } from './sheet';

/** The pieces that the shop bought before the period's end: none consigned, borrowed or entered twice. */
const ownPieces = ({ db, shop, end }: Scope) =>
  db
    .selectFrom('items as i')
    .select(['createdAt', 'sku', 'title', 'purchasePrice'])
    .where('shopId', '=', shop.id)
    .where('createdAt', '<', end)
    .where('ownership', '=', 'own')
    .where('status', '!=', 'merged')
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

export const purchasesSheet = sheet(
  { en: 'purchases', fr: 'achats' },
  (scope: Scope) => pages(purchases(scope), ['createdAt', 'sku'], scope.start),
  [
    ['Date', 'Date', (row, { clock }) => clock(row.createdAt)],
    ...pieceColumns,
    ['Source', 'Origine', (row, { say }) => say(row.source)],
    ['Seller', 'Vendeur', row => row.seller],
    ['Cost', 'Coût d’achat', row => amountCell(row.purchasePrice)],
  ],
);

/** The shop's own pieces that were unsold at the period's end. */
export const stockValueSheet = sheet(
  { en: 'stock-value', fr: 'valeur-du-stock' },
  async function* (scope: Scope) {
    const later = await firstLaterLines(scope);
    const pieces = ownPieces(scope).select([
      'id',
      'salePrice',
      'soldAt',
      'writtenOffAt',
    ]);
    for await (const rows of pages(pieces, ['createdAt', 'sku'])) {
      yield rows.filter(({ id, soldAt, writtenOffAt }) => {
        if (writtenOffAt !== null && writtenOffAt < scope.end) return false;
        const line = later.get(id);
        return line
          ? line.kind === 'sale'
          : soldAt === null || soldAt >= scope.end;
      });
    }
  },
  [
    ['Entered', 'Entré le', (row, { clock }) => clock(row.createdAt)],
    ...pieceColumns,
    ['Cost', 'Coût d’achat', row => amountCell(row.purchasePrice)],
    [
      'Sale price today',
      'Prix de vente actuel',
      row => amountCell(row.salePrice),
    ],
  ],
);
