import { defineReasons } from '../language/reason';

type Cell = { cell: string };

export const consignorImportReasons = defineReasons('consignorImport', {
  noName: i18n => i18n.t('It has no name.'),
  tooMany: (i18n, { most }: { most: number }) =>
    i18n.t('A file can add at most {most} consignors. Split it in two.', {
      most: i18n.number(most),
    }),
  notAnEmail: (i18n, p: Cell) =>
    i18n.t('“{cell}” is not an e-mail address, so it is left empty.', p),
  notAnIban: i18n => i18n.t('Its IBAN is not valid, so it is left empty.'),
  mayHoldEuros: (i18n, p: Cell) =>
    i18n.t(
      '“{cell}” is not read, since it may hold euros. If it holds percentages, choose it among the columns or add % to its heading.',
      p,
    ),
  readAsRates: (i18n, p: Cell) =>
    i18n.t(
      '“{cell}” is read as percentages, but it may hold euros. If so, take it out of the columns or add € to its heading.',
      p,
    ),
  numberTaken: (i18n, p: { number: string; name: string }) =>
    i18n.t(
      'The number {number} belongs to {name}. Change one of the two numbers.',
      p,
    ),
  listedTwice: (i18n, p: { row: number }) =>
    i18n.t(
      'Row {row} seems to be the same person. If they are two, give each a number.',
      p,
    ),
  namesake: (i18n, p: { name: string }) =>
    i18n.t(
      'Another consignor is named {name}. Check that they are two people.',
      p,
    ),
  mayBe: (i18n, p: { name: string; number: string }) =>
    i18n.t(
      'It may be {name}, no. {number}. If so, write that name and number in the row. If not, give it a name and a number of its own.',
      p,
    ),
  relative: (i18n, p: { name: string }) =>
    i18n.t(
      '{name} has the same e-mail or IBAN. Check that they are two people.',
      p,
    ),
  takenFor: (i18n, p: { name: string }) =>
    i18n.t('It is taken for {name}, who has the same e-mail or IBAN.', p),
  keepsNumber: (i18n, p: { name: string; number: string }) =>
    i18n.t('{name} keeps the number {number}.', p),
  keepsCommission: (i18n, p: { name: string; commissionPct: number }) =>
    i18n.t('{name} keeps a commission of {rate}.', {
      name: p.name,
      rate: i18n.percent(p.commissionPct),
    }),
  keepsBalance: (i18n, p: { name: string; amount: number }) =>
    i18n.t(
      '{name} already has an opening balance of {amount}. To change it, add an adjustment to their record.',
      { name: p.name, amount: i18n.money(p.amount) },
    ),
  keepsDetails: (i18n, p: { name: string }) =>
    i18n.t('{name} keeps the contact and bank details that they have here.', p),
  usualCommission: (i18n, p: { commissionPct: number }) =>
    i18n.t('New consignors with no commission in the file get {rate}.', {
      rate: i18n.percent(p.commissionPct),
    }),
});
