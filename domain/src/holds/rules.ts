import { conflict } from '../api/refusal';
import { offerPrice } from '../sales/pricing';
import type { Offer } from '../sales/schemas';

import { holdsReasons } from './reasons';
import type { Deposit, Hold } from './schemas';

export const isOverdue = (
  { status, until }: Pick<Hold, 'status' | 'until'>,
  today: string,
): boolean => status === 'open' && until < today;

/** A held piece sells at the price of the day of the hold, or today's if that is no higher. */
export function offerOnHold(
  hold: Pick<Hold, 'pieces'> | null | undefined,
  itemId: string,
  today: Offer,
): Offer {
  const held = hold?.pieces.find(
    piece => piece.itemId === itemId && piece.saleId === null,
  );
  if (!held || offerPrice(today) <= held.price) return today;
  const { listPrice, promotion, staffMarkdown } = held;
  return { listPrice, promotion, staffMarkdown };
}

export const leftToPay = ({ total, deposited }: Hold): number =>
  Math.max(total - deposited, 0);

/** The deposits that a closed hold has left with its customer, as credit notes. */
export const keptDeposits = ({ status, deposits }: Hold): Deposit[] =>
  status === 'open' ? [] : deposits.filter(deposit => deposit.balance > 0);

/** Refuses a hold that is closed, or that a till is collecting. */
export function requireOpen({ status, pendingSaleId }: Hold): void {
  if (status !== 'open') throw conflict('hold_closed', holdsReasons[status]());
  if (pendingSaleId) {
    throw conflict('payment_in_progress', holdsReasons.beingPaid(), {
      saleId: pendingSaleId,
    });
  }
}

/** `beingPaid` is the sum of its deposits on sales that are still pending. */
export function checkDeposit(
  hold: Hold,
  amount: number,
  beingPaid: number,
): void {
  requireOpen(hold);
  const most = Math.max(leftToPay(hold) - beingPaid, 0);
  if (amount <= most) return;
  const why = holdsReasons.depositTooHigh({ amount: most });
  throw conflict('deposit_too_high', why, { most });
}
