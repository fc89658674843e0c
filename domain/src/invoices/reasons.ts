import { defineReasons } from '../language/reason';

import { invoiceReference } from './schemas';

export const invoicesReasons = defineReasons('invoices', {
  notFound: i18n => i18n.t('This invoice was not found.'),
  notPaid: i18n => i18n.t('Only a paid sale can have an invoice.'),
  alreadyMade: (i18n, p: { number: number }) =>
    i18n.t('This sale already has invoice {reference}.', {
      reference: invoiceReference(p.number),
    }),
  shopIncomplete: i18n =>
    i18n.t(
      'An invoice must carry the shop’s address and SIRET. The owner adds them in Settings.',
    ),
});
