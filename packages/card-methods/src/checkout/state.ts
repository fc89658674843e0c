import type { PaymentMethod } from '@consign/domain/sales/methods';
import type { Payment, Sale } from '@consign/domain/sales/schemas';
import type { CartRequest } from '@consign/domain/till/cart-request';

import type { OutboxStatus } from '../flow/answer-outbox';
import type { Attempt } from '../flow/payment-flow';

export type Phase =
  /** The till waits for the cashier. */
  | 'ready'
  /** A tap is being dealt with, and no money is on its way to the server. */
  | 'working'
  | 'sending'
  /** A try got no reply, so the same request is being sent again. */
  | 'retrying';

/** A payment, refund or return on its way to the server. */
export interface Write {
  id: string;
  saleId: string;
  kind: 'payment' | 'refund' | 'return';
  method: PaymentMethod;
  amount: number;
  /** What is sold, if this write creates its sale. */
  lineIds: string[];
}

/** A write whose reply never came. It is asked about, and never sent again. */
export interface UnansweredWrite extends Write {
  /** `replaced`: not saved, and made again since, so it matters only if it arrives after all. */
  outcome: 'unknown' | 'saved' | 'not_saved' | 'replaced';
}

/** The latest sale made from this till's cart. Each try at paying is a new one. */
export interface CartSale {
  id: string;
  /** It is not settled, so the cart cannot change. */
  holdsCart: boolean;
  /** Null for a sale begun by an earlier release. */
  request: CartRequest | null;
  /** The declined sale that this one tries again. */
  retryOf?: string;
}

export interface CheckoutState {
  phase: Phase;
  write: Write | null;
  unanswered: UnansweredWrite[];
  cartSale: CartSale | null;
  /** The last transfer begun here: its change and receipt are this till's to give. */
  lastSentId: string | null;
  /** The transfer on screen was saved by a try that had got no reply. */
  recoveredId: string | null;
  slip: { transferId: string; text: string } | null;
  /** The cashier tapped Cancel while a device had this transfer's amount. */
  stoppingId: string | null;
  /** Sales left while their card could still answer, until paid or looked at again. */
  setAside: string[];
  /** The newest known copy of the last few sales, oldest first. */
  sales: Sale[];
  attempts: Record<string, Attempt | undefined>;
  outbox: OutboxStatus;
}

export const initialCheckout: CheckoutState = {
  phase: 'ready',
  write: null,
  unanswered: [],
  cartSale: null,
  lastSentId: null,
  recoveredId: null,
  slip: null,
  stoppingId: null,
  setAside: [],
  sales: [],
  attempts: {},
  outbox: { waiting: [], cutOff: false },
};

/** What outlives the app. A device's answers are saved apart, by the answer outbox. */
export const savedCheckoutKeys = [
  'write',
  'unanswered',
  'cartSale',
  'lastSentId',
  'slip',
  'setAside',
] as const satisfies (keyof CheckoutState)[];

export const knownSale = (
  state: CheckoutState,
  saleId: string | undefined,
): Sale | undefined => state.sales.find(({ id }) => id === saleId);

export const cartIsHeld = (state: CheckoutState): boolean =>
  state.cartSale?.holdsCart ?? false;

/** This till still has the cart that the sale was made from. */
export const hasCartOf = (
  { cartSale }: Pick<CheckoutState, 'cartSale'>,
  saleId: string,
): boolean => cartSale?.id === saleId || cartSale?.retryOf === saleId;

/** The payment whose device's refusal ended the sale. */
export function deviceRefusal({ status, payments }: Sale): Payment | undefined {
  const last = payments[payments.length - 1];
  const refused = last?.status === 'declined' && last.confirmedBy !== 'hand';
  return status === 'failed' && refused ? last : undefined;
}

/** The sale that the cashier must finish or leave before using the till. */
export function saleToFinish(state: CheckoutState): string | undefined {
  if (state.phase === 'retrying') return state.write?.saleId;
  return state.phase === 'ready' && cartIsHeld(state)
    ? state.cartSale?.id
    : undefined;
}
