import fc from 'fast-check';
import { expect, test } from 'vitest';

import { percentOf, spread, sum, vatWithin } from './arithmetic';

const amount = fc.integer({ min: 0, max: 100_000_000 });

test('rounds half up where floating point would not', () => {
  expect(percentOf(350, 35)).toBe(123);
  expect(percentOf(1005, 50)).toBe(503);
  expect(vatWithin(2000, 20)).toBe(333);
  expect(vatWithin(-500, 20)).toBe(0);
});

test('spreads by largest remainder, earlier first', () => {
  expect(spread(10000, [1, 1, 1])).toEqual([3334, 3333, 3333]);
  expect(spread(1000, [5000, 3500, 1499])).toEqual([500, 350, 150]);
});

test('a spread adds up, each part within a cent of its proportion', () => {
  fc.assert(
    fc.property(
      amount,
      fc.array(amount, { minLength: 1 }),
      (total, weights) => {
        const parts = spread(total, weights);
        expect(sum(parts)).toBe(total);
        if (sum(weights) === 0) return;
        parts.forEach((part, i) =>
          expect(
            Math.abs(part - (total * weights[i]) / sum(weights)),
          ).toBeLessThan(1.001),
        );
      },
    ),
  );
});
