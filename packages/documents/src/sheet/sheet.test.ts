import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { expect, test } from 'vitest';

import { readPages, shop } from '../../test/samples';
import { otherFonts, setFontSource } from '../font/other-scripts';

import { tablePdf } from './pdf';

test('a long table keeps every row, with its headings and the practice mark on each page', async () => {
  const rows = Array.from({ length: 200 }, (_, i) => [
    `#${i}#`,
    `=1+1 <b>x</b> ) Tj ${'long '.repeat(i % 50)}`,
  ]);
  const pages = await readPages(
    await tablePdf({
      shop: { ...shop, practice: true },
      title: 'Police register',
      columns: [
        { heading: 'No.', weight: 1 },
        { heading: 'Description', weight: 4 },
      ],
      rows,
    }),
  );
  expect(pages.length).toBeGreaterThan(3);
  for (const page of pages)
    expect(page).toMatch(/No\. Description .*PRACTICE SHOP/);
  expect(pages.join(' ').match(/#\d+# =1\+1 <b>x<\/b> \) Tj/g)).toHaveLength(
    200,
  );
});

const named = (names: string[]) =>
  tablePdf({
    shop,
    title: 'Consignors',
    columns: [{ heading: 'Name', weight: 1 }],
    rows: names.map(name => [`Paid to ${name} in cash`]),
  });

test('a name is drawn in its own script', async () => {
  setFontSource(name =>
    readFile(createRequire(import.meta.url).resolve(otherFonts[name])),
  );
  const names = [
    '王秀英',
    '김민준',
    'Nguyễn Thị Hương',
    'محمد سالم',
    'דוד לוי',
  ];
  const [text] = await readPages(await named(names));
  for (const name of names)
    expect(text.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
});

test('a document still prints when its other font is out of reach', async () => {
  setFontSource(() => Promise.reject(new Error('Offline')));
  expect(await readPages(await named(['王 Li']))).toEqual([
    expect.stringContaining('Paid to ? Li in cash'),
  ]);
});
