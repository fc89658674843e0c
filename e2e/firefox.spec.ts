import { execFileSync } from 'node:child_process';

import puppeteer from 'puppeteer-core';

import { createShop, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';
import { paymentsOf } from './till-steps';

// Playwright drives only its own build of Firefox, so Puppeteer drives Debian's.
test('Firefox sells, and keeps a piece entered offline through a reload', async ({
  server,
}, info) => {
  test.slow();
  const owner = await createShop(server.url);
  const [cape] = await owner.addItems({ title: 'Tweed cape', salePrice: 4250 });
  const firefox = await puppeteer.launch({
    browser: 'firefox',
    executablePath: execFileSync('which', ['firefox-esr']).toString().trim(),
    defaultViewport: tablet,
    // Without this, it ignores the setting that keeps it from calling Mozilla.
    env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
  });
  try {
    const page = await firefox.newPage();
    const control = (name: string) =>
      page.locator(
        `::-p-xpath((//*[@aria-label="${name}"] | //*[@role or self::button][normalize-space()="${name}"])[last()])`,
      );
    const text = () => page.evaluate(() => document.body.innerText);
    const shows = (wanted: string) =>
      expect.poll(text, { timeout: 40_000 }).toContain(wanted);
    const shot = (name: string) =>
      page.screenshot({
        path: `${process.env.SHOTS_DIR ?? info.outputPath()}/firefox-${name}.png`,
      });
    async function type(name: string, keys: string) {
      await control(name).click();
      await page.keyboard.type(keys);
    }

    await page.goto(`${server.url}/app/`);
    await type('E-mail', owner.user.email);
    await type('Password', `${password}\n`);
    await control('Till').click();
    await type('Scan or search', `${cape.sku}\n`);
    await shows('Pay €42.50');
    await shot('till');
    await control('Pay €42.50').click();
    await control('New sale').click();
    expect(await paymentsOf(owner)).toEqual([['cash paid']]);

    await page.evaluate('navigator.serviceWorker.ready.then(() => null)');
    await page.goto(`${server.url}/app/stock`);
    await shows('Stock');
    await page.setOfflineMode(true);
    await control('Add a piece').click();
    await type('Title', 'Linen shirt');
    await type('Sale price', '18');
    await control('Save').click();
    await shows('€18.00');
    await page.reload();
    await shows('Linen shirt');
    await shot('offline');
    const found = async () => (await owner.get('/items?q=linen')).items;
    expect(await found()).toEqual([]);

    await page.setOfflineMode(false);
    await expect
      .poll(found, { timeout: 60_000 })
      .toMatchObject([{ salePrice: 1800 }]);
  } finally {
    await firefox.close();
  }
});
