import { receiptCode } from '@consign/domain/sales/codes';

import { receiptNumberIn } from './filter';

const onAzerty = code => code.replace(/\d/g, digit => `à&é"'(-è_ç`[digit]);

test.each([
  [receiptCode(412), 412],
  [onAzerty(receiptCode(412)), 412],
  ['412', 412],
  ['#412', 412],
  ['Receipt 000412', 412],
  ['Zoé', undefined],
  ['100000000018', undefined],
])('the receipt number in %s is %s', (search, number) => {
  expect(receiptNumberIn(search)).toBe(number);
});
