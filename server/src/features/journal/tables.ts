import type { JournalEntry } from '@consign/domain/journal/schemas';

export interface JournalRow extends JournalEntry {
  shopId: string;
  /** JSON: the lines and payments, or what was corrected or counted. */
  details: string;
}

export interface JournalTables {
  journal: JournalRow;
}
