import { notFound } from '@consign/domain/api/refusal';
import type { FileReply } from '@consign/domain/api/route';
import { readInvoice } from '@consign/domain/marketplace/read-invoice';
import { marketplaceReasons } from '@consign/domain/marketplace/reasons';
import type { Order } from '@consign/domain/marketplace/schemas';

import type { Context } from '../../context';
import { type Writer, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { pdfText } from '../files/pdf-text';

import { changeOrder, readOrder } from './orders';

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
  if (!file) throw notFound(marketplaceReasons.noInvoice());
  return {
    name: `invoice-${invoice?.number ?? orderId}.pdf`,
    type: 'application/pdf',
    bytes: file.pdf,
  };
}
