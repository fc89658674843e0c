import { downloaded, pdfText } from './printed';
import { choose, fill, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

async function exported(page, format) {
  await press(page, 'Export');
  await choose(page, format);
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Export' });
  return downloaded(page, () => button.click());
}

test('acceptance 3: a register line cannot be edited, only corrected by a new one', async ({
  page,
  owner,
  shot,
}) => {
  await owner.addItems({ brand: 'Sézane', purchasePrice: 1250 });
  const lines = async () => (await owner.get('/register-lines')).registerLines;
  const [line] = await lines();
  expect(
    (
      await owner.send('PUT', `/register-lines/${line.id}`, {
        description: 'x',
      })
    ).status,
  ).toBe(409);

  await page.goto('police-register');
  await row(page, /Wool coat, Sézane.*No\. 1.*Incomplete/).click();
  await shot('register-line');
  await press(page, 'Edit');
  await expect(shown(page, 'A saved line can never be edited')).toBeVisible();
  await press(page, 'Add a correction');
  await fill(page, {
    Reason: 'Seller was missing',
    'Seller’s name': '=Ana Roy',
  });
  await shot('register-correction');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Line 2' })).toBeVisible();
  expect(await lines()).toMatchObject([
    line,
    { correctsId: line.id, sellerIdentity: '=Ana Roy' },
  ]);

  await page.goto('police-register');
  await expect(row(page, /No\. 1.*Corrected/)).toBeVisible();
  await shot('register');
  // The check and both exports work from the device's own copy.
  await exported(page, /PDF/);
  await page.context().setOffline(true);
  await press(page, 'Check that nothing was changed');
  await expect(
    shown(page, /2 numbered lines checked on this device/),
  ).toBeVisible();
  await press(page, 'OK');
  const csv = String(await exported(page, /CSV/)).split('\r\n');
  expect(csv[1]).toContain(`12.50,,,Corrected by line 2,${line.hash}`);
  expect(csv[2]).toContain(",'=Ana Roy,");
  const text = pdfText(await exported(page, /PDF/));
  expect(text).toContain(line.sku);
  expect(text).toContain('€12.50');
});
