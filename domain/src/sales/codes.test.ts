import { expect, it } from 'vitest';

import { makeSku } from '../items/sku';

import { creditNoteCode, formatCode, readSaleCode, receiptCode } from './codes';

it('reads back a receipt’s code and a credit note’s, as printed', () => {
  expect(readSaleCode(receiptCode(412))).toEqual({
    kind: 'receipt',
    number: 412,
  });
  const code = creditNoteCode(987_654_321);
  expect(readSaleCode(formatCode(code))).toEqual({ kind: 'credit_note', code });
});

it('takes no label and no mistyped code for either', () => {
  const mistyped = receiptCode(412).replace('412', '413');
  for (const code of [makeSku(1001, 7), mistyped, '', '01', 'coat']) {
    expect(readSaleCode(code)).toBeNull();
  }
});
