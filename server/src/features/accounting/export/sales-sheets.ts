import { periodMonths } from '@consign/domain/accounting/period';
import { amountCell } from '@consign/domain/csv/write';
import { invoiceReference } from '@consign/domain/invoices/schemas';
import { facts } from '@consign/domain/text/facts';
import { monthDays } from '@consign/domain/time/shop-time';

import { pages } from '../../../db/pages';
import { contentOf } from '../../invoices/invoices';
import type { SaleLineRow } from '../../sales/tables';
import { readVatSummary } from '../vat-summary';

import {
  type Column,
  dateColumn,
  pieceColumns,
  type Scope,
  type Sheet,
  sheet,
} from './sheet';
import { kindWords, schemeWords } from './words';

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

type Line = Pick<SaleLineRow, (typeof lineFields)[number]>;

function lineColumns(scope: Scope): Column<Line>[] {
  const { i18n, consignorName } = scope;
  const [kinds, schemes] = [kindWords(i18n), schemeWords(i18n)];
  const noCost = i18n.t({
    id: 'Cost not known: counted as 0 (in the accounts)',
    message: 'Cost not known: counted as 0',
  });
  const borrowed = i18n.t({
    id: 'Lent by another shop (in the accounts)',
    message: 'Lent by another shop',
  });
  return [
    dateColumn(scope, row => row.at),
    [i18n.t('Receipt'), row => row.number],
    [i18n.t('Type'), row => kinds[row.kind]],
    ...pieceColumns(scope),
    [i18n.t('Consignor'), row => consignorName(row.consignorId)],
    [i18n.t('VAT scheme'), row => schemes[row.scheme]],
    [i18n.t('VAT rate'), row => row.vatRate],
    [
      i18n.t({ id: 'Price (in the accounts)', message: 'Price' }),
      row => amountCell(row.price),
    ],
    [i18n.t('Discount'), row => amountCell(row.discount)],
    [
      i18n.t({ id: 'Cost (in the accounts)', message: 'Cost' }),
      row => amountCell(row.cost),
    ],
    [i18n.t('Commission'), row => amountCell(row.commission)],
    [
      i18n.t({
        id: 'Consignor’s share (in the accounts)',
        message: 'Consignor’s share',
      }),
      row => amountCell(row.consignorShare),
    ],
    [i18n.t('VAT'), row => amountCell(row.vat)],
    [
      i18n.t({ id: 'Remark (in the accounts)', message: 'Remark' }),
      row =>
        facts(
          row.scheme === 'margin' && row.cost === null && noCost,
          row.popUpId && borrowed,
        ),
    ],
  ];
}

export function salesSheet(scope: Scope): Sheet {
  const { i18n } = scope;
  return sheet(
    scope,
    i18n.t({ id: 'sales (file name)', message: 'sales' }),
    () => lines(scope, ['sale', 'void']),
    lineColumns(scope),
  );
}

export function refundsSheet(scope: Scope): Sheet {
  const { i18n } = scope;
  return sheet(
    scope,
    i18n.t({ id: 'refunds (file name)', message: 'refunds' }),
    () => lines(scope, ['refund']),
    lineColumns(scope),
  );
}

export function vatSheet(scope: Scope): Sheet {
  const { db, shop, period, i18n } = scope;
  const schemes = schemeWords(i18n);
  const read = async () => (await readVatSummary(db, shop.id, period)).rows;
  return sheet(
    scope,
    i18n.t({ id: 'vat-summary (file name)', message: 'vat-summary' }),
    read,
    [
      [i18n.t('VAT scheme'), row => schemes[row.scheme]],
      [i18n.t('VAT rate'), row => row.vatRate],
      [
        i18n.t({ id: 'Sales (in the accounts)', message: 'Sales' }),
        row => amountCell(row.gross),
      ],
      [i18n.t('Refunds'), row => amountCell(-row.refunds)],
      [
        i18n.t({ id: 'Net sales (in the accounts)', message: 'Net sales' }),
        row => amountCell(row.net),
      ],
      [
        i18n.t({ id: 'Cost (in the accounts)', message: 'Cost' }),
        row => amountCell(row.cost),
      ],
      [i18n.t('Commission'), row => amountCell(row.commission)],
      [i18n.t('VAT'), row => amountCell(row.vat)],
      [
        i18n.t({
          id: 'Pieces with no cost (in the accounts)',
          message: 'Pieces with no cost',
        }),
        row => row.withoutCost,
      ],
    ],
  );
}

export function journalSheet(scope: Scope): Sheet {
  const { db, shop, from, to, i18n } = scope;
  const kinds = kindWords(i18n);
  async function* read() {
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
  }
  return sheet(
    scope,
    i18n.t({ id: 'journal (file name)', message: 'journal' }),
    read,
    [
      [
        i18n.t({ id: 'Entry (in the accounts)', message: 'Entry' }),
        row => row.seq,
      ],
      dateColumn(scope, row => row.at),
      [i18n.t('Type'), row => kinds[row.kind]],
      [i18n.t('Receipt'), row => row.number],
      [i18n.t('Amount'), row => amountCell(row.amount)],
      [i18n.t('VAT'), row => amountCell(row.vat)],
      [
        i18n.t({ id: 'Grand total (in the accounts)', message: 'Grand total' }),
        row => amountCell(row.grandTotal),
      ],
      [i18n.t('Hash'), row => row.hash],
    ],
  );
}

/** An invoice restates a receipt, so its amount is no further sale. */
export function invoicesSheet(scope: Scope): Sheet {
  const { db, shop, from, to, i18n } = scope;
  const invoices = db
    .selectFrom('invoices')
    .select(['number', 'content'])
    .where('shopId', '=', shop.id)
    .where('day', '>=', from)
    .where('day', '<=', to);
  async function* read() {
    for await (const rows of pages(invoices, ['number']))
      yield rows.map(contentOf);
  }
  return sheet(
    scope,
    i18n.t({ id: 'invoices (file name)', message: 'invoices' }),
    read,
    [
      [
        i18n.t({ id: 'Invoice (in the accounts)', message: 'Invoice' }),
        row => invoiceReference(row.number),
      ],
      dateColumn(scope, row => row.createdAt),
      [
        i18n.t({ id: 'Customer (in the accounts)', message: 'Customer' }),
        row => row.customer.name,
      ],
      [i18n.t('Receipt'), row => row.receipt.number],
      [
        i18n.t('Amount'),
        row => amountCell(row.credits === null ? row.total : -row.total),
      ],
      [
        i18n.t({
          id: 'Credits invoice (in the accounts)',
          message: 'Credits invoice',
        }),
        row => (row.credits === null ? '' : invoiceReference(row.credits)),
      ],
    ],
  );
}
