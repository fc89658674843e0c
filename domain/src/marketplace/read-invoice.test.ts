import { expect, it } from 'vitest';

import { readInvoice } from './read-invoice';

// Model-written.
it.each([
  [
    'a French invoice',
    'FACTURE N° FA-2027-0012\nN° TVA : FR12 345678901\nÉchéance : 04/02/2027\nDate : 05/01/2027\nManteau 1 1 028,75 €\nTotal HT 1 028,75 €\nTVA 20,00 % 205,75 €\nTotal TTC 1\u202f234,50 €',
    { number: 'FA-2027-0012', date: '2027-01-05', total: 123450, vat: 20575 },
  ],
  [
    'an English one',
    'Invoice\nInvoice number: 00417\nIssued January 5, 2027\nSubtotal €1,000.00\nVAT (20%) €200.00\nTotal €1,200.00',
    { number: '00417', date: '2027-01-05', total: 120000, vat: 20000 },
  ],
  [
    'amounts under their labels, at two rates',
    'Facture 2027/3\nLe 1er février 2027\nTVA 20 %\n10,00 €\nTVA 5,5 %\n1,10 €\nNet à payer\n81,10 €',
    { number: '2027/3', date: '2027-02-01', total: 8110, vat: 1110 },
  ],
  [
    'the margin scheme',
    'Numéro de facture : 88\n2027-01-05\nTotal : 45 €\nRégime particulier - Biens d’occasion',
    { number: '88', date: '2027-01-05', total: 4500, vat: 0 },
  ],
  [
    'a page that is no invoice',
    'Thank you for your order of 31/02/2027',
    { number: null, date: null, total: null, vat: null },
  ],
])('reads %s', (_, text, expected) => {
  expect(readInvoice(text)).toEqual(expected);
});
