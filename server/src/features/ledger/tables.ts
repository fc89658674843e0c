export type LedgerTables = object;
