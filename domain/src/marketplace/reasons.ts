import { defineReasons } from '../language/reason';

export const marketplaceReasons = defineReasons('marketplace', {
  privateSeller: i18n => i18n.t('A private seller gives no invoice.'),
  addedByHand: i18n =>
    i18n.t('Ask the seller yourself, then add the PDF here.'),
  noInvoice: i18n => i18n.t('Add the invoice first.'),
  offerChanged: i18n =>
    i18n.t('This offer has changed or was already answered.'),
  noMarketplace: i18n =>
    i18n.t(
      'There is no marketplace to link yet. Add orders by hand in To receive.',
    ),
  notLinked: i18n => i18n.t('Link the marketplace in Settings first.'),
  unreachable: i18n =>
    i18n.t('The marketplace is not answering. Try again in a moment.'),
  orderKept: i18n =>
    i18n.t(
      'Only an order added by hand, and not yet in stock, can be removed.',
    ),
  orderNotFound: i18n => i18n.t('This order was not found.'),
  threadNotFound: i18n => i18n.t('This conversation was not found.'),
});
