import { conflict } from '../api/refusal';
import type { Reason } from '../language/reason';
import { sum } from '../money/arithmetic';
import { CASH_LIMIT } from '../sales/methods';

import { payoutsReasons } from './reasons';
import type { PayoutMethod, PayoutRequest } from './schemas';
import { type AccountHolder, sepaProblem } from './sepa';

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
    throw conflict('entry_not_due', payoutsReasons.entryNotDue());
  }
  const entries = entriesTaken(due, id => chosen.has(id));
  const amount = totalOf(entries);
  if (amount <= 0) {
    throw conflict(
      'nothing_due',
      amount < 0
        ? payoutsReasons.carriedForward({ amount: -amount })
        : payoutsReasons.nothingDue(),
    );
  }
  if ((request.expectedAmount ?? amount) !== amount) {
    throw conflict('amount_changed', payoutsReasons.amountChanged({ amount }));
  }
  return entries;
}

/** Why a method cannot be used, or null if it can. `amount` counts the cash already paid to them that day. */
export function methodProblem(
  method: PayoutMethod,
  amount: number,
  shop: AccountHolder,
  consignor: AccountHolder,
): Reason | null {
  if (method === 'sepa_file') return sepaProblem(shop, consignor);
  return method === 'cash' && amount > CASH_LIMIT
    ? payoutsReasons.overCashLimit({ limit: CASH_LIMIT })
    : null;
}
