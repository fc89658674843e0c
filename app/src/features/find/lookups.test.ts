import { receiptCode } from '@consign/domain/sales/codes';

import { receiptNumberIn } from '@app/features/sales/filter';
import { appScreens } from '@app/navigation/registry';

import { searchScreens } from './lookups';

test('a receipt is known by its number or its barcode', () => {
  const typed = ['412', '#412', 'Receipt 000412', receiptCode(412), 'coat 38'];
  expect(typed.map(receiptNumberIn)).toEqual([412, 412, 412, 412, undefined]);
});

test('only screens that need no record are offered', () => {
  const names = searchScreens(appScreens, 'consig').map(screen => screen.name);
  expect(names).toEqual(['Consignors']);
});
