import { writeFileSync } from 'node:fs';

import { createShop, password } from './support/api';
import { expect, tablet, test } from './support/fixtures';
import { ENTER, startWebKit } from './support/webkit';
import { paymentsOf } from './till-steps';

/** A slow tablet hears late of each step of the app's first install. */
const BUSY_UNTIL_INSTALLED = `
  const busy = setInterval(() => {
    for (const end = Date.now() + 200; Date.now() < end; );
    if (navigator.serviceWorker.controller) clearInterval(busy);
  });`;

test('WebKit, which has no file storage here, sells from a copy in memory and says so', async ({
  server,
}, info) => {
  const owner = await createShop(server.url);
  const [cape, hat] = await owner.addItems(
    { title: 'Tweed cape', salePrice: 4250 },
    { title: 'Felt hat', salePrice: 1500 },
  );
  const webkit = await startWebKit(info.outputPath('home'));
  const shot = async (name: string) =>
    writeFileSync(
      `${process.env.SHOTS_DIR ?? info.outputDir}/webkit-${name}.png`,
      await webkit.screenshot(),
    );
  async function scan(item: typeof cape, total: string) {
    await webkit.type('Scan or search', item.sku + ENTER);
    await webkit.shows(`Pay ${total}`);
  }
  try {
    await webkit.resize(tablet);
    await webkit.goto(`${server.url}/app/`);
    await webkit.type('E-mail', owner.user.email);
    await webkit.type('Password', password);
    await webkit.run(BUSY_UNTIL_INSTALLED);
    await webkit.type('Password', ENTER);
    await webkit.shows('Online only');
    await expect
      .poll(
        () => webkit.run('return navigator.serviceWorker.controller?.state'),
        { timeout: 60_000 },
      )
      .toBe('activated');
    await shot('home');

    // No offer of a new version stands in the way.
    await webkit.press('Till');
    await scan(cape, '€42.50');
    await shot('till');
    await webkit.press('Pay €42.50');
    await webkit.shows('New sale');
    await shot('paid');
    await webkit.press('New sale');

    await webkit.resize({ width: 420, height: 900 });
    await scan(hat, '€15.00');
    await webkit.press('Terminal');
    await shot('till-phone');
    await webkit.press('Pay €15.00');
    await webkit.shows('Accepted');
    await webkit.reload();
    await webkit.shows('Accepted');
    await shot('card-phone');
    await webkit.press('Accepted');
    await webkit.shows('New sale');
    expect(await paymentsOf(owner)).toEqual([['terminal paid'], ['cash paid']]);
  } finally {
    webkit.stop();
  }
});
