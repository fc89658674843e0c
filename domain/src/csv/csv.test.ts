import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { textFile } from '../../test/text-file';
import { translatorFor } from '../language/translators';

import { amountReader, readRate } from './amounts';
import { columnNames } from './reasons';
import { readTable } from './table';
import { amountCell, csvText } from './write';

const fields = {
  name: { label: columnNames.name(), headings: 'name' },
  price: { label: columnNames.salePrice(), headings: 'price' },
};

async function rowsOf(file) {
  const rows = [];
  const table = await readTable(
    typeof file === 'string' ? textFile(file) : file,
    fields,
  );
  await table.eachRow(row => rows.push(row));
  return rows;
}
const cells = async file => (await rowsOf(file)).map(row => row.cells);

describe('reading a table', () => {
  it.each([
    'Name,Price\nCafé,"1,50"',
    '\ufeffName;Price\r\nCafé;1,50\r\n;\r\n',
    'sep=;\nName;Price\rCafé;1,50',
    'Stock, January, all shops\n\nName\tPrice\nCafe\u0301 \t 1,50\nName\tPrice\n',
  ])('reads %j like a clean file', async text => {
    expect(await cells(text)).toEqual([['Café', '1,50']]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const rows = await rowsOf('Title\nName,Price\n"Two\nlines",1\n\nLast,2');
    expect(rows.map(({ row }) => row)).toEqual([3, 5]);
  });

  it('reads the same rows wherever a long file is cut into pieces', async () => {
    const awkward = ['a', 'é€', 'x, y', 'say "hi"', 'two\r\nlines', '𝄞'];
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...awkward), { minLength: 1 }),
        fc.nat(40),
        async (names, shift) => {
          const rows = Array.from({ length: 3000 }, (_, at) => [
            names[at % names.length],
            names[(at + 1) % names.length],
          ]);
          const text = Papa.unparse([['Name', 'Price'], ...rows]);
          expect(await rowsOf(`${'-'.repeat(shift)}\r\n${text}\r\n`)).toEqual(
            rows.map((row, at) => ({
              row: at + 3,
              cells: row.map(cell => cell.replace('\r\n', ' ')),
            })),
          );
        },
      ),
      { numRuns: 40 },
    );
  });

  it('reads another encoding only when told to', async () => {
    const bytes = Buffer.from('Name;Price\nC\x9cur;5 \x80\n', 'latin1');
    const sheets = [{ name: '', bytes }];
    await expect(cells({ sheets, encoding: 'utf-8' })).rejects.toThrow(
      'CSV UTF-8',
    );
    expect(await cells({ sheets, encoding: 'windows-1252' })).toEqual([
      ['Cœur', '5 €'],
    ]);
  });

  it.each([
    ['Name,Price\nA,1\n"B,2\nC,3', 'Row 3 has a quotation mark'],
    [
      `Name,Price\n"B,2\n${'C,3\n'.repeat(99_000)}`,
      'Row 2 has a quotation mark',
    ],
    [
      `Name,Price\nA,1\n${','.repeat(9_000_000)}`,
      'Row 3 is longer than 200,000',
    ],
    [','.repeat(9_000_000), 'Row 1 is longer than 200,000'],
    [`Name,Price${',x'.repeat(600)}`, 'at most 500 columns'],
    [`Name,Price\n${'a\n'.repeat(200_001)}`, 'at most 200,000 rows'],
    ['\n  \n', 'empty'],
  ])('names the fault of unusable file %#', async (text, fault) => {
    await expect(rowsOf(text)).rejects.toThrow(fault);
  });
});

describe('reading amounts', () => {
  const readerOf = async (values, mark?) =>
    amountReader(
      await readTable(
        textFile(['Name;Price', ...values.map(value => `x;${value}`)]),
        fields,
      ),
      [1],
      mark,
    );

  it.each([
    ['12', 1200],
    ['12,5', 1250],
    ['€1,234.50', 123450],
    ['1.234,50 EUR', 123450],
    ['12€50', 1250],
    ['(5.00)', -500],
    ['19.989999999', 1999],
    ['', null],
  ])('reads %j', async (cell, cents) => {
    expect((await readerOf([cell]))(cell)).toBe(cents);
  });

  it.each(['$12', '12 kg', '12 50', '1,23,4', '#REF!', '.'])(
    'refuses %j',
    async cell => {
      const read = await readerOf([]);
      expect(() => read(cell)).toThrow('not an amount');
    },
  );

  it('never guesses between thousands and decimals', async () => {
    for (const [cell, other] of [
      ['1,200', '35'],
      ['1.200', '35.50'],
    ]) {
      const read = await readerOf([cell, other]);
      expect(() => read(cell)).toThrow('thousands or decimals');
    }
    expect((await readerOf(['1,200', '35.50']))('1,200')).toBe(120000);
    expect((await readerOf([], 'comma'))('1,200')).toBe(120);
  });

  it('reads back every amount that is shown or written', async () => {
    const read = await readerOf([]);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: -1e8, max: 1e8 }),
        fc.constantFrom('en', 'fr'),
        async (cents, language) => {
          const rows = [
            ['Name', 'Price'],
            [translatorFor(language).money(cents), amountCell(cents)],
          ];
          const [written] = await cells(csvText(rows, language));
          expect(written.map(read)).toEqual([cents, cents]);
        },
      ),
    );
  });

  it('reads a rate however a spreadsheet keeps it', () => {
    expect(['40', '37,5 %', '0.35', '0.5%', '0', ''].map(readRate)).toEqual([
      40,
      37.5,
      35,
      0.5,
      0,
      null,
    ]);
    for (const cell of ['1', '120', '40/60', '12 €'])
      expect(() => readRate(cell)).toThrow('percentage');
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
