import { periodMonths } from '@consign/domain/accounting/period';
import { amountCell } from '@consign/domain/csv/write';
import { facts } from '@consign/domain/text/facts';
import { monthDays } from '@consign/domain/time/shop-time';

import { pages } from '../../../db/pages';
import type { SaleLineRow } from '../../sales/tables';
import { readVatSummary } from '../vat-summary';

import { type Column, pieceColumns, type Scope, sheet } from './sheet';

const lineFields = [
  'day',
  'journalSeq',
  'position',
  'at',
  'number',
  'kind',
  'sku',
  'title',
  'consignorId',
  'popUpId',
  'scheme',
  'vatRate',
  'price',
  'discount',
  'cost',
  'commission',
  'consignorShare',
  'vat',
] as const;

/** A month at a time: looking through a year for its few refunds would hold up a till. */
async function* lines(
  { db, shop, period }: Scope,
  kinds: SaleLineRow['kind'][],
) {
  for (const { from, to } of periodMonths(period).map(monthDays)) {
    yield* pages(
      db
        .selectFrom('saleLines')
        .select(lineFields)
        .where('shopId', '=', shop.id)
        .where('day', '<=', to)
        .where('kind', 'in', kinds),
      ['day', 'journalSeq', 'position'],
      from,
    );
  }
}

const lineColumns: Column<Pick<SaleLineRow, (typeof lineFields)[number]>>[] = [
  ['Date', 'Date', (row, { clock }) => clock(row.at)],
  ['Receipt', 'Ticket', row => row.number],
  ['Type', 'Type', (row, { say }) => say(row.kind)],
  ...pieceColumns,
  [
    'Consignor',
    'Déposant',
    (row, { consignorName }) => consignorName(row.consignorId),
  ],
  ['VAT scheme', 'Régime de TVA', (row, { say }) => say(row.scheme)],
  ['VAT rate', 'Taux de TVA', row => row.vatRate],
  ['Price', 'Prix TTC', row => amountCell(row.price)],
  ['Discount', 'Remise', row => amountCell(row.discount)],
  ['Cost', 'Coût d’achat', row => amountCell(row.cost)],
  ['Commission', 'Commission', row => amountCell(row.commission)],
  [
    'Consignor’s share',
    'Part du déposant',
    row => amountCell(row.consignorShare),
  ],
  ['VAT', 'TVA', row => amountCell(row.vat)],
  [
    'Remark',
    'Remarque',
    (row, { say }) =>
      facts(
        row.scheme === 'margin' && row.cost === null && say('no_cost'),
        row.popUpId && say('borrowed'),
      ),
  ],
];

export const salesSheet = sheet(
  { en: 'sales', fr: 'ventes' },
  (scope: Scope) => lines(scope, ['sale', 'void']),
  lineColumns,
);

export const refundsSheet = sheet(
  { en: 'refunds', fr: 'remboursements' },
  (scope: Scope) => lines(scope, ['refund']),
  lineColumns,
);

export const paymentsSheet = sheet(
  { en: 'payments', fr: 'paiements' },
  ({ db, shop, from, to }) =>
    pages(
      db
        .selectFrom('payments as p')
        .select([
          'id',
          'day',
          'createdAt',
          'paidAt',
          'kind',
          'method',
          'amount',
          'providerRef',
          'number',
        ])
        .select(outer =>
          outer
            .selectFrom('sales')
            .select('sales.number')
            .where('sales.shopId', '=', shop.id)
            .whereRef('sales.id', '=', 'p.saleId')
            .as('saleNumber'),
        )
        .where('shopId', '=', shop.id)
        .where('day', '<=', to)
        .where('status', '=', 'paid')
        .where('voided', '=', 0),
      ['day', 'createdAt', 'id'],
      from,
    ),
  [
    ['Date', 'Date', (row, { clock }) => clock(row.paidAt ?? row.createdAt)],
    ['Receipt', 'Ticket', row => row.number ?? row.saleNumber],
    ['Type', 'Type', (row, { say }) => say(row.kind)],
    ['Method', 'Moyen de paiement', (row, { say }) => say(row.method)],
    [
      'Amount',
      'Montant',
      row => amountCell(row.kind === 'payment' ? row.amount : -row.amount),
    ],
    ['Reference', 'Référence', row => row.providerRef],
  ],
);

export const vatSheet = sheet(
  { en: 'vat-summary', fr: 'synthese-tva' },
  async ({ db, shop, period }) =>
    (await readVatSummary(db, shop.id, period)).rows,
  [
    ['VAT scheme', 'Régime de TVA', (row, { say }) => say(row.scheme)],
    ['VAT rate', 'Taux de TVA', row => row.vatRate],
    ['Sales', 'Ventes TTC', row => amountCell(row.gross)],
    ['Refunds', 'Remboursements', row => amountCell(-row.refunds)],
    ['Net sales', 'Ventes nettes TTC', row => amountCell(row.net)],
    ['Cost', 'Coût d’achat', row => amountCell(row.cost)],
    ['Commission', 'Commission', row => amountCell(row.commission)],
    ['VAT', 'TVA', row => amountCell(row.vat)],
    ['Pieces with no cost', 'Articles sans coût', row => row.withoutCost],
  ],
);

export const journalSheet = sheet(
  { en: 'journal', fr: 'journal' },
  async function* ({ db, shop, from, to }) {
    // It has no index by day, so other periods are passed over a page at a time.
    const all = db
      .selectFrom('journal')
      .select([
        'seq',
        'day',
        'at',
        'kind',
        'number',
        'amount',
        'vat',
        'grandTotal',
        'hash',
      ])
      .where('shopId', '=', shop.id);
    for await (const rows of pages(all, ['seq']))
      yield rows.filter(row => row.day >= from && row.day <= to);
  },
  [
    ['Entry', 'Écriture', row => row.seq],
    ['Date', 'Date', (row, { clock }) => clock(row.at)],
    ['Type', 'Type', (row, { say }) => say(row.kind)],
    ['Receipt', 'Ticket', row => row.number],
    ['Amount', 'Montant', row => amountCell(row.amount)],
    ['VAT', 'TVA', row => amountCell(row.vat)],
    ['Grand total', 'Grand total', row => amountCell(row.grandTotal)],
    ['Hash', 'Empreinte', row => row.hash],
  ],
);

export const closesSheet = sheet(
  { en: 'closes', fr: 'clotures' },
  ({ db, shop, from, to }) =>
    db
      .selectFrom('drawers')
      .select([
        'seq',
        'closedAt',
        'openingFloat',
        'expectedCash',
        'countedCash',
        'floatLeft',
      ])
      .where('shopId', '=', shop.id)
      .where('day', '>=', from)
      .where('day', '<=', to)
      .orderBy('seq')
      .$narrowType<{
        closedAt: string;
        expectedCash: number;
        countedCash: number;
      }>()
      .execute(),
  [
    ['Close', 'Clôture', row => row.seq],
    ['Date', 'Date', (row, { clock }) => clock(row.closedAt)],
    ['Opening float', 'Fond de caisse', row => amountCell(row.openingFloat)],
    ['Expected cash', 'Espèces attendues', row => amountCell(row.expectedCash)],
    ['Counted cash', 'Espèces comptées', row => amountCell(row.countedCash)],
    [
      'Difference',
      'Écart',
      row => amountCell(row.countedCash - row.expectedCash),
    ],
    ['Float left', 'Fond laissé', row => amountCell(row.floatLeft)],
  ],
);
