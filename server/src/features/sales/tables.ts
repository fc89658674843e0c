import type { AnswerReason } from '@consign/domain/card-devices/answer';
import type { CardLink } from '@consign/domain/card-devices/links';
import type { Condition } from '@consign/domain/items/schemas';
import type { SalesFigures } from '@consign/domain/sales/figures';
import type { PaymentMethod } from '@consign/domain/sales/methods';
import type { RefundReason } from '@consign/domain/sales/refund-reasons';
import type {
  AnswerSource,
  LineScheme,
  PaymentStatus,
  SaleStatus,
  TransferKind,
} from '@consign/domain/sales/schemas';

export interface SaleRow {
  shopId: string;
  id: string;
  version: number;
  userId: string;
  userName: string;
  customerKey: string | null;
  customerName: string;
  customerEmail: string;
  approvedBy: string | null;
  till: number | null;
  holdId: string | null;
  /** The part of `total` that is gift cards and deposits. */
  voucherTotal: number;
  /** JSON. Reports read `saleLines` instead. */
  lines: string;
  total: number;
  status: SaleStatus;
  number: number | null;
  createdAt: string;
  paidAt: string | null;
  voidedAt: string | null;
  overpaidReviewed: number;
  /** The shop's day when it was paid or, until then, created. */
  day: string;
  /** Its time, number and id, which order a day's list. */
  rank: string;
  /** The methods that paid, or else the one that was tried, joined by commas. */
  methods: string;
  unsettled: 0 | 1;
}

/** A payment, a refund or a return. `amount` is never negative: see `kind`. */
export interface PaymentRow {
  shopId: string;
  id: string;
  saleId: string;
  kind: TransferKind;
  /** Rises within a sale, from 1 for its first payment. */
  position: number;
  method: PaymentMethod;
  amount: number;
  status: PaymentStatus;
  providerRef: string | null;
  reason: AnswerReason | null;
  code: string | null;
  consignorId: string | null;
  deviceId: string | null;
  link: CardLink | null;
  /** JSON. */
  card: string | null;
  userId: string;
  confirmedBy: AnswerSource | null;
  confirmedByUserId: string | null;
  /** JSON. */
  deviceCheck: string | null;
  createdAt: string;
  paidAt: string | null;
  /** The shop's day when it was paid or, until then, created. */
  day: string;
  voided: 0 | 1;
  drawerId: string | null;
  /** What it counts for: a payment's part of the total, or a refund's lines. */
  applied: number;
  tendered: number | null;
  notResident: 0 | 1;
  refundReason: RefundReason | null;
  refundApprovedBy: string | null;
  insteadOf: PaymentMethod | null;
  neverCame: 0 | 1;
  /** JSON, on a refund. */
  itemIds: string | null;
  number: number | null;
}

export type FactKind = 'sale' | 'refund' | 'void';

/**
 * One line that was sold, refunded or voided, on the day that this happened.
 * Amounts are negated on the last two, so any report is a plain sum.
 */
export interface SaleLineRow {
  shopId: string;
  day: string;
  journalSeq: number;
  position: number;
  kind: FactKind;
  at: string;
  saleId: string;
  /** The receipt's: the refund's own on a refund. */
  number: number;
  /** Who made the sale. */
  userId: string;
  customerKey: string | null;
  /** The sale's main method. */
  method: PaymentMethod;
  itemId: string;
  sku: string;
  title: string;
  brand: string;
  brandKey: string;
  size: string;
  condition: Condition | null;
  consignorId: string | null;
  popUpId: string | null;
  scheme: LineScheme;
  vatRate: number;
  /** 1 or −1. */
  quantity: number;
  price: number;
  discount: number;
  /** Null when not known, which a margin line counts as 0. */
  cost: number | null;
  vat: number;
  commission: number;
  consignorShare: number;
}

/** Running totals of `saleLines`. */
export interface SaleDayRow extends SalesFigures {
  shopId: string;
  day: string;
}

export interface CustomerRow {
  shopId: string;
  /** The e-mail address, or else the folded name. */
  key: string;
  name: string;
  email: string;
  /** Both, folded. */
  search: string;
}

export interface CreditNoteRow {
  shopId: string;
  code: string;
  saleId: string;
  amount: number;
  balance: number;
  createdAt: string;
  /** Set on a note that the customer paid for. */
  voucherId: string | null;
}

/** Every change to a credit note's balance, so that any period is a plain sum. */
export interface CreditNoteMoveRow {
  shopId: string;
  day: string;
  at: string;
  /** The payment, refund, return or voucher that caused it. */
  sourceId: string;
  kind: 'sold' | 'issued' | 'spent' | 'restored' | 'cancelled';
  code: string;
  saleId: string;
  /** Negative when spent or cancelled. */
  amount: number;
}

export interface VoucherRow {
  shopId: string;
  id: string;
  saleId: string;
  position: number;
  holdId: string | null;
  amount: number;
  state: 'pending' | 'issued' | 'cancelled';
  code: string | null;
}

export interface DiscountApprovalRow {
  shopId: string;
  id: string;
  ownerId: string;
  staffId: string;
  /** JSON. */
  itemIds: string;
  discount: number;
  expiresAt: string;
}

export interface SalesTables {
  sales: SaleRow;
  payments: PaymentRow;
  saleLines: SaleLineRow;
  saleDays: SaleDayRow;
  customers: CustomerRow;
  formerSellers: { shopId: string; userId: string; name: string };
  creditNotes: CreditNoteRow;
  creditNoteMoves: CreditNoteMoveRow;
  vouchers: VoucherRow;
  discountApprovals: DiscountApprovalRow;
}
