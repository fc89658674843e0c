import { expect, test } from 'vitest';

import { fold, searchWords } from './words';

test('ignores case, accents, ligatures and apostrophes', () => {
  expect(fold('  SÉZANE  Cœur ')).toBe('sezane coeur');
  expect(searchWords('Levi’s 501, W29')).toEqual(['levis', '501', 'w29']);
});
