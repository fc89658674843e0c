import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 390, height: 700 } });

test('Storybook builds, and every story passes axe in light and dark', async ({
  page,
}, info) => {
  test.setTimeout(600_000);
  const built = info.outputPath('storybook');
  execFileSync('npm', [
    'run',
    '-s',
    'storybook:build',
    '-w',
    'app',
    '--',
    '-o',
    built,
  ]);
  // The files are handed to the page directly, so no server is needed.
  await page.route('**/*', route =>
    route.fulfill({
      path: join(built, new URL(route.request().url()).pathname),
    }),
  );
  page.on('pageerror', error => expect.soft(error).toBeUndefined());
  const stories = Object.keys(
    JSON.parse(readFileSync(join(built, 'index.json'), 'utf8')).entries,
  );
  expect(stories.length).toBeGreaterThan(25);

  for (const story of stories) {
    for (const scheme of ['light', 'dark']) {
      await page.goto(
        `http://localhost/iframe.html?id=${story}&globals=scheme:${scheme}`,
      );
      await page.locator('.sb-show-main #storybook-root > *').waitFor();
      const opener = page.getByRole('button', { name: /^(Open$|Brand)/ });
      if (await opener.count()) await opener.click();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({
          rules: {
            'label-content-name-mismatch': { enabled: true },
            // These are about Storybook's own page.
            'meta-viewport': { enabled: false },
            'document-title': { enabled: false },
          },
        })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const found = violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html}`,
      );
      expect.soft(found, `${story}, ${scheme}`).toEqual([]);
      if (process.env.SHOTS_DIR) {
        await page.screenshot({
          path: `${process.env.SHOTS_DIR}/${scheme}-${story}.png`,
        });
      }
    }
  }
});
