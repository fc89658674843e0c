import { defineReasons } from '../language/reason';

type Cell = { cell: string };

export const stockImportReasons = defineReasons('stockImport', {
  noTitle: i18n => i18n.t('It has no title.'),
  noPrice: i18n => i18n.t('It has no sale price.'),
  negativePrice: i18n => i18n.t('A price cannot be below 0.'),
  hasLeft: (i18n, p: Cell) => i18n.t('Its status is “{cell}”.', p),
  markedAsLeft: (i18n, p: Cell & { heading: string }) =>
    i18n.t('It is no longer for sale: “{heading}” says “{cell}”.', p),
  unknownStatus: (i18n, p: Cell) =>
    i18n.t('The status “{cell}” is not known to mean in stock.', p),
  unknownCondition: (i18n, p: Cell) =>
    i18n.t('The condition “{cell}” is not known, so it is left empty.', p),
  notAQuantity: (i18n, p: Cell) =>
    i18n.t('The quantity “{cell}” is not a plain whole number.', p),
  noneLeft: (i18n, p: { quantity: number }) =>
    i18n.t('Its quantity is {quantity}.', p),
  quantityTooHigh: i18n => i18n.t('A row can make at most 1,000 pieces.'),
  tooManyPieces: i18n =>
    i18n.t('A file can make at most 100,000 pieces. Split it in two.'),
  sizeAsDate: (i18n, p: Cell) =>
    i18n.t(
      'The spreadsheet turned its size into the date “{cell}”. Format that column as text, type the size again, and save.',
      p,
    ),
  depositToCome: (i18n, p: Cell) =>
    i18n.t('Its date of deposit, “{cell}”, is still to come.', p),
  commissionTooLow: i18n =>
    i18n.t(
      'Only the owner can give a piece a commission below its consignor’s.',
    ),
  aboveHeadings: i18n =>
    i18n.t(
      'It has a price, but no heading row comes before it. Put the headings in the first row.',
    ),
  onlyAPicture: i18n => i18n.t('It holds only a further picture.'),
  noConsignorColumn: i18n =>
    i18n.t(
      'No column is taken for the consignor, so every piece will be the shop’s own.',
    ),
  namesNobody: i18n =>
    i18n.t('It names no consignor, so the piece will be the shop’s own.'),
  foundByName: i18n =>
    i18n.t(
      'The file’s numbers are not those of your consignors, so they are found by name.',
    ),
  foundByNumber: i18n =>
    i18n.t(
      'Consignors are found by their number. Check that they have the same numbers here as in the file.',
    ),
  otherNumber: (i18n, p: Cell & { name: string; number: string }) =>
    i18n.t(
      '{name} is no. {number} here, not no. {cell}. If they are one person, correct the number or take it out of the columns. If not, make the names differ.',
      p,
    ),
  unknownConsignor: (i18n, p: Cell) =>
    i18n.t('No consignor is named “{cell}”.', p),
  unknownNumber: (i18n, p: Cell) =>
    i18n.t(
      'No consignor has the number “{cell}”. Import the consignors first.',
      p,
    ),
  severalConsignors: (i18n, p: Cell) =>
    i18n.t(
      'Several consignors match “{cell}”. Write their number or e-mail instead.',
      p,
    ),
  skuTaken: (i18n, p: { sku: string }) =>
    i18n.t('The shop already has a piece with the SKU {sku}.', p),
  mayBeHere: (i18n, p: { sku: string; title: string; price: number }) =>
    i18n.t('It may be piece {sku}, “{title}”, which is in stock at {price}.', {
      sku: p.sku,
      title: p.title,
      price: i18n.money(p.price),
    }),
  mayHaveLeft: (i18n, p: { sku: string; title: string }) =>
    i18n.t('It may be piece {sku}, “{title}”, which has left the stock.', p),
});
