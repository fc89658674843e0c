import { expect, test } from 'vitest';

import { formatInstant } from './format';
import { addDays, dayStart, monthDays, shopDay } from './shop-time';

const paris = 'Europe/Paris';
const hours = day =>
  (Date.parse(dayStart(addDays(day, 1), paris)) -
    Date.parse(dayStart(day, paris))) /
  3_600_000;

test('00:30 on 1 February belongs to February', () => {
  expect(shopDay('2027-01-31T23:30:00Z', paris)).toBe('2027-02-01');
  expect(formatInstant('2027-01-31T23:30:00Z', paris)).toBe(
    '1 Feb 2027, 00:30',
  );
});

test('the days of 23 and 25 hours are whole days', () => {
  expect(['2027-03-28', '2027-10-31', '2027-06-01'].map(hours)).toEqual([
    23, 25, 24,
  ]);
});

test('a month ends on its last day', () => {
  expect(monthDays('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(monthDays('2027-12').to).toBe('2027-12-31');
});
