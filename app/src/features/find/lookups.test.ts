import { appScreens } from '@app/navigation/registry';

import { searchScreens } from './lookups';

test('only screens that need no record are offered', () => {
  const names = searchScreens(appScreens, 'consig').map(screen => screen.name);
  expect(names).toEqual(['Consignors', 'ImportConsignors']);
});
