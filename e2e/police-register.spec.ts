import { randomUUID } from 'node:crypto';

import { downloaded, pdfText } from './printed';
import { choose, fill, press, row, shown } from './stock-steps';
import { expect, test } from './support/fixtures';

async function exported(page, format, { offline = false } = {}) {
  await press(page, 'Export');
  await choose(page, format);
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Export' });
  return downloaded(page, async () => {
    await button.click();
    if (offline) await press(page, 'Export anyway');
  });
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
    shown(
      page,
      /2 numbered lines checked on this device.*since then are missing/,
    ),
  ).toBeVisible();
  await press(page, 'OK');
  const csv = String(await exported(page, /CSV/, { offline: true })).split(
    '\r\n',
  );
  expect(csv[1]).toContain(`12.50,,,Corrected by line 2,${line.hash}`);
  expect(csv[2]).toContain(",'=Ana Roy,");
  const text = pdfText(await exported(page, /PDF/, { offline: true }));
  expect(text).toContain('This device last reached the server');
  expect(text).toContain(line.sku);
  expect(text).toContain('€12.50');
});

test('a missing identity document is warned of, and completes earlier lines in one step', async ({
  page,
  owner,
}) => {
  const { id } = await owner.post('/consignors', {
    id: randomUUID(),
    name: 'Hélène Roux',
    commissionPct: 40,
  });
  await owner.addItems(
    { consignorId: id },
    { consignorId: id, title: 'Felt hat' },
    { title: 'Own bag' },
  );
  await page.goto(`stock/form?consignorId=${id}`);
  await expect(
    shown(page, /needs the identity document of Hélène Roux/),
  ).toBeVisible();

  await owner.patch(`/consignors/${id}`, {
    address: '3 rue Haute',
    documentType: 'Passport',
    documentNumber: '12AB',
    documentDate: '2020-01-02',
    documentIssuer: 'Lyon',
  });
  await page.goto('police-register');
  await fill(page, { 'Search the register': 'helene hat' });
  await expect(shown(page, '1 line')).toBeVisible();
  await row(page, /Felt hat/).click();
  await press(page, 'Complete all');
  await expect(shown(page, 'A later line corrects this one.')).toBeVisible();
  await expect
    .poll(async () =>
      (await owner.get('/register-lines')).registerLines.map(
        line => line.seller.documentNumber,
      ),
    )
    .toEqual(['', '', '', '12AB', '12AB']);
});
