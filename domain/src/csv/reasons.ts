import { defineReasons, explain, type Reason } from '../language/reason';

type Cell = { cell: string };
type Limit = { most: number };

export const csvReasons = defineReasons('csv', {
  notText: i18n =>
    i18n.t(
      'This file is not text in the chosen encoding (UTF-8 unless you chose another). Choose its encoding, or save it as a workbook or as “CSV UTF-8”.',
    ),
  empty: i18n => i18n.t('This file is empty.'),
  noSuchSheet: i18n => i18n.t('This file has no such sheet.'),
  notAWorkbook: i18n =>
    i18n.t(
      'This file is not an .xlsx or .ods workbook, or is damaged. Save it again from your spreadsheet.',
    ),
  oldOrLockedWorkbook: i18n =>
    i18n.t(
      'This workbook has a password, or is an old .xls file. Save it as .xlsx with no password.',
    ),
  workbookTooLarge: (i18n, { most }: Limit) =>
    i18n.t(
      'A workbook can hold {megabytes} MB once unpacked, in at most 30 sheets. Save its sheet as CSV, which holds far more.',
      { megabytes: most / 1_000_000 },
    ),
  busy: i18n =>
    i18n.t('The server is reading other files. Try again in a minute.'),
  tooManyColumns: (i18n, p: Limit) =>
    i18n.t('A file can have at most {most} columns.', p),
  tooManyRows: (i18n, { most }: Limit) =>
    i18n.t('A file can have at most {most} rows. Split it in two.', {
      most: i18n.number(most),
    }),
  rowTooLong: (i18n, { row, most }: Limit & { row: number }) =>
    i18n.t('Row {row} is longer than {most} characters.', {
      row,
      most: i18n.number(most),
    }),
  openQuote: (i18n, p: { row: number }) =>
    i18n.t(
      'Row {row} has a quotation mark that is not closed. Fix it, or save the file again from a spreadsheet.',
      p,
    ),
  badColumnChoice: (i18n, p: { choice: string }) =>
    i18n.t('The column choice “{choice}” does not fit this file.', p),
  missingColumns: (i18n, p: { first: Reason; second?: Reason }) =>
    p.second
      ? i18n.t(
          'No column was found for “{first}” or “{second}”. Choose it, or name it so in a heading row.',
          { first: explain(i18n, p.first), second: explain(i18n, p.second) },
        )
      : i18n.t(
          'No column was found for “{column}”. Choose it, or name it so in a heading row.',
          { column: explain(i18n, p.first) },
        ),
  extraCells: i18n =>
    i18n.t(
      'It has more cells than there are headings. Put quotation marks around any value that holds the separator.',
    ),
  total: i18n => i18n.t('It is a total.'),
  tooLong: (i18n, { column, most }: Limit & { column: Reason }) =>
    i18n.t('{column}: Use at most {most} characters.', {
      column: explain(i18n, column),
      most,
    }),
  notAnAmount: (i18n, p: Cell) =>
    i18n.t('“{cell}” is not an amount in euros.', p),
  ambiguous: (i18n, p: Cell) =>
    i18n.t(
      '“{cell}” could be thousands or decimals. Choose the decimal mark, or write it with two decimals.',
      p,
    ),
  tooLarge: (i18n, p: Cell) => i18n.t('“{cell}” is above €1,000,000.', p),
  notARate: (i18n, p: Cell) =>
    i18n.t('“{cell}” is not a clear percentage. Write it as 40%.', p),
  notADate: (i18n, p: Cell) =>
    i18n.t('“{cell}” is not a date such as 31/01/2027.', p),
  notATime: (i18n, p: Cell) => i18n.t('“{cell}” has no time such as 14:05.', p),
  dateAsNumber: (i18n, p: Cell) =>
    i18n.t(
      '“{cell}” is a spreadsheet’s number for a date. Format the column as dates, and save it again.',
      p,
    ),
  unclearDate: (i18n, p: Cell) =>
    i18n.t(
      '“{cell}” could have its day or its month first. Choose the order of dates.',
      p,
    ),
  shortenedCode: (i18n, p: Cell) =>
    i18n.t(
      'The spreadsheet shortened its code to “{cell}”. Format that column as text, with the whole codes, and save again.',
      p,
    ),
  atRow: (i18n, { row, why }: { row: number; why: Reason }) =>
    i18n.t('Row {row}: {why}', { row, why: explain(i18n, why) }),
});

/** What a file's columns are called, on screen and inside a reason. */
export const columnNames = defineReasons('column', {
  title: i18n => i18n.t('Title'),
  variation: i18n => i18n.t('Variation'),
  salePrice: i18n => i18n.t('Sale price'),
  regularPrice: i18n => i18n.t('Regular price (if no sale price)'),
  brand: i18n => i18n.t('Brand'),
  size: i18n => i18n.t('Size'),
  condition: i18n => i18n.t('Condition'),
  purchasePrice: i18n => i18n.t('Purchase price'),
  quantity: i18n => i18n.t('Quantity'),
  code: i18n => i18n.t('Barcode'),
  codeReference: i18n => i18n.t('Reference (if no barcode)'),
  consignor: i18n => i18n.t('Consignor'),
  consignorFirstName: i18n => i18n.t('Consignor’s first name'),
  consignorNumber: i18n => i18n.t('Consignor’s number'),
  depositedOn: i18n => i18n.t('Date of deposit'),
  commission: i18n => i18n.t('Shop’s commission (%)'),
  share: i18n => i18n.t('Consignor’s share (%)'),
  seller: i18n => i18n.t('Seller'),
  status: i18n => i18n.t('Status'),
  available: i18n => i18n.t('For sale (yes or no)'),
  sold: i18n => i18n.t('Sold (yes, or a date)'),
  givenBack: i18n => i18n.t('Given back (yes, or a date)'),
  paidOut: i18n => i18n.t('Paid out (yes, or a date)'),
  archived: i18n => i18n.t('Archived (yes, or a date)'),
  name: i18n => i18n.t('Name'),
  firstName: i18n => i18n.t('First name'),
  email: i18n => i18n.t('E-mail'),
  phone: i18n => i18n.t('Phone'),
  address: i18n => i18n.t('Address'),
  postcode: i18n => i18n.t('Postcode'),
  town: i18n => i18n.t('Town'),
  iban: i18n => i18n.t('IBAN'),
  documentType: i18n => i18n.t('Identity document'),
  documentNumber: i18n => i18n.t('Document number'),
  balance: i18n => i18n.t('Opening balance'),
  date: i18n => i18n.t('Date'),
  time: i18n => i18n.t('Time'),
  timeZone: i18n => i18n.t('Time zone'),
  amount: i18n => i18n.t('Amount before fees'),
  reference: i18n => i18n.t('Reference'),
  type: i18n => i18n.t('Payment or refund'),
  method: i18n => i18n.t('Card or cash'),
  fee: i18n => i18n.t('Fee'),
  refunded: i18n => i18n.t('Amount refunded since'),
  refundedOn: i18n => i18n.t('Date of the refund'),
  currency: i18n => i18n.t('Currency'),
});

export const pdfReasons = defineReasons('pdf', {
  tooLong: (i18n, p: Limit) =>
    i18n.t('An invoice can have at most {most} pages.', p),
  tooHeavy: i18n =>
    i18n.t(
      'This PDF is too heavy to read. Print it to a new PDF and add that.',
    ),
  locked: i18n => i18n.t('This PDF needs a password. Save a copy without one.'),
  damaged: i18n => i18n.t('This file is not a PDF, or is damaged.'),
});
