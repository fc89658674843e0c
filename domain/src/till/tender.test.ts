import fc from 'fast-check';
import { expect, it } from 'vitest';

import { quickTenders } from './tender';

it.each([
  [16_999, [17_000, 18_000, 20_000]],
  [1250, [1500, 2000, 5000]],
  [6000, [10_000]],
  [4250, [4500, 5000, 6000]],
  [9850, [9900, 10_000]],
  [10_000, []],
  [0, []],
])('offers sums for %i cents', (amount, expected) => {
  expect(quickTenders(amount, 3)).toEqual(expected);
});

it('offers only sums that leave change, in rising order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), amount => {
      const sums = [amount, ...quickTenders(amount, 3)];
      expect(sums).toEqual([...new Set(sums)].sort((a, b) => a - b));
    }),
  );
});
