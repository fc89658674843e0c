import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decimalAmount } from './format';
import { markShownBy, readAmount } from './read-amount';

test.each([
  ['19,99', 1999],
  ['19.9', 1990],
  ['12,', 1200],
  [',5', 50],
  ['12€50', 1250],
  ['12 € 50', 1250],
  ['12 euros 50', 1250],
  ['1 200€50', 120050],
  ['12€', 1200],
  ['€ 1 200', 120000],
  ['1\u202f234,50\u00a0€', 123450],
  ['€1,234.50', 123450],
  ['1.234,50 EUR', 123450],
  ['(5.00 €)', -500],
  ['−€5', -500],
  ['€-5', -500],
  [' ', null],
])('reads %j', (text, cents) => {
  expect(readAmount(text)).toEqual({ cents });
});

test.each([
  ['12 50', 'notAnAmount'],
  ['12€5', 'notAnAmount'],
  ['1€2€3', 'notAnAmount'],
  ['12€500', 'notAnAmount'],
  ['12,5 0', 'notAnAmount'],
  ['12.3456', 'notAnAmount'],
  ['$12', 'notAnAmount'],
  ['1.234', 'ambiguous'],
  ['1,200', 'ambiguous'],
  ['1000000.01', 'tooLarge'],
])('refuses %j', (text, problem) => {
  expect(readAmount(text)).toEqual({ problem });
});

test('a known mark settles only what is ambiguous', () => {
  expect(readAmount('1,200', { mark: 'point' }).cents).toBe(120000);
  expect(readAmount('1,200', { mark: 'comma' }).cents).toBe(120);
  expect(readAmount('12.50', { mark: 'comma' }).cents).toBe(1250);
  expect(['12,50', '12.50', '1,200', '12'].map(markShownBy)).toEqual([
    'comma',
    'point',
    undefined,
    undefined,
  ]);
});

test('rounds what a spreadsheet left, when asked', () => {
  expect(readAmount('19.989999999', { rounds: true }).cents).toBe(1999);
});

test('reads back an amount, whichever mark parts its euros from its cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.constantFrom('.', ',', '€', ' € '),
      (cents, mark) => {
        const text = decimalAmount(cents).replace('.', mark);
        expect(readAmount(text)).toEqual({ cents });
      },
    ),
  );
});
