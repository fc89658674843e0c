import { amountCell } from '@consign/domain/csv/write';
import { payoutReference } from '@consign/domain/payouts/rules';

import { pages } from '../../../db/pages';

import { pieceColumns, type Scope, sheet } from './sheet';

export const ledgerSheet = sheet(
  { en: 'consignor-ledger', fr: 'comptes-deposants' },
  async function* ({ db, shop, start, end }: Scope) {
    const consignors = await db
      .selectFrom('consignors')
      .select('id')
      .where('shopId', '=', shop.id)
      .orderBy('name')
      .execute();
    for (const { id } of consignors) {
      const entries = db
        .selectFrom('ledgerEntries as entry')
        .select([
          'id',
          'consignorId',
          'createdAt',
          'sku',
          'title',
          'price',
          'amount',
          'dueDate',
        ])
        .select(outer =>
          outer
            .selectFrom('payouts')
            .select('payouts.number')
            .where('payouts.shopId', '=', shop.id)
            .whereRef('payouts.id', '=', 'entry.payoutId')
            .as('payoutNumber'),
        )
        .where('shopId', '=', shop.id)
        .where('consignorId', '=', id)
        .where('createdAt', '<', end);
      yield* pages(entries, ['createdAt', 'id'], start);
    }
  },
  [
    [
      'Consignor',
      'Déposant',
      (row, { consignorName }) => consignorName(row.consignorId),
    ],
    ['Date', 'Date', (row, { clock }) => clock(row.createdAt)],
    ...pieceColumns,
    ['Price', 'Prix TTC', row => amountCell(row.price)],
    ['Owed', 'Montant dû', row => amountCell(row.amount)],
    ['Due on', 'Échéance', row => row.dueDate],
    [
      'Paid by payout',
      'Réglé par le versement',
      row => row.payoutNumber && payoutReference(row.payoutNumber),
    ],
  ],
);

export const payoutsSheet = sheet(
  { en: 'payouts', fr: 'versements' },
  ({ db, shop, from, to }) =>
    pages(
      db
        .selectFrom('payouts')
        .select([
          'day',
          'number',
          'createdAt',
          'consignorName',
          'method',
          'amount',
          'reopenedAt',
        ])
        .where('shopId', '=', shop.id)
        .where('day', '<=', to),
      ['day', 'number'],
      from,
    ),
  [
    ['Payout', 'Versement', row => payoutReference(row.number)],
    ['Date', 'Date', (row, { clock }) => clock(row.createdAt)],
    ['Consignor', 'Déposant', row => row.consignorName],
    ['Method', 'Moyen de paiement', (row, { say }) => say(row.method)],
    // A rejected transfer moved no money, so it stays out of the column that is added up.
    ['Amount', 'Montant', row => amountCell(row.reopenedAt ? 0 : row.amount)],
    [
      'Rejected by the bank',
      'Rejeté par la banque',
      row => amountCell(row.reopenedAt ? row.amount : null),
    ],
  ],
);
