import { accessFaults } from './shown';
import { expect, test } from './support/fixtures';
import { tillOn } from './till-steps';

const LONG =
  'Hand-embroidered double-breasted alpaca and cashmere opera coat with horn buttons';

const looks = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 820, height: 1180, colorScheme: 'light' },
  { width: 1440, height: 900, colorScheme: 'dark' },
] as const;

for (const { colorScheme, ...viewport } of looks) {
  test.describe(`at ${viewport.width} px, ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('a 60-piece sale fits the screen and passes axe at each step', async ({
      page,
      owner,
      shot,
    }) => {
      test.slow();
      await owner.patch('/shop', { plan: 'shop' });
      const { id: consignorId } = await owner.addConsignor();
      const items = await owner.addItems(
        ...Array.from({ length: 60 }, (_, index) => ({
          title: `${index % 2 ? LONG : 'Silk scarf'} ${index}`,
          brand: 'Maison Margiela Artisanal',
          size: '38',
          salePrice: index === 59 ? 124_999 : 1499,
          consignorId,
        })),
      );
      const till = tillOn(page);
      let step = 10;
      async function check(mainButton: string | RegExp) {
        await expect(till.button(mainButton).last()).toBeInViewport({
          ratio: 1,
        });
        await shot(`till-${viewport.width}-${step++}`);
        expect(
          await page.evaluate('document.documentElement.scrollWidth'),
        ).toBe(viewport.width);
        expect(await accessFaults(page)).toEqual([]);
      }

      await till.open(items[0]);
      await till.field.fill('maison coat');
      await expect(page.getByText('8+ in stock')).toBeVisible();
      await check('Clear text');
      await till.field.fill('');
      for (const { sku } of items) await till.scan(sku);
      await expect(till.cart).toContainText('60 pieces');
      await check('Pay €2,134.40');
      await till.press(/^Add discount/);
      await till.press('10%');
      await check('Apply');
      await till.press('Apply');

      await till.payBy('Tap to pay');
      await check('Accepted');
      await till.press('Refused');
      await check('Try another card');
      await till.press('Try another card');
      await till.press('Cancel');
      await till.says('Payment cancelled');
      await till.choose('Cash');
      await till.press('€1,940');
      await check('Pay €1,920.96');
      await till.pay.click();
      await till.press('Not a French resident');
      await check('New sale');
    });
  });
}
