import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { formatMoney } from '../money/format';

import { amountReader } from './amounts';
import { readTable } from './table';
import { amountCell, csvText } from './write';

const fields = {
  name: { label: 'Name', headings: ['name'] },
  price: { label: 'Price', headings: ['price'] },
};
const read = (text, encoding = 'utf8', options = {}) =>
  readTable(Buffer.from(text, encoding), fields, options);
const cells = table => table.rows.map(row => row.cells);

describe('reading a table', () => {
  it.each([
    'Name,Price\nCafé,"1,50"',
    '\ufeffName;Price\r\nCafé;1,50\r\n;\r\n',
    'sep=;\nName;Price\rCafé;1,50',
    'Stock, January, all shops\n\nName\tPrice\nCafe\u0301 \t 1,50\nName\tPrice\n',
  ])('reads %j like a clean file', text => {
    expect(cells(read(text))).toEqual([['Café', '1,50']]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = read('Title\nName,Price\n"Two\nlines",1\n\nLast,2');
    expect(rows.map(({ row }) => row)).toEqual([3, 5]);
  });

  it('reads another encoding only when told to', () => {
    const text = 'Name;Price\nC\x9cur;5 \x80\n';
    expect(() => read(text, 'latin1')).toThrow('CSV UTF-8');
    expect(() => read('Price,Name\n5,Chloé', 'latin1')).toThrow('CSV UTF-8');
    expect(cells(read(text, 'latin1', { encoding: 'windows-1252' }))).toEqual([
      ['Cœur', '5 €'],
    ]);
  });

  it('names the row of a quote that would swallow the rest', () => {
    expect(() => read('Name,Price\nA,1\n"B,2\nC,3')).toThrow('Row 3');
  });
});

describe('reading amounts', () => {
  it.each([
    ['12', 1200],
    ['12,5', 1250],
    ['€1,234.50', 123450],
    ['1.234,50 EUR', 123450],
    ['12€50', 1250],
    ['(5.00)', -500],
    ['19.989999999', 1999],
    ['', null],
  ])('reads %j', (cell, cents) => {
    expect(amountReader([cell])(cell)).toBe(cents);
  });

  it.each(['$12', '12 kg', '1,23,4', '#REF!', '.'])('refuses %j', cell => {
    expect(() => amountReader([])(cell)).toThrow('not an amount');
  });

  it('never guesses between thousands and decimals', () => {
    expect(() => amountReader(['1,200', '35'])('1,200')).toThrow(
      'thousands or decimals',
    );
    expect(() => amountReader(['1.200', '35.50'])('1.200')).toThrow(
      'thousands or decimals',
    );
    expect(amountReader(['1,200', '35.50'])('1,200')).toBe(120000);
    expect(amountReader([], 'comma')('1,200')).toBe(120);
  });

  it('reads back every amount that is shown or written', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e8, max: 1e8 }),
        fc.constantFrom('en', 'fr'),
        (cents, language) => {
          const rows = [
            ['Name', 'Price'],
            [formatMoney(cents, language), amountCell(cents)],
          ];
          const [written] = cells(read(csvText(rows, language)));
          expect(written.map(amountReader([]))).toEqual([cents, cents]);
        },
      ),
    );
  });
});

it('disarms formulas in text and leaves negative amounts alone', () => {
  const rows = [['=1+1', 'a,@b', amountCell(-1250), 5.5, null]];
  expect(csvText(rows, 'en')).toBe(`\ufeff'=1+1,"a,'@b",-12.50,5.5,\r\n`);
  expect(csvText(rows, 'fr')).toBe(`\ufeff'=1+1;a,'@b;-12,50;5,5;\r\n`);
});

it('writes any text as one cell, which no spreadsheet runs as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a=+-@,;" \t\r\né') });
  const separators = fc.constantFrom(['en', ','], ['fr', ';']);
  fc.assert(
    fc.property(text, text, separators, (one, two, [language, delimiter]) => {
      const { data } = Papa.parse(csvText([[one, two]], language), {
        delimiter,
        newline: '\r\n',
      });
      expect(data[0].map(cell => cell.replaceAll("'", ''))).toEqual([one, two]);
      for (const cell of data[0])
        expect(cell).not.toMatch(/(^|[,;\t\r\n])[\s"]*[=+\-@]/);
    }),
    { numRuns: 1000 },
  );
});
