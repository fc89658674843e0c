import { expect, test } from '@playwright/test';

import {
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';
import { labelsPdf } from '@consign/documents/labels/pdf';
import { receiptSlip } from '@consign/documents/receipts/receipt';
import { slipPdf } from '@consign/documents/slip/pdf';
import { makeSku } from '@consign/domain/items/sku';
import { receiptCode } from '@consign/domain/sales/codes';

import {
  creditCode,
  frenchShop,
  refundedSale,
} from '../packages/documents/test/samples';

import { pdfBarcodes, pdfText } from './printed';

// Poppler draws these PDFs and ZBar reads them: neither shares code with ours.

for (const format of Object.keys(labelFormats) as LabelFormatId[]) {
  test(`every barcode of ${format} labels is read back`, async () => {
    const skus = Array.from({ length: 24 }, (_, i) => makeSku(1001, i * 7919));
    const items = skus.map(sku => ({
      sku,
      title: 'Écharpe',
      brand: '',
      size: '',
      salePrice: 1500,
      registerSeq: 12345,
      consignorNumber: 'D-012',
      enteredOn: '2027-01-15',
    }));
    const pdf = await labelsPdf(items, { format, shop: frenchShop });
    for (const dpi of [203, 300])
      expect(pdfBarcodes(pdf, dpi).sort()).toEqual(skus);
  });
}

test('a receipt’s, a refund’s and a credit note’s barcodes are read back', async () => {
  const printed = (refundId?: string) =>
    slipPdf(receiptSlip(refundedSale(), frenchShop, { refundId, copy: false }));
  expect(pdfBarcodes(await printed())).toEqual([receiptCode(412)]);
  expect(pdfBarcodes(await printed('cash'))).toEqual([receiptCode(413)]);
  expect(pdfBarcodes(await printed('note'))).toEqual([creditCode]);
  expect(pdfText(await printed())).toContain('Écharpe Łódź 14,99 €');
});
