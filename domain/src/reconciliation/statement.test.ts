import { expect, test } from 'vitest';

import { textFile } from '../../test/text-file';

import { mergeStatements } from './matching';
import { readStatement } from './statement';

const read = async (text: string | string[], options = {}) =>
  (
    await readStatement(textFile(text), {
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

test('only a status that is known to mean paid counts, and the others are listed', async () => {
  const statuses = [
    'Non abouti',
    'Error',
    'Denied',
    'Pending',
    'Reversed',
    'Remisé',
    '',
    'Remisé',
  ];
  const file = [
    'Date;Amount;Status',
    '2027-01-05;7;Paid',
    ...statuses.map(status => `2027-01-05;10;${status}`),
  ];
  const { total, words } = await read(file);
  expect(total).toBe(700);
  expect(
    words.map(({ word, total: sum, meaning }) => [word, sum, meaning]),
  ).toEqual([
    ...statuses.slice(0, 5).map(status => [status, 1000, 'ignored']),
    ['Remisé', 2000, null],
    ['', 1000, null],
  ]);
  expect(
    (await read(file, { meanings: { 'status:remise': 'paid' } })).total,
  ).toBe(2700);
});

test.each([
  'Statut transaction',
  'Statut de l’opération',
  'Transaction state',
  'Réponse banque',
])('a status is found under the heading %s', async heading => {
  const { total, words } = await read([
    `Date;Montant;Sans contact;Statut du versement;${heading}`,
    '15/01/2027;50;Non;En attente;Non abouti',
    '15/01/2027;20;Non;En attente;Accepté',
  ]);
  expect([total, words]).toMatchObject([2000, [{ word: 'Non abouti' }]]);
});

test.each([
  ['Card Amount;Cash Amount', 2000, null],
  ['Carte de crédit;Espèces', 2000, null],
  ['Montant CB;Montant en espèces', 2000, null],
  ['Autres;Espèces', 0, expect.stringContaining('“Amount before fees”')],
])('cash is not counted beside %s', async (parts, total, blocker) => {
  expect(
    await read([`Date;Total;${parts}`, '15/01/2027;50;20;30']),
  ).toMatchObject({ total, blocker });
});

test('a refunded amount that grows from one export to the next counts once', async () => {
  const exported = async refunded =>
    (
      await readStatement(
        textFile(
          `id,Date,Amount,Amount Refunded\nch_1,2027-01-15,100,${refunded}`,
        ),
        { period: '2027-01', timeZone: 'Europe/Paris' },
      )
    ).kept;
  const files = [await exported(20), await exported(50)];
  for (const statements of [files, [...files].reverse()])
    expect((await mergeStatements(statements)).map(row => row.amount)).toEqual([
      10_000, -5000,
    ]);
});

test('a credit beside other payments is asked about', async () => {
  const { total, words } = await read([
    'Date;Type;Montant',
    '05/01/2027;Vente;50',
    '05/01/2027;Crédit;20',
  ]);
  expect([total, words]).toMatchObject([
    5000,
    [{ word: 'Crédit', meaning: null }],
  ]);
});

test('a column of free text is not taken for statuses', async () => {
  const rows = Array.from({ length: 50 }, (_, at) => `2027-01-05;1;word ${at}`);
  expect((await read(['Date;Amount;Type', ...rows])).blocker).toMatch(
    /“Type” holds too many/,
  );
});

// The rows are made up. The headings are those of each provider's export.
test.each([
  [
    'a till’s, with cash beside card',
    [
      'Date,Time,Time Zone,Gross Sales,Partial Refunds,Total Collected,Source,Card,Card Entry Methods,Cash,Fees,Net Total,Transaction ID,Event Type,Transaction Status',
      '2027-01-05,14:05:00,Paris,€20.00,€0.00,€20.00,Point of Sale,€0.00,N/A,€20.00,€0.00,€20.00,a,Payment,Complete',
      '2027-01-05,14:06:00,Paris,€40.00,€0.00,€40.00,Point of Sale,€25.00,Tapped,€15.00,-€0.44,€39.56,b,Payment,Complete',
      '2027-01-05,15:00:00,Paris,-€25.00,€0.00,-€25.00,Point of Sale,-€25.00,Tapped,€0.00,€0.44,-€24.56,c,Refund,Complete',
    ],
    [
      ['14:06', 2500, 44],
      ['15:00', -2500, -44],
    ],
  ],
  [
    'a terminal’s, where a credit gives money back',
    [
      'Date;Heure;Type;Montant',
      '05/01/2027;10:00;Débit;50,00',
      '05/01/2027;11:00;Crédit;20,00',
    ],
    [
      ['10:00', 5000, null],
      ['11:00', -2000, null],
    ],
  ],
  [
    'a bank’s, where a credit is money in',
    ['Date;Type;Montant', '05/01/2027;Crédit;50,00', '05/01/2027;Débit;-20,00'],
    [
      [null, 5000, null],
      [null, -2000, null],
    ],
  ],
  [
    'a balance in UTC',
    [
      'id,Type,Source,Amount,Fee,Net,Currency,Created (UTC),Available On (UTC)',
      'txn_1,charge,ch_1,30.00,0.67,29.33,eur,2027-01-05 13:05,2027-01-08 00:00',
      'txn_2,payout,po_1,-29.33,0.00,-29.33,eur,2027-01-08 01:00,2027-01-08 00:00',
    ],
    [['14:05', 3000, 67]],
  ],
  [
    'payments that carry their own refund',
    [
      'id,Created date (UTC),Amount,Amount Refunded,Currency,Captured,Fee,Refunded date (UTC),Status',
      'ch_1,2027-01-05 13:05:00,30.00,30.00,eur,true,0.67,2027-01-06 09:00:00,Refunded',
      ',2027-01-05 13:09:00,99.00,,eur,,,,requires_payment_method',
    ],
    [
      ['14:05', 3000, 67],
      ['10:00', -3000, null],
    ],
  ],
  [
    'a list that signs nothing, and gives a refund twice',
    [
      'Date,Type,Amount,Amount Refunded,Fee',
      '2027-01-15,Payment,100.00,100.00,1.75',
      '2027-01-16,Refund,100.00,,1.75',
      '2027-01-17,Chargeback,40.00,,15.00',
    ],
    [
      [null, 10_000, 175],
      [null, -10_000, -175],
      [null, -4000, 1500],
    ],
  ],
  [
    'a report with a row for each article',
    [
      'Date,Type,Réf. transaction,Moyen de paiement,Quantité,Description,Devise,Prix avant réduction,Réduction,Prix (TTC),Prix (HT)',
      '5 janvier 2027 09:59,Vente,T1,Visa - Débit,1,Robe,EUR,20,0,20,16.67',
      '5 janvier 2027 09:59,Vente,T1,Visa - Débit,1,Jupe,EUR,12,2,10,8.33',
      '5 janvier 2027 10:30,Vente,T2,Espèces,1,Sac,EUR,9,0,9,7.5',
    ],
    [['09:59', 3000, null]],
  ],
  [
    'a wallet’s activity in French',
    [
      'Date,Heure,Fuseau horaire,Nom,Type,État,Devise,Avant commission,Commission,Net,Numéro de transaction',
      '05/01/2027,10:00:00,CET,,Paiement par carte,Terminé,EUR,"12,00","-0,21","11,79",5LA',
    ],
    [['10:00', 1200, 21]],
  ],
  [
    'a web shop’s, whose payout is still to come',
    [
      'Transaction Date,Type,Order,Card Brand,Card Source,Payout Status,Payout Date,Amount,Fee,Net,Currency',
      '2027-01-05 10:00:00 +0100,charge,#1001,visa,pos,pending,2027-01-08,45.00,0.68,44.32,EUR',
    ],
    [['10:00', 4500, 68]],
  ],
])('%s', async (_, lines, expected) => {
  const { rows, problems } = await read(lines);
  expect(problems).toEqual([]);
  expect(rows.map(({ time, amount, fee }) => [time, amount, fee])).toEqual(
    expected,
  );
});

test.each([
  [
    'a refunded amount beside a chargeback',
    [
      'Type,Amount,Amount Refunded',
      'Payment,100,30',
      'Payment,50,',
      'Chargeback,50,',
    ],
    7000,
  ],
  [
    'a card’s number beside cash',
    ['Card,Amount,Cash Amount,Payment method', '4242,50.00,0.00,Visa'],
    5000,
  ],
  [
    'an unreadable total beside the card’s part',
    ['Total,Card,Cash', 'n/a,20,30'],
    2000,
  ],
  [
    'the status of something else',
    [
      'Montant,État de rapprochement,Refund status',
      '50,Non rapproché,Not refunded',
    ],
    5000,
  ],
])('%s changes no total', async (_, [headings, ...rows], total) => {
  expect(
    await read([`Date,${headings}`, ...rows.map(row => `2027-01-15,${row}`)]),
  ).toMatchObject({ total, blocker: null });
});

test('a signed file’s fee on a refund is a cost', async () => {
  const { rows } = await read([
    'Date;Montant;Frais',
    '15/01/2027;50;-0,25',
    '16/01/2027;-50;-0,25',
  ]);
  expect(rows.map(row => row.fee)).toEqual([25, 25]);
});
