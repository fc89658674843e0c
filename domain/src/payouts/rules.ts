import { conflict } from '../api/refusal';
import { sum } from '../money/arithmetic';
import { formatMoney } from '../money/format';

import type { PayoutRequest } from './schemas';

interface Entry {
  id: string;
  amount: number;
}

/** `P000012` */
export const payoutReference = (number: number): string =>
  `P${String(number).padStart(6, '0')}`;

export const totalOf = (entries: readonly Entry[]): number =>
  sum(entries.map(entry => entry.amount));

/** The chosen entries of those that are due, and every negative one. */
export const entriesTaken = <E extends Entry>(
  due: readonly E[],
  isChosen: (id: string) => boolean,
): E[] => due.filter(entry => entry.amount < 0 || isChosen(entry.id));

/** The entries that a request pays, out of those that are due and unpaid. */
export function planPayout<E extends Entry>(
  due: readonly E[],
  request: Pick<PayoutRequest, 'entryIds' | 'expectedAmount'>,
): E[] {
  const dueIds = new Set(due.map(entry => entry.id));
  const chosen = request.entryIds ? new Set(request.entryIds) : dueIds;
  if ([...chosen].some(id => !dueIds.has(id))) {
    throw conflict(
      'entry_not_due',
      'One of these entries is already paid, or is not due yet. Nothing was paid.',
    );
  }
  const entries = entriesTaken(due, id => chosen.has(id));
  const amount = totalOf(entries);
  if (amount <= 0) {
    throw conflict(
      'nothing_due',
      amount < 0
        ? `Refunds outweigh these sales by ${formatMoney(-amount)}, which is carried forward.`
        : 'There is nothing to pay.',
    );
  }
  if ((request.expectedAmount ?? amount) !== amount) {
    throw conflict(
      'amount_changed',
      `The amount is now ${formatMoney(amount)}. Nothing was paid: check it and confirm again.`,
    );
  }
  return entries;
}
