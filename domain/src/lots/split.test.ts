import fc from 'fast-check';
import { expect, it } from 'vitest';

import { costsToBalance, equalCosts, lotProblem, splitProblem } from './split';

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

it('makes the total again after one cost changes, without touching that one or a sold one', () => {
  const lot = { totalCost: 10000 };
  const pieces = [
    { id: 'edited', purchasePrice: 1000, status: 'in_stock' },
    { id: 'sold', purchasePrice: 2500, status: 'sold' },
    { id: 'a', purchasePrice: 2500, status: 'in_stock' },
    { id: 'b', purchasePrice: 2500, status: 'in_stock' },
  ];
  expect(lotProblem(lot, pieces)).toEqual({
    code: 'lots.costsShort',
    params: { cents: 1500 },
  });
  expect(costsToBalance(lot, pieces, 'edited')).toEqual([
    { id: 'a', purchasePrice: 3250 },
    { id: 'b', purchasePrice: 3250 },
  ]);
  expect(costsToBalance({ totalCost: 3000 }, pieces, 'edited')).toBeNull();
});
