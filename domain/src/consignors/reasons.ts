import { defineReasons } from '../language/reason';

export const consignorsReasons = defineReasons('consignors', {
  notFound: i18n => i18n.t('This consignor was not found.'),
  numberTaken: (i18n, p: { number: string }) =>
    i18n.t('Another consignor has the number {number}.', p),
  noEmail: i18n =>
    i18n.t('Add an e-mail address to this consignor’s record first.'),
  notSigned: i18n => i18n.t('This consignor has not signed a contract yet.'),
  shopUnnamed: i18n =>
    i18n.t(
      'A contract must name the shop. The owner can give its name in Settings, under Shop.',
    ),
  termsChanged: i18n =>
    i18n.t(
      'The contract changed while it was on screen. Read it again, then sign.',
    ),
  ibanIsOwners: i18n => i18n.t('Only the shop’s owner can set an IBAN.'),
  commissionIsOwners: i18n =>
    i18n.t('Only the shop’s owner can change a commission.'),
  emailIsOwners: i18n =>
    i18n.t(
      'Only the shop’s owner can change the e-mail address of a consignor who is owed money.',
    ),
  commissionTooLow: (i18n, p: { usual: number }) =>
    i18n.t('Only the shop’s owner can agree a commission below {usual}.', {
      usual: i18n.percent(p.usual),
    }),
  noSlip: i18n => i18n.t('This slip was not found.'),
  notTheirPiece: i18n =>
    i18n.t(
      'One of these pieces is not this consignor’s, or has not reached the server yet.',
    ),
  notInTheShop: (i18n, p: { title: string }) =>
    i18n.t('“{title}” has left the stock. Untick it and try again.', p),
  notAReturn: i18n => i18n.t('Only a return slip can be undone.'),
  alreadyOpened: i18n =>
    i18n.t(
      'This consignor already has an opening balance. Make an adjustment instead.',
    ),
});
