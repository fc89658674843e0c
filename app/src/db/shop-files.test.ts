import { prepare } from '../api/request';

import { readMeta, writeMeta } from './meta';
import { enqueue } from './outbox';
import { openShopFile, shopsOnDevice, unsentElsewhere } from './shop-files';

const write = {
  label: { code: 'write.photo' },
  request: prepare({ method: 'POST', path: '/x' }),
};

test('a fifth shop reuses the oldest file that has nothing unsent', async () => {
  for (const shopId of ['a', 'b', 'c', 'd']) {
    const { db } = await openShopFile(shopId);
    await writeMeta(db, 'cursor', 7);
    if (shopId !== 'b') await enqueue(db, [write], { now: '', userId: null });
  }
  const { db: fifth } = await openShopFile('e');
  expect(await readMeta(fifth, 'cursor')).toBeNull();
  expect(await shopsOnDevice()).toEqual(['e', 'd', 'c', 'a']);
  expect(await unsentElsewhere('e')).toBe(3);

  await enqueue(fifth, [write], { now: '', userId: null });
  await expect(openShopFile('f')).rejects.toThrow('unsent changes');
  expect(await readMeta((await openShopFile('a')).db, 'cursor')).toBe(7);
});
