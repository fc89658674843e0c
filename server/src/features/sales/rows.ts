import { sum } from '@consign/domain/money/arithmetic';
import type {
  Sale,
  SaleRecord,
  Transfer,
  Voucher,
} from '@consign/domain/sales/schemas';
import { isLive, isPaid } from '@consign/domain/sales/transfers';
import { unsettledOf } from '@consign/domain/sales/unsettled';

import type { ShopWrite } from '../../db/shop-write';

import { customerKey } from './customers';
import type { PaymentRow, SaleRow } from './tables';

const flag = (value: boolean) => (value ? 1 : 0);
const json = (value: object | null) => value && JSON.stringify(value);
const parsed = <T>(text: string | null) =>
  text === null ? null : (JSON.parse(text) as T);

type Changing =
  | 'version'
  | 'status'
  | 'number'
  | 'paidAt'
  | 'voidedAt'
  | 'overpaidReviewed'
  | 'methods'
  | 'unsettled';

/** Where a sale stands in lists. It is set when created, and again when paid. */
export const listedAt = (
  write: ShopWrite,
  sale: Sale,
): Pick<SaleRow, 'day' | 'rank'> => ({
  day: write.today,
  rank: `${write.now} ${String(sale.number ?? 0).padStart(9, '0')} ${sale.id}`,
});

/** The columns that follow every change. */
export function saleState(sale: Sale): Pick<SaleRow, Changing> {
  const used = sale.payments.filter(each => isPaid(each) || isLive(each));
  const methods = new Set([sale.method, ...used.map(each => each.method)]);
  return {
    version: sale.version,
    status: sale.status,
    number: sale.number,
    paidAt: sale.paidAt,
    voidedAt: sale.voidedAt,
    overpaidReviewed: sale.overpaidReviewed,
    methods: [...methods].join(),
    unsettled: flag(unsettledOf(sale).length > 0),
  };
}

export const saleRow = (write: ShopWrite, sale: Sale): SaleRow => ({
  shopId: sale.shopId,
  id: sale.id,
  userId: sale.userId,
  userName: sale.userName,
  customerKey: customerKey(sale.customer),
  customerName: sale.customer?.name ?? '',
  customerEmail: sale.customer?.email ?? '',
  approvedBy: sale.approvedBy,
  till: sale.till,
  holdId: sale.holdId,
  voucherTotal: sum(sale.vouchers.map(voucher => voucher.amount)),
  lines: JSON.stringify(sale.lines),
  total: sale.total,
  createdAt: sale.createdAt,
  ...saleState(sale),
  ...listedAt(write, sale),
});

/** The columns that hold the transfer itself. */
export function transferColumns(
  transfer: Transfer,
): Omit<PaymentRow, 'shopId' | 'id' | 'saleId' | 'position' | 'day'> {
  const payment = transfer.kind === 'payment' ? transfer : null;
  const refund = transfer.kind === 'refund' ? transfer : null;
  return {
    kind: transfer.kind,
    method: transfer.method,
    amount: transfer.amount,
    status: transfer.status,
    providerRef: transfer.providerRef,
    reason: transfer.reason,
    code: transfer.code ?? null,
    consignorId: transfer.consignorId ?? null,
    deviceId: transfer.deviceId,
    link: transfer.link,
    card: json(transfer.card),
    userId: transfer.userId,
    confirmedBy: transfer.confirmedBy,
    confirmedByUserId: transfer.confirmedByUserId,
    deviceCheck: json(transfer.check),
    createdAt: transfer.createdAt,
    paidAt: transfer.paidAt,
    voided: flag(transfer.voided),
    drawerId: transfer.drawerId,
    applied: payment?.applied ?? refund?.value ?? 0,
    tendered: payment?.tendered ?? null,
    notResident: flag(payment?.notResident ?? false),
    refundReason: refund?.refundReason ?? null,
    refundApprovedBy: refund?.approvedBy ?? null,
    insteadOf: (transfer.kind === 'return' && transfer.insteadOf) || null,
    neverCame: flag(transfer.neverCame ?? false),
    itemIds: json(refund?.itemIds ?? null),
    number: refund?.number ?? null,
  };
}

function toTransfer(row: PaymentRow): Transfer {
  const fields = {
    id: row.id,
    method: row.method,
    amount: row.amount,
    status: row.status,
    providerRef: row.providerRef,
    reason: row.reason,
    ...(row.code !== null && { code: row.code }),
    ...(row.consignorId !== null && { consignorId: row.consignorId }),
    deviceId: row.deviceId,
    link: row.link,
    card: parsed<Transfer['card']>(row.card),
    userId: row.userId,
    confirmedBy: row.confirmedBy,
    confirmedByUserId: row.confirmedByUserId,
    check: parsed<Transfer['check']>(row.deviceCheck),
    createdAt: row.createdAt,
    paidAt: row.paidAt,
    voided: row.voided === 1,
    drawerId: row.drawerId,
    ...(row.neverCame === 1 && { neverCame: true as const }),
  };
  const { kind, applied, tendered, number, insteadOf, refundReason } = row;
  const approvedBy = row.refundApprovedBy;
  if (kind === 'payment') {
    const notResident = row.notResident === 1;
    return { kind, applied, tendered, notResident, ...fields };
  }
  if (kind === 'return')
    return { kind, ...fields, ...(insteadOf && { insteadOf }) };
  const itemIds = parsed<string[]>(row.itemIds) ?? [];
  return {
    kind,
    itemIds,
    value: applied,
    number,
    ...fields,
    ...(refundReason && { refundReason }),
    ...(approvedBy && { approvedBy }),
  };
}

type StoredSale = Omit<SaleRow, 'day' | 'rank' | 'methods' | 'unsettled'>;

export function toSaleRecord(
  row: StoredSale,
  paymentRows: readonly PaymentRow[],
  vouchers: Voucher[],
): SaleRecord {
  const transfers = paymentRows.map(toTransfer);
  const { customerName: name, customerEmail: email } = row;
  return {
    id: row.id,
    shopId: row.shopId,
    version: row.version,
    userId: row.userId,
    userName: row.userName,
    customer: row.customerKey === null ? null : { name, email },
    approvedBy: row.approvedBy,
    till: row.till,
    holdId: row.holdId,
    vouchers,
    lines: JSON.parse(row.lines) as SaleRecord['lines'],
    total: row.total,
    status: row.status,
    number: row.number,
    createdAt: row.createdAt,
    paidAt: row.paidAt,
    voidedAt: row.voidedAt,
    overpaidReviewed: row.overpaidReviewed,
    payments: transfers.filter(transfer => transfer.kind === 'payment'),
    refunds: transfers.filter(transfer => transfer.kind === 'refund'),
    returns: transfers.filter(transfer => transfer.kind === 'return'),
  };
}
