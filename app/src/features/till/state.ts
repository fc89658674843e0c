import type { Hold } from '@consign/domain/holds/schemas';
import type { Reason } from '@consign/domain/language/reason';
import type { FinishedSale } from '@consign/domain/till/availability';
import { type Cart, emptyCart } from '@consign/domain/till/cart';
import { type PayChoice, plainChoice } from '@consign/domain/till/payment-plan';

export interface ParkedCart {
  id: string;
  name: string;
  cart: Cart;
}

export type NoticeAction =
  | { name: 'undo'; cart: Cart }
  | { name: 'add-again'; readings: string[] }
  | { name: 'same-customer'; parkedId: string }
  | { name: 'print-slip'; hold: Hold }
  | { name: 'open-sale'; saleId: string; finished: boolean };

/** What has just happened to the cart. The next change replaces it. */
export interface Notice {
  reason: Reason;
  warns?: boolean;
  /** It cannot wait until the till is in sight again. */
  urgent?: boolean;
  action?: NoticeAction;
}

/** A code that put nothing in the cart. Its warning outlasts later scans. */
export interface MissedScan extends Notice {
  readings: string[];
  /** Its piece is the next customer's, so the warning outlasts the sale too. */
  duringPayment?: boolean;
}

export interface TillState {
  cart: Cart;
  parked: ParkedCart[];
  choice: PayChoice;
  lastSale: FinishedSale | null;
  notice: Notice | null;
  missed: MissedScan[];
  /** Pieces taken out of this cart, whose labels may still lie under the camera. */
  removedIds: string[];
  /** Codes scanned on a sale's last screen, for the till to take. */
  passedScans: string[][];
}

export const initialTill: TillState = {
  cart: emptyCart,
  parked: [],
  choice: plainChoice,
  lastSale: null,
  notice: null,
  missed: [],
  removedIds: [],
  passedScans: [],
};
