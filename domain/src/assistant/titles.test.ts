import { expect, it } from 'vitest';

import { hasWords, titleWords } from './titles';

it.each([
  ['Écharpes en laine', 'echarpe', true],
  ['Manteaux', 'manteau', true],
  ['Waistcoat', 'coat', false],
  ['Tee-shirt', 'tshirt', true],
  ['Cotton T-shirt', 'shirt', false],
  ['Veste en jean', 'jean', false],
  ['Veste en jean', 'denim', true],
  ['Short-sleeved blouse', 'short', false],
  ['Shirt dress', 'shirt', false],
  ['Shirt dress', 'dress', true],
  ['Robe pull', 'pull', false],
])('“%s” is a %s: %s', (title, word, expected) => {
  expect(hasWords([[word]])(titleWords(title))).toBe(expected);
});
