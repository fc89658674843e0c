import { defineReasons } from '../language/reason';

type Whose = { whose: 'shop' | 'consignor' };

export const payoutsReasons = defineReasons('payouts', {
  notFound: i18n => i18n.t('This payout was not found.'),
  noSepaFile: i18n => i18n.t('This payout’s SEPA file was not found.'),
  entryNotDue: i18n =>
    i18n.t(
      'One of these entries is already paid, or is not due yet. Nothing was paid.',
    ),
  nothingDue: i18n => i18n.t('There is nothing to pay.'),
  carriedForward: (i18n, p: { amount: number }) =>
    i18n.t(
      'Refunds outweigh these sales by {amount}, which is carried forward.',
      { amount: i18n.money(p.amount) },
    ),
  amountChanged: (i18n, p: { amount: number }) =>
    i18n.t(
      'The amount is now {amount}. Nothing was paid: check it and confirm again.',
      { amount: i18n.money(p.amount) },
    ),
  listChanged: i18n =>
    i18n.t(
      'What is due has changed. Nothing was paid: check the list and confirm again.',
    ),
  reopened: i18n => i18n.t('This payout was reopened. Make a new one.'),
  paidInCash: i18n => i18n.t('Only a transfer can be reopened.'),
  overCashLimit: (i18n, p: { limit: number }) =>
    i18n.t(
      'The law bars paying a consignor more than {limit} in cash. Pay by transfer.',
      { limit: i18n.money(p.limit) },
    ),
  noIban: (i18n, { whose }: Whose) =>
    whose === 'shop'
      ? i18n.t('A SEPA file needs the shop’s IBAN. Add it in Settings.')
      : i18n.t(
          'A SEPA file needs the consignor’s IBAN. Add it on their record.',
        ),
  outsideSepa: (i18n, { whose }: Whose) =>
    whose === 'shop'
      ? i18n.t(
          'A SEPA file cannot be made: the shop’s IBAN is outside the SEPA area.',
        )
      : i18n.t(
          'A SEPA file cannot be made: the consignor’s IBAN is outside the SEPA area.',
        ),
  outsideEea: (i18n, { whose }: Whose) =>
    whose === 'shop'
      ? i18n.t(
          'The shop’s account is outside the EEA, so a bank would want an address and a BIC in the file. Make the transfer at your bank, and record it with the method “Transfer”.',
        )
      : i18n.t(
          'The consignor’s account is outside the EEA, so a bank would want an address and a BIC in the file. Make the transfer at your bank, and record it with the method “Transfer”.',
        ),
  notLatin: (i18n, { whose }: Whose) =>
    whose === 'shop'
      ? i18n.t(
          'A SEPA file needs the shop’s name in Latin letters. Change it in Settings.',
        )
      : i18n.t(
          'A SEPA file needs the consignor’s name in Latin letters. Change it on their record.',
        ),
});
