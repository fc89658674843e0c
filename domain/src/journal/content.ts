import type { JournalEntry } from './schemas';

export type JournalContent = Omit<JournalEntry, 'seq' | 'hash'> & {
  details: string;
};

/** What an entry's hash covers. Changing this would break every saved chain. */
export const journalText = (entry: JournalContent): string =>
  JSON.stringify([
    entry.kind,
    entry.at,
    entry.day,
    entry.number,
    entry.saleId,
    entry.userId,
    entry.amount,
    entry.vat,
    entry.grandTotal,
  ]) + entry.details;
