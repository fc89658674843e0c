import { sum } from '../money/arithmetic';
import type { TillMethod } from '../sales/methods';
import type { PaymentRequest } from '../sales/requests';

/** A tender from behind the fifth button. It is chosen for one payment only. */
export type OtherTender =
  | { method: 'cheque' | 'transfer'; reference?: string }
  | {
      method: 'consignor_balance';
      consignorId: string;
      name: string;
      /** What the consignor can spend. */
      funds: number;
    };

/** What the cashier has chosen above the Pay button, beside one of its four methods. */
export interface PayChoice {
  /** The part to take now, in a split. Null takes all that is due. */
  part: number | null;
  /** The cash handed over. Null is the exact amount. */
  tendered: number | null;
  other: OtherTender | null;
}

export const plainChoice: PayChoice = {
  part: null,
  tendered: null,
  other: null,
};

export interface PaymentPlan {
  /** Spent first, in order. */
  credit: { code: string; amount: number }[];
  /** What the credit notes leave to pay. */
  due: number;
  /** Null when credit notes cover everything. */
  payment:
    | (Pick<
        PaymentRequest,
        'method' | 'tendered' | 'reference' | 'consignorId'
      > & { amount: number })
    | null;
}

/** The payments that one tap on Pay makes toward a balance. */
export function planPayment(
  balance: number,
  credit: PaymentPlan['credit'],
  { method, part, tendered, other }: PayChoice & { method: TillMethod },
): PaymentPlan {
  const due = balance - sum(credit.map(note => note.amount));
  const paying = (payment: PaymentPlan['payment']) => ({
    credit,
    due,
    payment,
  });
  // No card can be charged nothing, so a free sale is a cash one.
  if (due === 0)
    return paying(balance === 0 ? { method: 'cash', amount: 0 } : null);

  const amount = Math.min(part ?? due, due);
  if (other?.method === 'consignor_balance') {
    const { consignorId, funds } = other;
    return paying({
      method: other.method,
      consignorId,
      amount: Math.min(amount, funds),
    });
  }
  if (other) return paying({ ...other, amount });
  const givesChange =
    method === 'cash' && tendered !== null && tendered > amount;
  return paying({
    method,
    amount,
    tendered: givesChange ? tendered : undefined,
  });
}
