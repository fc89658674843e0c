import type { TillMethod } from '../sales/methods';

import type { HeldCreditNote } from './cart';

/** What the cashier has chosen above the Pay button. */
export interface PayChoice {
  method: TillMethod;
  /** The part to take now, in a split. Null takes all that is due. */
  part: number | null;
  /** The cash handed over. Null is the exact amount. */
  tendered: number | null;
}

export interface PaymentPlan {
  /** Spent first, in order. */
  credit: { code: string; amount: number }[];
  /** What the credit notes leave to pay. */
  due: number;
  /** Null when credit notes cover everything. */
  payment: { method: TillMethod; amount: number; tendered?: number } | null;
  change: number;
}

/** The payments that one tap on Pay makes toward a balance. */
export function planPayment(
  balance: number,
  creditNotes: readonly HeldCreditNote[],
  choice: PayChoice,
): PaymentPlan {
  let due = balance;
  const credit: PaymentPlan['credit'] = [];
  for (const note of creditNotes) {
    const amount = Math.min(note.balance, due);
    if (amount > 0) credit.push({ code: note.code, amount });
    due -= amount;
  }
  if (due === 0) {
    // No card can be charged nothing, so a free sale is a cash one.
    const free = { method: 'cash', amount: 0 } as const;
    return { credit, due, payment: balance === 0 ? free : null, change: 0 };
  }
  const { method } = choice;
  const amount = Math.min(choice.part ?? due, due);
  const handedOver = method === 'cash' ? (choice.tendered ?? 0) : 0;
  const change = Math.max(handedOver - amount, 0);
  const tendered = change > 0 ? handedOver : undefined;
  return { credit, due, payment: { method, amount, tendered }, change };
}
