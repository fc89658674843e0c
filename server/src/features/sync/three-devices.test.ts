import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRefusal } from '@consign/domain/api/refusal';

import { isUnreachable } from '../../../../app/src/api/errors';
import { listClashes } from '../../../../app/src/db/clashes';
import { flushWritesFor } from '../../../../app/src/db/flush';
import { listUnsent } from '../../../../app/src/db/outbox';
import {
  saveCorrections,
  saveItems,
  saveMerge,
} from '../../../../app/src/db/stock-writes';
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
    'photo',
    'correct',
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

/** An edit that a person made, to a value that no other edit has. */
interface Edit {
  device;
  itemId: string;
  field: 'salePrice' | 'title' | 'photos';
  value;
  /** The value that they saw, and so meant to replace. */
  seen;
}

interface Story {
  added: Map<string, string>;
  edits: Edit[];
  corrections: { id: string; device }[];
  /** Values that someone chose to drop in a merge. */
  dropped: unknown[];
}

async function play(
  device,
  { action, first, second, fates },
  { added, edits, corrections, dropped }: Story,
) {
  device.fates.splice(0, Infinity, ...fates);
  const held = await device.records('items');
  held.sort((a, b) => a.sku.localeCompare(b.sku));
  const [item, other] = [first, second].map(
    place => held[place % Math.min(held.length, 4)],
  );

  if (action === 'sync') return device.syncBothWays();
  if (action === 'late') return device.deliverLate();
  if (action === 'add' || !item) {
    const [made] = await saveItems(device, [
      draft({ salePrice: first % 9000 }),
    ]);
    return added.set(made.id, made.sku);
  }
  const mark = 10_000 + edits.length;
  async function edit(field, value, sent = value) {
    await saveItems(device, [{ id: item.id, [field]: sent }]);
    edits.push({ device, itemId: item.id, field, value, seen: item[field] });
  }
  if (action === 'correct') {
    const id = randomUUID();
    const detail = second % 2 ? { purchasePrice: mark } : { description: id };
    await saveCorrections(device, [
      { id, correctsId: item.id, note: 'Checked', ...detail },
    ]);
    return corrections.push({ id, device });
  }
  if (item.status === 'merged') return;
  if (action === 'price') return edit('salePrice', mark);
  if (action === 'title') return edit('title', `Coat ${mark}`);
  if (action === 'photo')
    return edit('photos', `p${mark}`, [...item.photos, `p${mark}`].slice(-12));
  if (action === 'merge') {
    const photos = [...item.photos, ...other.photos].slice(0, 12);
    await saveMerge(device, item.id, {
      otherId: other.id,
      fields: { title: other.title, photos },
    });
    return dropped.push(item.title, other.salePrice);
  }
  const sale = cashSale(item.id, await flushWritesFor(device, [item.id]));
  return device.send({
    method: 'POST',
    url: '/sales',
    type: 'application/json',
    body: JSON.stringify(sale),
  });
}

/** Each edit is on its piece, or was replaced by someone who saw it, or is listed on a device. */
async function expectNoneLost({ edits, dropped }: Story, items, devices) {
  const byItemId = new Map(items.map(item => [item.id, item]));
  const clashes = (
    await Promise.all(devices.map(({ db }) => listClashes(db)))
  ).flat();
  const accountedFor = [
    ...dropped,
    ...edits.flatMap(edit => (edit.field === 'photos' ? [] : edit.seen)),
    ...clashes.flatMap(({ own }) => Object.values(own).flat()),
  ];
  for (const { itemId, field, value } of edits) {
    let item = byItemId.get(itemId);
    while (item.mergedIntoId) item = byItemId.get(item.mergedIntoId);
    expect([item[field], accountedFor].flat(), field).toContain(value);
  }
}

test('three devices on a bad network end equal to the server, with every edit applied or listed', () =>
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
        const story: Story = { added, edits: [], corrections: [], dropped: [] };

        for (const next of steps) {
          await play(devices[next.device], next, story).catch(error => {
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
          const lines = await device.records('register_lines');
          expect(lines.filter(line => line.seq)).toEqual(
            registerLines.sort(byId),
          );
          expect(await listUnsent(device.db, 'waiting', 1)).toEqual([]);
          // Only a merge or a correction can lose a race as a whole.
          const refused = await listUnsent(device.db, 'refused', 100);
          const unsaved = story.corrections.filter(
            fix =>
              fix.device === device &&
              !registerLines.some(line => line.id === fix.id),
          );
          expect(
            refused
              .filter(({ label }) => label.code !== 'write.merge')
              .map(({ code }) => code),
          ).toEqual(unsaved.map(() => 'line_corrected'));
        }
        await expectNoneLost(story, items, devices);
        const corrected = new Set(registerLines.map(line => line.correctsId));
        expect(
          registerLines.filter(line => !corrected.has(line.id)),
        ).toHaveLength(added.size);
        expect(new Map(items.map(item => [item.id, item.sku]))).toEqual(added);
        expect(new Set(added.values()).size).toBe(added.size);
        expect(await ok(owner.get('/register-lines/check'))).toEqual({
          entries: registerLines.length,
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
