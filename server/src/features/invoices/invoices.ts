import { randomUUID } from 'node:crypto';

import { invoiceNote, invoiceSheet } from '@consign/documents/invoices/invoice';
import type { Letterhead } from '@consign/documents/letterhead';
import { badInput, conflict } from '@consign/domain/api/refusal';
import { invoicesReasons } from '@consign/domain/invoices/reasons';
import {
  type Invoice,
  type InvoiceContent,
  invoiceContent,
  type InvoiceCustomer,
  invoiceReference,
} from '@consign/domain/invoices/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import type { Sale, SaleLine, Voucher } from '@consign/domain/sales/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { letterheadOf } from '../accounts/letterhead';
import { type Attachment, findMail, queueMail } from '../mail/outbox';

import type { InvoiceRow } from './tables';

interface Goods {
  lines: readonly SaleLine[];
  vouchers: readonly Voucher[];
}

export const contentOf = (row: Pick<InvoiceRow, 'content'>): InvoiceContent =>
  JSON.parse(row.content) as InvoiceContent;

export const invoiceAttachment = (
  content: InvoiceContent,
  shop: Letterhead,
): Attachment => ({
  name: `${invoiceReference(content.number)}.pdf`,
  sheet: invoiceSheet(content, shop),
});

const rowsOf = (db: Db, shopId: string, saleId: string) =>
  db
    .selectFrom('invoices')
    .select(['content', 'mailId'])
    .where('shopId', '=', shopId)
    .where('saleId', '=', saleId)
    .orderBy('number')
    .execute();

export async function readInvoices(
  db: Db,
  shopId: string,
  saleId: string,
): Promise<Invoice[]> {
  const invoices: Invoice[] = [];
  for (const row of await rowsOf(db, shopId, saleId)) {
    const { receipt, lines, vouchers, ...shown } = contentOf(row);
    invoices.push({ ...shown, mail: await findMail(db, shopId, row.mailId) });
  }
  return invoices;
}

async function addInvoice(
  write: ShopWrite,
  saleId: string,
  { lines, vouchers }: Goods,
  fields: Pick<InvoiceContent, 'id' | 'credits' | 'customer' | 'receipt'>,
): Promise<void> {
  const { db, shopId } = write;
  const { last } = await db
    .selectFrom('invoices')
    .select(row => row.fn.max<number | null>('number').as('last'))
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  const content = invoiceContent.parse({
    ...fields,
    number: write.numberAfter(last ?? 0),
    createdAt: write.now,
    lines,
    vouchers,
    total:
      sum(lines.map(line => line.price)) +
      sum(vouchers.map(voucher => voucher.amount)),
  });
  const letterhead = letterheadOf(write.shop);
  const mail =
    content.customer.email &&
    (await queueMail(write, {
      to: content.customer.email,
      ...invoiceNote(content, letterhead),
      attachment: invoiceAttachment(content, letterhead),
    }));
  await db
    .insertInto('invoices')
    .values({
      shopId,
      id: content.id,
      number: content.number,
      saleId,
      day: write.today,
      content: JSON.stringify(content),
      letterhead: JSON.stringify(letterhead),
      mailId: mail ? mail.id : null,
    })
    .execute();
}

/** Corrects a sale's invoice, if it has one, for what is refunded or voided. */
export async function creditInvoice(
  write: ShopWrite,
  saleId: string,
  goods: Goods,
  receipt: InvoiceContent['receipt'],
): Promise<void> {
  const [first] = await rowsOf(write.db, write.shopId, saleId);
  if (!first) return;
  const { number, customer } = contentOf(first);
  await addInvoice(write, saleId, goods, {
    id: randomUUID(),
    credits: number,
    customer,
    receipt,
  });
}

export async function makeInvoice(
  write: ShopWrite,
  sale: Sale,
  { id, ...customer }: InvoiceCustomer & { id: string },
): Promise<void> {
  const [first] = (await rowsOf(write.db, write.shopId, sale.id)).map(
    contentOf,
  );
  if (first?.id === id) return;
  if (first)
    throw conflict(
      'already_invoiced',
      invoicesReasons.alreadyMade({ number: first.number }),
    );
  const { number, paidAt } = sale;
  if (number === null || paidAt === null || sale.voidedAt)
    throw conflict('sale_not_paid', invoicesReasons.notPaid());
  const { address, registrationNumber, practice } = write.shop;
  if (!practice && !(address && registrationNumber))
    throw badInput(invoicesReasons.shopIncomplete());

  await addInvoice(write, sale.id, sale, {
    id,
    credits: null,
    customer,
    receipt: { number, paidAt },
  });
  for (const refund of sale.refunds) {
    if (refund.number === null || refund.paidAt === null) continue;
    const goods = {
      lines: sale.lines.filter(line => refund.itemIds.includes(line.itemId)),
      vouchers: sale.vouchers.filter(each => refund.itemIds.includes(each.id)),
    };
    await creditInvoice(write, sale.id, goods, {
      number: refund.number,
      paidAt: refund.paidAt,
    });
  }
}
