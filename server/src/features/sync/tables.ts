export type SyncTables = object;
