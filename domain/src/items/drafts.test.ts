import fc from 'fast-check';
import { expect, it } from 'vitest';

import { changedFields, editItem, newItem } from './drafts';
import { freshLabel, needsReprint } from './label';
import { mergePair } from './merge';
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
      fc.constantFrom(...itemStatus.exclude(['sold']).options),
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

it('puts a piece on Reprint for a new size, or for its merged twin’s label', () => {
  const printed = (fields = {}) => {
    const item = { ...make(), size: 'M', ...fields };
    return editItem(item, freshLabel(item), now);
  };
  const resized = editItem(
    { ...printed(), labelPrintedSize: null },
    { size: 'L' },
    now,
  );
  expect(needsReprint(resized)).toBe(true);
  expect(needsReprint(editItem(resized, { size: 'M' }, now))).toBe(false);
  expect(needsReprint(editItem(resized, freshLabel(resized), now))).toBe(false);

  const merged = twin =>
    mergePair(printed(), printed({ id: 'twin', ...twin }), {}, now)[0];
  expect(needsReprint(merged({}))).toBe(false);
  expect(needsReprint(merged({ salePrice: 1 }))).toBe(true);
});
