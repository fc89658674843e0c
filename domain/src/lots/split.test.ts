import fc from 'fast-check';
import { expect, it } from 'vitest';

import { equalCosts, splitProblem } from './split';

it('splits any total to the cent, with shares at most a cent apart', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.integer({ min: 1, max: 200 }),
      (total, count) => {
        const costs = equalCosts(total, count);
        expect(splitProblem(total, costs)).toBeNull();
        expect(Math.max(...costs) - Math.min(...costs)).toBeLessThanOrEqual(1);
      },
    ),
  );
});
