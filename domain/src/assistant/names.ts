import type { Translator } from '../language/translator';
import { payoutMethodName } from '../payouts/schemas';
import { methodName as tenderName } from '../sales/methods';

import type { Filters, Grouping, Measure, Method } from './query';

export const measureName = (i18n: Translator, measure: Measure): string =>
  ({
    revenue: i18n.t('Sales'),
    moneyTaken: i18n.t('Money taken'),
    grossRevenue: i18n.t('Sales before refunds'),
    revenueWithoutVat: i18n.t('Sales without VAT'),
    saleCount: i18n.t('Number of sales'),
    piecesSold: i18n.t('Pieces sold'),
    averageSale: i18n.t('Average sale'),
    averagePiece: i18n.t('Average price of a piece sold'),
    piecesPerSale: i18n.t('Pieces per sale'),
    refundTotal: i18n.t('Refunds'),
    refundCount: i18n.t('Number of refunds'),
    piecesRefunded: i18n.t('Pieces refunded'),
    vat: i18n.t('VAT on sales'),
    margin: i18n.t('Margin'),
    marginRate: i18n.t('Margin as a share of sales'),
    commission: i18n.t('Commission'),
    consignorShare: i18n.t('Consignors’ share of sales'),
    costOfSales: i18n.t('Cost of the own pieces sold'),
    discounts: i18n.t('Discounts'),
    stockCount: i18n.t('Pieces in stock'),
    piecesHeld: i18n.t('Pieces on hold'),
    stockValue: i18n.t('Stock value at sale prices'),
    stockCost: i18n.t('Stock value at cost'),
    stockAveragePrice: i18n.t('Average price in stock'),
    stockAge: i18n.t('Average time in stock'),
    piecesEntered: i18n.t('Pieces entered'),
    piecesBought: i18n.t('Pieces bought'),
    purchases: i18n.t('Purchases'),
    averagePurchase: i18n.t('Average purchase price'),
    owed: i18n.t('Owed to consignors'),
    toPay: i18n.t('To pay now'),
    dueLater: i18n.t('Due later'),
    payoutTotal: i18n.t('Payouts'),
    payoutCount: i18n.t('Number of payouts'),
    consignorCount: i18n.t('Consignors'),
    lotCount: i18n.t('Purchase lots'),
    lotTotal: i18n.t('Cost of purchase lots'),
    drawerCash: i18n.t('Cash expected in the register'),
    pendingSales: i18n.t('Sales waiting for payment'),
    piecesReserved: i18n.t('Reserved pieces'),
    labelsToReprint: i18n.t('Labels to reprint'),
    ordersToReceive: i18n.t('Items to receive'),
    parcelsReady: i18n.t('Parcels ready to collect'),
  })[measure];

/** What a figure counts, where its name leaves room for doubt. */
export function measureNote(
  i18n: Translator,
  measure: Measure,
): string | undefined {
  const notes: Partial<Record<Measure, string>> = {
    revenue: i18n.t('VAT included, less refunds.'),
    moneyTaken: i18n.t(
      'Money taken less money given back, as at Close register. Gift cards and deposits count when they are paid for.',
    ),
    saleCount: i18n.t('Paid sales, including any refunded later.'),
    piecesSold: i18n.t('Less those of them that were refunded in the period.'),
    averageSale: i18n.t('Before refunds.'),
    vat: i18n.t('Less the VAT on refunds.'),
    margin: i18n.t(
      'Sales less what the pieces cost and the consignors’ share, before VAT is taken off.',
    ),
    marginRate: i18n.t('Before VAT is taken off.'),
    commission: i18n.t('The shop’s share of consigned sales, VAT included.'),
    stockValue: i18n.t('Own and consigned pieces, at today’s prices.'),
    stockCost: i18n.t('What the shop paid for its own pieces.'),
    purchases: i18n.t(
      'What the shop paid for its own pieces, by the day they were entered.',
    ),
    owed: i18n.t('Due later plus to pay.'),
    piecesReserved: i18n.t('On hold, being paid for, or lent to a pop-up.'),
  };
  return notes[measure];
}

/** What follows "by", as in "Sales by brand". */
export const partName = (
  i18n: Translator,
  part: Grouping | keyof Filters,
): string =>
  ({
    day: i18n.t('day'),
    week: i18n.t('week'),
    month: i18n.t('month'),
    year: i18n.t('year'),
    weekday: i18n.t('day of the week'),
    hour: i18n.t('hour'),
    brand: i18n.t('brand'),
    consignor: i18n.t('consignor'),
    staff: i18n.t('staff member'),
    customer: i18n.t('customer'),
    supplier: i18n.t('supplier'),
    method: i18n.t('payment method'),
    size: i18n.t('size'),
    condition: i18n.t('condition'),
    ownership: i18n.t('ownership'),
    title: i18n.t('kind of piece'),
    sku: i18n.t('piece'),
    price: i18n.t('price'),
    age: i18n.t('time in stock'),
    marketplace: i18n.t('marketplace'),
  })[part];

export function methodName(i18n: Translator, method: Method): string {
  if (method === 'card') return i18n.t('Card');
  return method === 'sepa_file'
    ? payoutMethodName(i18n, method)
    : tenderName(i18n, method);
}

export const quoted = (i18n: Translator, word: string): string =>
  i18n.t('“{word}”', { word });

export const anyOf = (
  i18n: Translator,
  [first = '', ...others]: string[],
): string =>
  others.reduce(
    (one, other) => i18n.t('{one} or {other}', { one, other }),
    first,
  );
