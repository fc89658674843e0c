import fc from 'fast-check';
import { expect, test } from 'vitest';

import { frenchShop, readPages, shop } from '../../test/samples';
import { textWidth } from '../font/measure';

import { type LabelFormatId, labelFormats } from './formats';
import { layoutLabel } from './layout';
import { labelsPdf } from './pdf';

const item = {
  sku: '100100000018',
  title: '=1+1 <b>x</b>',
  brand: 'Ștefan Ελένη',
  size: '38',
  salePrice: 123_450,
};

test('a roll has one label a page, with its price in the shop’s language', async () => {
  const pages = await readPages(
    await labelsPdf([item, item], { format: 'roll-62x29', shop: frenchShop }),
  );
  expect(pages).toHaveLength(2);
  for (const part of [
    item.title,
    item.brand,
    'Taille 38',
    '1 234,50 €',
    item.sku,
  ]) {
    expect(pages[1]).toContain(part);
  }
});

test('a sheet starts after its used labels', async () => {
  const items = Array(30).fill(item);
  const pages = await readPages(
    await labelsPdf(items, { format: 'a4-24', shop, skip: 20 }),
  );
  expect(pages.map(page => page.split(item.sku).length - 1)).toEqual([
    4, 24, 2,
  ]);
});

test('a practice shop’s label says so', () => {
  const { marks } = layoutLabel(item, {
    format: 'roll-40x30',
    shop: { ...shop, practice: true },
  });
  expect(marks).toContainEqual(expect.objectContaining({ text: 'PRACTICE' }));
});

test('whatever the piece, nothing leaves its label and the price is whole', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 100 });
  const pieces = fc.record({
    sku: text,
    title: text,
    brand: text,
    size: text,
    salePrice: fc.nat(100_000_000),
  });
  const formats = fc.constantFrom(
    ...(Object.keys(labelFormats) as LabelFormatId[]),
  );
  fc.assert(
    fc.property(pieces, formats, (piece, format) => {
      const { width, height, marks } = layoutLabel(piece, { format, shop });
      for (const mark of marks) {
        const span =
          mark.kind === 'box' ? mark.width : textWidth(mark.text, mark);
        const left =
          mark.kind === 'text' && mark.anchor === 'end'
            ? mark.x - span
            : mark.x;
        expect(left >= 0 && left + span <= width && mark.y <= height).toBe(
          true,
        );
      }
      expect(marks).toContainEqual(
        expect.objectContaining({
          text: expect.stringMatching(/^€[\d,]+\.\d\d$/),
        }),
      );
    }),
  );
});
