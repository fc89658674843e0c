import { expect, test } from 'vitest';

import { readStatement } from './statement';

const read = async (text: string, options = {}) =>
  (
    await readStatement(new TextEncoder().encode(text), {
      period: '2027-01',
      timeZone: 'Europe/Paris',
      ...options,
    })
  ).reading;

test('a French statement, with a title, failures, a payout and a total', async () => {
  const reading = await read(
    [
      'Relevé des transactions',
      '',
      'Date;Heure;Type;Statut;Montant brut;Commission;N° autorisation',
      '05/01/2027;14h05;Paiement;Réussi;1 250,50 €;-18,76;A41207',
      '06/01/2027;09:30:12;Remboursement;Réussi;25,00;;A41208',
      '06/01/2027;09:40;Paiement;Refusé;80,00;;',
      '07/01/2027;;Virement;Réussi;1206,74;;',
      '15/02/2027;10:00;Paiement;Réussi;5,00;;',
      'Total;;;;1225,50;;',
    ].join('\r\n'),
  );
  expect(reading).toMatchObject({
    blocker: null,
    total: 122_550,
    skipped: 3,
    otherMonths: 1,
    problems: [],
  });
  expect(reading.rows).toEqual([
    {
      row: 4,
      day: '2027-01-05',
      time: '14:05',
      amount: 125_050,
      reference: 'A41207',
      fee: 1876,
    },
    {
      row: 5,
      day: '2027-01-06',
      time: '09:30',
      amount: -2500,
      reference: 'A41208',
      fee: null,
    },
  ]);
});

test.each([
  ['2027-01-05 14:05:59', '2027-01-05', '14:05'],
  ['2027-01-05T13:05:00.123Z', '2027-01-05', '14:05'],
  ['2027-01-05 13:05 UTC', '2027-01-05', '14:05'],
  ['2027-01-05T08:05:00-05:00', '2027-01-05', '14:05'],
  ['2026-12-31T23:30:00Z', '2027-01-01', '00:30'],
  ['1/5/2027 2:05 PM', '2027-01-05', '14:05'],
  ['05.01.27 12:05 am', '2027-01-05', '00:05'],
  ['5 janv. 2027 à 14:05', '2027-01-05', '14:05'],
  ['Tuesday, January 5th, 2027', '2027-01-05', null],
  ['05-Jan-27', '2027-01-05', null],
  ['20270105', '2027-01-05', null],
  ['2027/01/05 00:00:00', '2027-01-05', null],
])('the date %s', async (date, day, time) => {
  expect((await read(`Date;Amount\n${date};25.00`)).rows).toMatchObject([
    { day, time },
  ]);
});

test('dates that could go either way are asked about, not guessed', async () => {
  const file = 'Date,Amount\n01/02/2027,5\n02/01/2027,7';
  expect((await read(file)).blocker).toMatch(
    /Row 2: “01\/02\/2027” could have its day or its month first/,
  );
  expect((await read(file, { dateOrder: 'day-first' })).total).toBe(700);
  expect((await read(file, { dateOrder: 'month-first' })).total).toBe(500);
});

test('a row that cannot be read is named, and the others are kept', async () => {
  const reading = await read(
    'Date,Amount,Currency\n2027-01-05,5,EUR\n2027-02-30,5,EUR\n2027-01-05 25:61,5,\n2027-01-05,,\n2027-01-05,5,GBP',
  );
  expect(reading.rowCount).toBe(1);
  expect(reading.problems.map(problem => problem.row)).toEqual([3, 4, 5, 6]);
});

test('unknown headings can be mapped by hand', async () => {
  const file = 'When,How much\n2027-01-05,5';
  expect((await read(file)).blocker).toMatch(/No column was found for “Date”/);
  expect((await read(file, { mapping: 'date:0,amount:1' })).total).toBe(500);
});

test('a card’s number is neither kept nor shown', async () => {
  const reading = await read(
    'Date,Amount,Reference,Card\n2027-01-05,5,4111111111111111,4111111111111111',
  );
  expect(JSON.stringify(reading)).not.toContain('411111');
});

test('a long file is read whole, up to its limit', async () => {
  const file = (rows: number) =>
    `Date,Amount\n${'2027-01-05,1\n'.repeat(rows)}`;
  expect(await read(file(1234))).toMatchObject({
    rowCount: 1234,
    total: 123_400,
  });
  await expect(read(file(50_001))).rejects.toThrow('50,000 rows at most');
});
