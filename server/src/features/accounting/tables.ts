import type { AccountantNote } from '@consign/domain/accounting/schemas';

export interface AccountingTables {
  accountantNotes: AccountantNote;
}
