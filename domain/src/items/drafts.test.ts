import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyDraft, changedFields, editItem, newItem } from './drafts';
import { itemStatus } from './schemas';

const now = '2027-01-05T10:00:00.000Z';
const make = (fields = {}) =>
  newItem(
    { id: 'a', title: 'Coat', salePrice: 5000, ...fields },
    { shopId: 's', sku: '1', now },
  );

it('keeps ownership and consignor in step', () => {
  const consigned = make({ consignorId: 'anne' });
  expect(consigned.ownership).toBe('consigned');
  expect(editItem(consigned, { ownership: 'own' }, now).consignorId).toBeNull();
  expect(editItem(consigned, { consignorId: null }, now).ownership).toBe('own');
  expect(editItem(consigned, { size: 'M' }, now).consignorId).toBe('anne');
  expect(() => make({ ownership: 'own', consignorId: 'anne' })).toThrow(
    'cannot have a consignor',
  );
});

it('does not believe a device whose clock is ahead', () => {
  expect(make({ entry: { enteredAt: '2030-01-01T00:00:00Z' } }).createdAt).toBe(
    now,
  );
});

it('merges two devices’ edits in either order, and never changes a status', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...itemStatus.options),
      fc.string(),
      fc.nat(9999),
      (status, brand, salePrice) => {
        const item = { ...make(), status };
        const a = changedFields(item, { ...item, brand, status: 'in_stock' });
        const b = changedFields(item, { ...item, salePrice });
        const merged = editItem(editItem(item, a, now), b, now);
        expect(merged).toEqual(editItem(editItem(item, b, now), a, now));
        expect(merged).toMatchObject({ status, brand, salePrice });
      },
    ),
  );
});

it('keeps the label of a second device that entered the same piece', () => {
  const again = { id: 'a', title: 'Other', entry: { enteredAt: now } };
  expect(applyDraft(make(), { ...again, sku: '1' }, now)).toEqual(make());
  expect(applyDraft(make(), { ...again, sku: '2' }, now)).toEqual({
    ...make(),
    code: '2',
  });
});
