import { defineReasons } from '../language/reason';

export const popUpsReasons = defineReasons('pop-ups', {
  notFound: i18n => i18n.t('This pop-up was not found.'),
  noShop: i18n => i18n.t('This shop was not found.'),
  noPiece: i18n => i18n.t('This piece was not found.'),
  sameShop: i18n => i18n.t('Choose another of your shops.'),
  practice: i18n => i18n.t('A practice shop cannot open more shops.'),
  shopIdTaken: i18n => i18n.t('This id is in use.'),
  idTaken: i18n => i18n.t('Another pop-up has this id.'),
  over: i18n => i18n.t('The last day has passed already.'),
  notLendable: (i18n, p: { title: string }) =>
    i18n.t('“{title}” is not on sale here, or is not yours to lend.', p),
  promised: (i18n, p: { title: string; from: string; to: string }) =>
    i18n.t('“{title}” is promised to another pop-up, from {from} to {to}.', {
      title: p.title,
      from: i18n.day(p.from),
      to: i18n.day(p.to),
    }),
});
