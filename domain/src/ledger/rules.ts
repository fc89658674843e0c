import type { LedgerEntry, LedgerState } from './schemas';

type Dated = Pick<LedgerEntry, 'dueDate' | 'payoutId'>;

export function entryState(entry: Dated, today: string): LedgerState {
  if (entry.payoutId) return 'paid';
  return entry.dueDate <= today ? 'to_pay' : 'due_later';
}

/** When the negative entry that undoes `first` falls due. */
export const reversalDueDate = (first: Dated, today: string): string =>
  first.payoutId ? today : first.dueDate;
