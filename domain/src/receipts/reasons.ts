import { defineReasons } from '../language/reason';

export const receiptsReasons = defineReasons('receipts', {
  refundNotFound: i18n => i18n.t('This refund was not found.'),
  noGiftCard: i18n => i18n.t('This gift card has nothing left on it.'),
  notPaidYet: i18n => i18n.t('There is no receipt until the money has moved.'),
});
