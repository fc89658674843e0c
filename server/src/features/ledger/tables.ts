import type { LedgerEntry } from '@consign/domain/ledger/schemas';

/** `payoutId` is null until the entry is paid; nothing else ever changes. */
export interface LedgerEntryRow extends Omit<LedgerEntry, 'state'> {
  shopId: string;
  /** Empty where there is none. */
  saleId: string;
  itemId: string;
}

export interface LedgerTables {
  ledgerEntries: LedgerEntryRow;
}
