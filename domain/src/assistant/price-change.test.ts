import { expect, it } from 'vitest';

import { english } from '../language/translator';

import { changedPrice, describeChange } from './price-change';

it.each([
  [{ byPercent: -20 }, 4000, 'Lower the price of 3 pieces by 20%'],
  [{ byCents: 550 }, 5550, 'Raise the price of 3 pieces by €5.50'],
  [{ to: 1500 }, 1500, 'Set the price of 3 pieces to €15.00'],
  [{ to: 1500, direction: -1 }, 1500, 'Lower the price of 3 pieces to €15.00'],
  [{ to: 6000, direction: -1 }, 5000, 'Lower the price of 3 pieces to €60.00'],
  [{ to: 1500, direction: 1 }, 5000, 'Raise the price of 3 pieces to €15.00'],
])('%j', (change, price, summary) => {
  expect(changedPrice(5000, change)).toBe(price);
  expect(describeChange(english, change, 3)).toBe(summary);
});
