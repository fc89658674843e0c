import { defineReasons } from '../language/reason';

export const lotsReasons = defineReasons('lots', {
  notFound: i18n => i18n.t('This lot was not found.'),
  costsShort: (i18n, p: { cents: number }) =>
    i18n.t('{amount} of the total is left to share out.', {
      amount: i18n.money(p.cents),
    }),
  costsOver: (i18n, p: { cents: number }) =>
    i18n.t('The pieces cost {amount} more than the total.', {
      amount: i18n.money(p.cents),
    }),
  pieceInStock: (i18n, p: { title: string }) =>
    i18n.t('“{title}” is in stock already.', p),
});
