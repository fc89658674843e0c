import type { Translator } from '@consign/domain/language/translator';

/** Shared by the printed report and the screens, so that the two read alike. */
export const drawerWords = (i18n: Translator) => ({
  dayReport: i18n.t('Day report'),
  runningReport: i18n.t('Running report'),
  opened: i18n.t('Opened'),
  closed: i18n.t('Closed'),
  printed: i18n.t('Printed'),
  closedBy: i18n.t('Closed by'),
  salesCount: i18n.t('Number of sales'),
  sales: i18n.t('Sales'),
  refunds: i18n.t('Refunds'),
  net: i18n.t('Sales, less refunds'),
  vat: i18n.t('VAT'),
  byMethod: i18n.t('By method, less money given back'),
  vouchers: {
    giftCards: i18n.t('Gift cards sold'),
    deposits: i18n.t('Deposits taken'),
  },
  cash: {
    float: i18n.t('Opening float'),
    taken: i18n.t('Cash taken'),
    givenBack: i18n.t('Cash given back'),
    payout: i18n.t('Paid to consignors'),
    in: i18n.t('Cash in'),
    out: i18n.t('Cash out'),
  },
  expected: i18n.t('Expected cash'),
  counted: i18n.t('Counted cash'),
  difference: i18n.t('Difference'),
  floatLeft: i18n.t('Left as float'),
  unsettled: i18n.t('Unsettled sales'),
  grandTotal: i18n.t('Grand total'),
});
