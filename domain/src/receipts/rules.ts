import { conflict, notFound } from '../api/refusal';
import type { MoneyReturn, Refund, Sale } from '../sales/schemas';

import { receiptsReasons } from './reasons';

export interface Receipt {
  /** Money returned that a sale did not need has no number of its own. */
  number: number | null;
  paidAt: string;
  /** Set unless it is the sale's own receipt. */
  givenBack?: Refund | MoneyReturn;
}

/** The sale's receipt, or that of one of its refunds or returns. */
export function findReceipt(sale: Sale, refundId?: string): Receipt {
  const givenBack = [...sale.refunds, ...sale.returns].find(
    each => each.id === refundId,
  );
  if (refundId && !givenBack) throw notFound(receiptsReasons.refundNotFound());
  const subject = givenBack ?? sale;
  if (subject.paidAt === null) {
    throw conflict('no_receipt', receiptsReasons.notPaidYet());
  }
  const number = 'number' in subject ? subject.number : null;
  return { number, paidAt: subject.paidAt, givenBack };
}
