import { badInput, notFound } from '@consign/domain/api/refusal';
import type { FileReply } from '@consign/domain/api/route';
import { readInvoice } from '@consign/domain/marketplace/read-invoice';
import type { Order } from '@consign/domain/marketplace/schemas';

import type { Context } from '../../context';
import { type Writer, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { changeOrder, readOrder } from './orders';

const MAX_PAGES = 20;

async function pdfText(pdf: Uint8Array): Promise<string> {
  const { extractText, getDocumentProxy } = await import('unpdf');
  // The reader takes over the bytes that it is given, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(pdf), {
    verbosity: 0,
  }).catch((error: unknown) => {
    const locked = error instanceof Error && error.name === 'PasswordException';
    throw badInput(
      locked
        ? 'This PDF needs a password. Save a copy without one.'
        : 'This file is not a PDF, or is damaged.',
    );
  });
  try {
    if (document.numPages > MAX_PAGES)
      throw badInput(`An invoice can have at most ${MAX_PAGES} pages.`);
    // Without text, as in a scan, the file is kept and the user types its figures.
    const { text } = await extractText(document).catch(() => ({ text: [] }));
    return text.join('\n').replace(/[\0\ud800-\udfff]/gu, '');
  } finally {
    await document.loadingTask.destroy();
  }
}

/** Keeps an order's invoice, with what could be read from it. */
export async function saveInvoice(
  ctx: Context,
  writer: Writer,
  orderId: string,
  bytes: Uint8Array,
): Promise<Order> {
  const invoice = JSON.stringify(readInvoice(await pdfText(bytes)));
  const pdf = Buffer.from(bytes);
  return writeShop(ctx, writer, async write => {
    const order = await changeOrder(write, orderId, {
      invoiceStatus: 'received',
      invoice,
      invoiceConfirmed: 0,
    });
    await write.db
      .insertInto('marketplaceInvoices')
      .values({ shopId: write.shopId, orderId, pdf })
      .onConflict(clash =>
        clash.columns(['shopId', 'orderId']).doUpdateSet({ pdf }),
      )
      .execute();
    return order;
  });
}

export async function readInvoiceFile(
  db: Db,
  shopId: string,
  orderId: string,
): Promise<FileReply> {
  const { invoice } = await readOrder(db, shopId, orderId);
  const file = await db
    .selectFrom('marketplaceInvoices')
    .select('pdf')
    .where('shopId', '=', shopId)
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  if (!file) throw notFound('invoice');
  return {
    name: `invoice-${invoice?.number ?? orderId}.pdf`,
    type: 'application/pdf',
    bytes: file.pdf,
  };
}
