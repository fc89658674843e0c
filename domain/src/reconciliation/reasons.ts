import { defineReasons } from '../language/reason';

export const reconciliationReasons = defineReasons('reconciliation', {
  noDate: i18n => i18n.t('It has no date.'),
  noAmount: i18n => i18n.t('It has no amount.'),
  notEuros: (i18n, p: { cell: string }) =>
    i18n.t('It is in “{cell}”, not in euros.', p),
  noPayments: (i18n, { period }: { period: string }) =>
    i18n.t('This file has no card payment in {month}.', {
      month: i18n.month(period),
    }),
  tooManyRows: i18n =>
    i18n.t(
      'A statement can have 50,000 rows at most. Export one month at a time.',
    ),
  tooManyWords: (i18n, p: { heading: string }) =>
    i18n.t(
      'The column “{heading}” holds too many different words to be a status, a type or a method. Choose another column for it, or none.',
      p,
    ),
  tooManyStatements: (i18n, p: { most: number }) =>
    i18n.t('A month can have {most} statements at most. Remove one first.', p),
  wordNotClassed: i18n =>
    i18n.t('Under “Other statuses”, say first what each one means.'),
  statementNotFound: i18n => i18n.t('This statement was not found.'),
});
