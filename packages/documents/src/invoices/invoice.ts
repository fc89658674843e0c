import {
  type InvoiceContent,
  invoiceReference,
} from '@consign/domain/invoices/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { voucherName } from '@consign/domain/sales/title';

import { type CoverNote, coverNote } from '../consignors/cover-note';
import { documentDay, identityLines, type Letterhead } from '../letterhead';
import { showsVat, starOf, vatByRate, vatMentions } from '../receipts/vat';
import type { Sheet, SheetBlock } from '../sheet/sheet';

const paragraph = (text: string): SheetBlock => ({ kind: 'paragraph', text });

function table(invoice: InvoiceContent, shop: Letterhead): SheetBlock {
  const i18n = translatorFor(shop.language);
  const { lines, vouchers, credits } = invoice;
  const money = (cents: number) =>
    i18n.money(credits === null ? cents : -cents);
  return {
    kind: 'table',
    columns: [
      { heading: i18n.t('Piece'), weight: 7 },
      { heading: i18n.t('Qty'), weight: 1, align: 'right' },
      { heading: i18n.t('Discount given'), weight: 2.2, align: 'right' },
      { heading: i18n.t('Before VAT'), weight: 2.2, align: 'right' },
      { heading: i18n.t('VAT'), weight: 1.5, align: 'right' },
      { heading: i18n.t('Amount'), weight: 2.4, align: 'right' },
    ],
    rows: [
      ...lines.map(piece => [
        `${piece.title} (${piece.sku})${starOf(piece, lines)}`,
        '1',
        piece.discount ? money(piece.discount) : '',
        showsVat(piece) ? money(piece.price - piece.vat) : '',
        showsVat(piece) ? i18n.percent(piece.vatRate) : '',
        money(piece.price),
      ]),
      ...vouchers.map(({ amount, holdId }) => [
        voucherName(i18n, { holdId }),
        ...['1', '', '', ''],
        money(amount),
      ]),
    ],
    total: [
      i18n.t({ id: 'Total (receipt)', message: 'Total' }),
      ...['', '', '', ''],
      money(invoice.total),
    ],
  };
}

function terms(invoice: InvoiceContent, shop: Letterhead): string[] {
  const i18n = translatorFor(shop.language);
  const { credits, customer, receipt } = invoice;
  const day = documentDay(receipt.paidAt, shop);
  const number = formatReceiptNumber(receipt.number);
  if (credits !== null) {
    const reference = invoiceReference(credits);
    return [
      i18n.t('It corrects invoice {reference}: see receipt {number}, {day}.', {
        reference,
        number,
        day,
      }),
    ];
  }
  const paid = i18n.t('Sold and paid in full on {day}: receipt {number}.', {
    day,
    number,
  });
  // The Code de commerce asks for these between businesses, even once paid.
  return customer.registrationNumber || customer.vatNumber
    ? [
        paid,
        i18n.t(
          'No discount for early payment. Late payment bears three times the legal interest rate, and a fixed charge of €40.',
        ),
      ]
    : [paid];
}

export function invoiceSheet(invoice: InvoiceContent, shop: Letterhead): Sheet {
  const i18n = translatorFor(shop.language);
  const { customer, lines, credits } = invoice;
  const reference = invoiceReference(invoice.number);
  const party = identityLines({ ...shop, ...customer, phone: '', email: '' });
  const vat = vatByRate(i18n, lines, credits === null ? 1 : -1).map(
    ({ label, amount }) => `${label} = ${amount}`,
  );
  return {
    shop,
    title:
      credits === null
        ? i18n.t('Invoice {reference}', { reference })
        : i18n.t('Credit invoice {reference}', { reference }),
    subtitle: documentDay(invoice.createdAt, shop),
    blocks: [
      { kind: 'heading', text: i18n.t('Customer') },
      paragraph([customer.name, ...party].join('\n')),
      table(invoice, shop),
      paragraph([...vat, ...vatMentions(i18n, lines)].join('\n')),
      paragraph(terms(invoice, shop).join('\n')),
    ],
  };
}

export function invoiceNote(
  invoice: InvoiceContent,
  shop: Letterhead,
): CoverNote {
  const i18n = translatorFor(shop.language);
  return coverNote(
    invoiceSheet(invoice, shop),
    invoice.customer.name,
    invoice.credits === null
      ? i18n.t('Your invoice is attached.')
      : i18n.t('Your credit invoice is attached.'),
  );
}
