import { extractText } from 'unpdf';

import { withBalances } from '@consign/domain/sales/balances';
import { creditNoteCode } from '@consign/domain/sales/codes';
import type { SaleRecord } from '@consign/domain/sales/schemas';

import type { Letterhead } from '../src/letterhead';

export const shop: Letterhead = {
  name: 'Friperie de l’Étoile',
  address: '12 rue des Lilas\n75011 Paris',
  phone: '01 99 00 12 34',
  email: 'bonjour@example.com',
  registrationNumber: '000 000 000 00000',
  vatNumber: '',
  language: 'en',
  timeZone: 'Europe/Paris',
  practice: false,
};
export const frenchShop: Letterhead = { ...shop, language: 'fr' };

export const creditCode = creditNoteCode(4_815_162_342_108);
/** 00:30 on 1 February, in Paris. */
const paidAt = '2027-01-31T23:30:00.000Z';

const piece = (itemId, title, listPrice, discount, scheme, vat) => ({
  itemId,
  title,
  listPrice,
  discount,
  scheme,
  vat,
  sku: `10010000001${itemId}`,
  brand: 'Sézane',
  size: '38',
  price: listPrice - discount,
  vatRate: 20,
});
const paid = fields => ({
  status: 'paid',
  paidAt,
  tendered: null,
  applied: fields.amount,
  ...fields,
});

/** Three pieces, one on each VAT scheme, paid by card and cash. */
export const sampleSale = (changes = {}) =>
  withBalances({
    id: 'sale',
    status: 'paid',
    number: 412,
    paidAt,
    voidedAt: null,

    customer: null,
    userName: 'Camille Roux',
    till: 1001,
    total: 8999,
    lines: [
      piece(
        '1',
        'Robe d’été à fleurs, très légère, avec sa ceinture',
        5000,
        500,
        'commission',
        300,
      ),
      piece('2', '=1+1 <b>x</b>', 3500, 350, 'margin', 325),
      piece('3', 'Écharpe Łódź', 1499, 150, 'standard', 225),
    ],
    payments: [
      paid({
        method: 'terminal',
        amount: 1000,
        status: 'declined',
        applied: 0,
      }),
      paid({ method: 'terminal', amount: 5000, card: { lastFour: '4242' } }),
      paid({ method: 'cash', amount: 3999, tendered: 5000 }),
    ],
    refunds: [],
    returns: [],
    vouchers: [],
    holdId: null,
    ...changes,
  } as unknown as SaleRecord);

export const refundedSale = () =>
  sampleSale({
    refunds: [
      paid({
        kind: 'refund',
        id: 'cash',
        number: 413,
        method: 'cash',
        itemIds: ['3'],
        value: 1349,
        amount: 1349,
      }),
      paid({
        kind: 'refund',
        id: 'note',
        number: 414,
        method: 'credit_note',
        code: creditCode,
        itemIds: ['1'],
        value: 4500,
        amount: 4500,
      }),
    ],
  });

/** Each page's text, as a PDF reader finds it. */
export async function readPages(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export const readPdf = async (pdf: Uint8Array) =>
  (await readPages(pdf)).join(' ');
