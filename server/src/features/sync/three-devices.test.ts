import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRefusal } from '@consign/domain/api/refusal';

import { isUnreachable } from '../../../../app/src/api/errors';
import { flushWritesFor } from '../../../../app/src/db/flush';
import { listUnsent } from '../../../../app/src/db/outbox';
import { saveItems, saveMerge } from '../../../../app/src/db/stock-writes';
import { cashSale, draft, newDevice } from '../../../test/sync-devices';
import { ok, testServer } from '../../../test/test-server';

const server = testServer();

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(
    'add',
    'add',
    'price',
    'title',
    'merge',
    'sell',
    'sync',
    'sync',
    'late',
  ),
  first: fc.nat(),
  second: fc.nat(),
  fates: fc.array(
    fc.constantFrom('fine', 'lost', 'replyLost', 'repeated', 'late'),
    { maxLength: 3 },
  ),
});

const byId = (a, b) => (a.id < b.id ? -1 : 1);

async function play(
  device,
  { action, first, second, fates },
  added: Map<string, string>,
) {
  device.fates.splice(0, Infinity, ...fates);
  const held = await device.records('items');
  held.sort((a, b) => a.sku.localeCompare(b.sku));
  const [item, other] = [first, second].map(place => held[place % held.length]);

  if (action === 'sync') return device.syncBothWays();
  if (action === 'late') return device.deliverLate();
  if (action === 'add' || !item) {
    const [made] = await saveItems(device, [
      draft({ salePrice: first % 9000 }),
    ]);
    return added.set(made.id, made.sku);
  }
  if (action === 'price')
    return saveItems(device, [{ id: item.id, salePrice: second % 9000 }]);
  if (action === 'title')
    return saveItems(device, [{ id: item.id, title: `Coat ${second}` }]);
  if (action === 'merge') {
    return saveMerge(device, item.id, {
      otherId: other.id,
      fields: { title: other.title },
    });
  }
  const sale = cashSale(item.id, await flushWritesFor(device, [item.id]));
  return device.send({
    method: 'POST',
    url: '/sales',
    type: 'application/json',
    body: JSON.stringify(sale),
  });
}

test('three devices on a bad network all end equal to the server', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 70 }),
      async steps => {
        const owner = await server.newShop({ plan: 'shop' });
        const devices = await Promise.all(
          [0, 1, 2].map(() => newDevice(owner)),
        );
        for (const device of devices) await device.sync();
        const added = new Map<string, string>();

        for (const next of steps) {
          await play(devices[next.device], next, added).catch(error => {
            if (
              !isUnreachable(error) &&
              !(isRefusal(error) && error.status < 500)
            )
              throw error;
          });
        }
        for (const device of devices) {
          device.fates.length = 0;
          await device.sync();
          await device.deliverLate();
        }
        for (const device of devices) await device.sync();

        const { items } = await ok(owner.get('/items?limit=1000'));
        const { registerLines } = await ok(
          owner.get('/register-lines?limit=1000'),
        );
        for (const device of devices) {
          expect(await device.records('items')).toEqual(items.sort(byId));
          expect(await device.records('register_lines')).toEqual(
            registerLines.sort(byId),
          );
          expect(await listUnsent(device.db, 'waiting', 1)).toEqual([]);
          // Only a merge can lose a race: to a sale, or to another merge.
          for (const { label } of await listUnsent(device.db, 'refused', 100)) {
            expect(label).toMatch(/^Merge/);
          }
        }
        expect(new Map(items.map(item => [item.id, item.sku]))).toEqual(added);
        expect(new Set(added.values()).size).toBe(added.size);
        expect(await ok(owner.get('/register-lines/check'))).toEqual({
          entries: added.size,
          brokenAt: null,
        });

        const { sales } = await ok(owner.get('/sales?status=paid'));
        expect(sales.map(sale => sale.lines[0].itemId).sort()).toEqual(
          items.filter(item => item.status === 'sold').map(item => item.id),
        );
      },
    ),
    { numRuns: 20 },
  ));
