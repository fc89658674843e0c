import { sql } from 'kysely';

import { brandKey } from '@consign/domain/items/suggested-price';
import { sum } from '@consign/domain/money/arithmetic';
import { type SalesFigures, salesFigures } from '@consign/domain/sales/figures';
import type {
  Sale,
  SaleLine,
  Transfer,
  Voucher,
} from '@consign/domain/sales/schemas';

import { insertRows } from '../../db/insert-rows';
import { type Params, prepared } from '../../db/prepared';
import type { ShopWrite } from '../../db/shop-write';
import { creditInvoice } from '../invoices/invoices';
import { appendToJournal } from '../journal/append';

import { customerKey } from './customers';
import { accountToOwners } from './owners';
import type { FactKind, SaleDayRow, SaleLineRow } from './tables';

/** Lines that are sold, refunded or voided under one receipt number. */
export interface Booking {
  kind: FactKind;
  number: number;
  lines: readonly SaleLine[];
  /** They are in the journal, and in no sales figure. */
  vouchers: readonly Voucher[];
  transfers: readonly Transfer[];
}

function figuresOf({ kind, lines }: Booking): SalesFigures {
  const sign = kind === 'sale' ? 1 : -1;
  const total = (amountOf: (line: SaleLine) => number | null) =>
    sum(lines.map(line => sign * (amountOf(line) ?? 0)));
  const net = total(line => line.price);
  return {
    count: kind === 'refund' ? 0 : sign,
    pieces: sign * lines.length,
    gross: kind === 'refund' ? 0 : net,
    refunds: kind === 'refund' ? 0 - net : 0,
    net,
    discounts: total(line => line.discount),
    vat: total(line => line.vat),
    cost: total(line => line.cost),
    commission: total(line => line.commission),
    consignorShare: total(line => line.consignorShare),
  };
}

const eachFigure = <T>(valueOf: (name: keyof SalesFigures) => T) =>
  Object.fromEntries(
    salesFigures.keyof().options.map(name => [name, valueOf(name)]),
  ) as Record<keyof SalesFigures, T>;

const addedToTheDay = eachFigure(
  name =>
    sql<number>`${sql.ref(`saleDays.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
);

const addToDay = prepared(
  (db, { value }: Params<Pick<SaleDayRow, keyof SaleDayRow>>) =>
    db
      .insertInto('saleDays')
      .values({
        shopId: value('shopId'),
        day: value('day'),
        ...eachFigure(value),
      })
      .onConflict(clash =>
        clash.columns(['shopId', 'day']).doUpdateSet(addedToTheDay),
      ),
);

function factsOf(
  write: ShopWrite,
  sale: Sale,
  { kind, number, lines }: Booking,
  journalSeq: number,
): SaleLineRow[] {
  const signed = (amount: number) => (kind === 'sale' ? amount : 0 - amount);
  // Field by field: adding this many to a spread is slow enough to show in a sale.
  return lines.map((line, position) => ({
    itemId: line.itemId,
    sku: line.sku,
    title: line.title,
    brand: line.brand,
    size: line.size,
    condition: line.condition,
    consignorId: line.consignorId,
    popUpId: line.popUpId,
    scheme: line.scheme,
    vatRate: line.vatRate,
    shopId: write.shopId,
    day: write.today,
    journalSeq,
    position,
    kind,
    at: write.now,
    saleId: sale.id,
    number,
    userId: sale.userId,
    customerKey: customerKey(sale.customer),
    method: sale.method,
    brandKey: brandKey(line.brand),
    quantity: signed(1),
    price: signed(line.price),
    discount: signed(line.discount),
    cost: line.cost === null ? null : signed(line.cost),
    vat: signed(line.vat),
    commission: signed(line.commission ?? 0),
    consignorShare: signed(line.consignorShare ?? 0),
  }));
}

const whyRefunded = (transfer: Transfer | undefined) =>
  transfer?.kind === 'refund' && {
    reason: transfer.refundReason,
    approvedBy: transfer.approvedBy,
  };

const journalDetails = ({ lines, vouchers, transfers }: Booking) => ({
  lines: lines.map(({ sku, title, discount, price, scheme, vatRate, vat }) => ({
    sku,
    title,
    discount,
    price,
    scheme,
    vatRate,
    vat,
  })),
  payments: transfers.map(({ id, method, amount }) => ({ id, method, amount })),
  ...whyRefunded(transfers[0]),
  vouchers:
    vouchers.length > 0
      ? vouchers.map(({ id, amount, holdId }) => ({ id, amount, holdId }))
      : undefined,
});

const kindWithoutLines = {
  sale: 'voucher',
  refund: 'voucher_refund',
  void: 'correction',
} as const;

/** Writes lines into the journal, the reports' tables and the ledger. */
export async function bookLines(
  write: ShopWrite,
  sale: Sale,
  booking: Booking,
): Promise<void> {
  const { kind, number, lines } = booking;
  const figures = figuresOf(booking);
  const journalSeq = await appendToJournal(write, {
    kind: lines.length > 0 ? kind : kindWithoutLines[kind],
    number,
    saleId: sale.id,
    amount: figures.net,
    vat: figures.vat,
    details: journalDetails(booking),
  });
  if (kind !== 'sale')
    await creditInvoice(write, sale.id, booking, { number, paidAt: write.now });
  if (lines.length === 0) return;
  await insertRows(
    write.db,
    'saleLines',
    factsOf(write, sale, booking, journalSeq),
  );
  await addToDay(write.db, {
    shopId: write.shopId,
    day: write.today,
    ...figures,
  });
  await accountToOwners(write, sale.id, lines, kind === 'sale');
}
