export type ReconciliationTables = object;
