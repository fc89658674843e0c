import { amountCell } from '@consign/domain/csv/write';

import { pages } from '../../../db/pages';

import { pieceColumns, type Scope, sheet } from './sheet';

/** The pieces that the shop bought before the period's end: none consigned, borrowed or entered twice. */
async function* ownPieces({ db, shop, end }: Scope, from?: string) {
  const entered = db
    .selectFrom('items as i')
    .select([
      'id',
      'createdAt',
      'sku',
      'title',
      'source',
      'status',
      'ownership',
      'purchasePrice',
      'salePrice',
      'soldAt',
      'popUpId',
    ])
    .select(outer =>
      outer
        .selectFrom('registerLines as line')
        .select('line.sellerIdentity')
        .where('line.shopId', '=', shop.id)
        .whereRef('line.id', '=', 'i.id')
        .as('seller'),
    )
    .where('shopId', '=', shop.id)
    .where('createdAt', '<', end);
  const hosted = await db
    .selectFrom('popUps')
    .select('id')
    .where('shopId', '=', shop.id)
    .execute();
  const borrowed = new Set<string | null>(hosted.map(popUp => popUp.id));
  for await (const rows of pages(entered, ['createdAt', 'sku'], from)) {
    yield rows.filter(
      row =>
        row.ownership === 'own' &&
        row.status !== 'merged' &&
        !borrowed.has(row.popUpId),
    );
  }
}

/** For each piece that was sold or refunded after the period: whether it was on hand before that. */
async function onHandBeforeLaterSales({
  db,
  shop,
  to,
}: Scope): Promise<Map<string, boolean>> {
  const onHand = new Map<string, boolean>();
  const lines = db
    .selectFrom('saleLines')
    .select(['day', 'journalSeq', 'position', 'itemId', 'kind'])
    .where('shopId', '=', shop.id);
  for await (const rows of pages(
    lines,
    ['day', 'journalSeq', 'position'],
    to,
  )) {
    for (const { day, itemId, kind } of rows) {
      if (day > to && !onHand.has(itemId)) onHand.set(itemId, kind === 'sale');
    }
  }
  return onHand;
}

export const purchasesSheet = sheet(
  { en: 'purchases', fr: 'achats' },
  (scope: Scope) => ownPieces(scope, scope.start),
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
    const onHand = await onHandBeforeLaterSales(scope);
    for await (const rows of ownPieces(scope)) {
      // A piece sold at a pop-up has no line in this shop, only its date.
      yield rows.filter(
        row =>
          onHand.get(row.id) ??
          (row.soldAt === null || row.soldAt >= scope.end),
      );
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
