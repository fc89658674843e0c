import { expect, test } from 'vitest';

import { translatorFor } from '../language/translators';

import { exportCells, printedCells } from './export';
import { unknownSeller } from './lines';

const line = {
  enteredAt: '2027-01-05T23:30:00.000Z',
  description: 'Robe',
  seller: { ...unknownSeller, documentType: 'CNI', documentDate: '2020-02-03' },
  paidBy: null,
  purchasePrice: null,
  estimatedValue: null,
};

test('dates are in the shop’s language on paper, and sortable in the CSV', () => {
  const french = translatorFor('fr');
  const printed = printedCells(french, line, 'Europe/Paris');
  expect(printed.entered).toMatch(/^6\sjanv\.\s2027.*00:30$/);
  expect(printed.document).toMatch(/^CNI, 3\sfévr\.\s2020$/);
  expect(exportCells(french, line, 'Europe/Paris')).toMatchObject({
    entered: '2027-01-06 00:30',
    document: 'CNI, 2020-02-03',
  });
});
