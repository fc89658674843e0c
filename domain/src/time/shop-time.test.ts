import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  dayStart,
  monthDays,
  shopClock,
  shopDay,
  shopTime,
} from './shop-time';

const paris = 'Europe/Paris';
const hours = day =>
  (Date.parse(dayStart(addDays(day, 1), paris)) -
    Date.parse(dayStart(day, paris))) /
  3_600_000;

test('00:30 on 1 February belongs to February', () => {
  expect(shopDay('2027-01-31T23:30:00Z', paris)).toBe('2027-02-01');
  expect(shopTime('2027-01-31T23:30:00Z', paris)).toBe('00:30');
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

test('the clock is the platform’s own in any zone, around clock changes too', () => {
  const zones = fc.constantFrom(
    ...[paris, 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'],
  );
  const changes = fc.constantFrom(
    ...['2027-03-28', '2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31'],
  );
  const seconds = fc.integer({ min: -130_000, max: 130_000 });
  fc.assert(
    fc.property(zones, changes, seconds, (timeZone, day, after) => {
      const moment = new Date(Date.parse(day) + after * 1000);
      expect(shopClock(moment, timeZone)).toBe(
        moment.toLocaleString('sv-SE', { timeZone }).slice(0, 16),
      );
    }),
    { numRuns: 1000 },
  );
});
