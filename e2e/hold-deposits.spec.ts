import { randomUUID } from 'node:crypto';

import { holdWithDeposits } from './hold-steps';
import { pdfBarcodes, pdfText, printedPdf } from './printed';
import { expect, phone, tablet, test } from './support/fixtures';
import { tillOn } from './till-steps';

for (const [device, size] of Object.entries({ phone, tablet })) {
  test.describe(`on a ${device}`, () => {
    test.beforeEach(({ page }) => page.setViewportSize(size));

    test('each deposit of a released hold is refunded in turn', async ({
      page,
      owner,
      shot,
    }) => {
      const { holdId } = await holdWithDeposits(owner, [5000, 3000], 12);
      const till = tillOn(page);
      async function refund(amount: string) {
        await till.press(`Refund ${amount}`);
        await till.press('Changed their mind');
        await till.press('Done');
      }
      await page.goto(`holds/${holdId}`);
      await till.press('Release');
      await expect(
        page.getByText(/2 deposits, to refund one at/),
      ).toBeVisible();
      await shot(`release-${device}`);
      await till.press('Refund it');
      await refund('€50.00');
      const owed = page.getByText(/The customer still has €30.00/);
      await expect(owed).toBeInViewport();
      await shot(`deposit-left-${device}`);

      await page.reload();
      await till.press('Refund this deposit');
      await refund('€30.00');
      await expect(page.getByText(/This hold was released/)).toBeVisible();
      await expect(owed).toBeHidden();
      expect((await owner.get('/drawer')).expectedCash).toBe(0);
    });

    test('the rest of a partly spent deposit leaves as a note that scans', async ({
      page,
      owner,
      shot,
    }) => {
      const { holdId, coat, belt } = await holdWithDeposits(owner, [5000]);
      const lines = [{ itemId: belt.id }];
      const sale = await owner.post('/sales', {
        id: randomUUID(),
        holdId,
        lines,
      });
      const till = tillOn(page);
      // While the hold is open, its deposit pays for nothing else.
      await page.goto(`sales/${sale.id}`);
      await expect(page.getByText(/Inès: €70.00 left to pay/)).toBeVisible();
      await expect(till.button('Print the note')).toBeHidden();

      await page.goto(`holds/${holdId}`);
      await till.press('Release');
      await expect(
        page.getByText(/€30.00 .* cannot be refunded/),
      ).toBeVisible();
      await expect(till.button('Refund it')).toBeHidden();
      await shot(`release-spent-${device}`);
      await till.press('Keep as a credit note');
      await expect(till.button('Print the note')).toBeInViewport();
      await expect(till.button('Refund this deposit')).toBeHidden();
      const note = await printedPdf(page, () => till.press('Print the note'));
      expect(pdfText(note)).toContain('Left to spend €30.00');
      await shot(`note-kept-${device}`);

      await till.open(coat);
      await till.add(coat);
      await till.scan(pdfBarcodes(note)[0]);
      await expect(till.pay).toContainText('Pay €70.00');
    });

    test('a deposit that a collection did not need is handed over, then or from its sale', async ({
      page,
      owner,
      shot,
    }) => {
      const { holdId } = await holdWithDeposits(owner, [5000, 3000]);
      const [, spare] = (await owner.get(`/holds/${holdId}`)).deposits;
      const till = tillOn(page);
      async function handOver(where: string) {
        await expect(
          page.getByText(/€30.00 stays on credit note/),
        ).toBeVisible();
        await shot(`${where}-${device}`);
        const note = await printedPdf(page, () => till.press('Print the note'));
        expect(pdfBarcodes(note)).toEqual([spare.code]);
      }
      await page.goto(`holds/${holdId}`);
      await till.press(/^Collect/);
      await till.press(/^Add discount/);
      await till.choose('Agreed price');
      await page.getByLabel('The customer pays').fill('50');
      await till.press('Apply');
      await till.press('Pay €50.00 by credit note');
      await handOver('spare-deposit');
      await page.goto(`sales/${spare.saleId}`);
      await handOver('deposit-sale');
    });
  });
}
