export type AccountingTables = object;
