import { conflict, notFound } from '../api/refusal';
import type { MoneyReturn, Refund, Sale, Voucher } from '../sales/schemas';

import { receiptsReasons } from './reasons';
import type { ReceiptSubject } from './schemas';

type GiftCard = Voucher & { code: string };

/** Those that can still be spent. A deposit's paper comes from its hold: a slip, then a credit note. */
export const giftCardsOf = (sale: Sale): GiftCard[] =>
  sale.vouchers.filter(
    (each): each is GiftCard =>
      each.holdId === null && each.code !== null && each.balance > 0,
  );

export interface Receipt {
  /** Of the sale, the refund, the return or the gift card. */
  id: string;
  /** Money returned that a sale did not need has no number of its own. */
  number: number | null;
  paidAt: string;
  /** Set unless it is the sale's own receipt. */
  givenBack?: Refund | MoneyReturn;
  giftCard?: GiftCard;
}

/** The sale's receipt, or that of one of its refunds or returns, or a gift card. */
export function findReceipt(
  sale: Sale,
  { refundId, voucherId }: ReceiptSubject,
): Receipt {
  const givenBack = [...sale.refunds, ...sale.returns].find(
    each => each.id === refundId,
  );
  if (refundId && !givenBack) throw notFound(receiptsReasons.refundNotFound());
  const giftCard = giftCardsOf(sale).find(each => each.id === voucherId);
  if (voucherId && !giftCard) throw notFound(receiptsReasons.noGiftCard());
  const subject = givenBack ?? sale;
  if (subject.paidAt === null) {
    throw conflict('no_receipt', receiptsReasons.notPaidYet());
  }
  const number = 'number' in subject ? subject.number : null;
  const { id } = giftCard ?? subject;
  return { id, number, paidAt: subject.paidAt, givenBack, giftCard };
}
