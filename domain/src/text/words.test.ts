import { expect, test } from 'vitest';

import { counted, fold, searchWords } from './words';

test('ignores case, accents, ligatures and apostrophes', () => {
  expect(fold('  SÉZANE  Cœur ')).toBe('sezane coeur');
  expect(searchWords('Levi’s 501, W29')).toEqual(['levis', '501', 'w29']);
});

test('counts things', () => {
  expect([1, 3000].map(n => counted(n, 'piece'))).toEqual([
    '1 piece',
    '3,000 pieces',
  ]);
});
