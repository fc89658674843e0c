import { expect, test } from 'vitest';

import { readPages, shop } from '../../test/samples';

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
