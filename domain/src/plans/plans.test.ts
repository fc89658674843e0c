import { expect, test } from 'vitest';

import { checkLimit, effectivePlan, takesCards } from './plans';

test('the 51st piece is refused on Free', () => {
  expect(() => checkLimit('free', 'item', 50)).not.toThrow();
  expect(() => checkLimit('free', 'item', 51)).toThrow('allows 50 pieces');
  expect(() => checkLimit('shop', 'item', 1e6)).not.toThrow();
});

test('a card payment includes Starter for 31 days, and never lowers a plan', () => {
  const paid = '2027-01-01T10:00:00.000Z';
  expect(takesCards(paid, new Date('2027-02-01T09:59:00Z'))).toBe(true);
  expect(takesCards(paid, new Date('2027-02-01T10:00:00Z'))).toBe(false);
  expect(effectivePlan('free', true)).toBe('starter');
  expect(effectivePlan('pro', true)).toBe('pro');
});
