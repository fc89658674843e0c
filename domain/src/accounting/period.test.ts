import { expect, test } from 'vitest';

import { english } from '../language/translator';

import {
  formatPeriod,
  periodDays,
  periodMonths,
  periodOf,
  shiftPeriod,
} from './period';

test.each([
  ['2028-02', '2028-02-01', '2028-02-29', '2028-01', 'February 2028'],
  ['2027-Q1', '2027-01-01', '2027-03-31', '2026-Q4', 'Q1 2027'],
  ['2027', '2027-01-01', '2027-12-31', '2026', '2027'],
])('the period %s', (name, from, to, before, shown) => {
  expect(periodDays(name)).toEqual({ from, to });
  expect(shiftPeriod(name, -1)).toBe(before);
  expect(formatPeriod(english, name)).toBe(shown);
});

test('a month’s quarter holds it', () => {
  expect(periodMonths(periodOf('2027-09', 'quarter'))).toEqual([
    '2027-07',
    '2027-08',
    '2027-09',
  ]);
});
