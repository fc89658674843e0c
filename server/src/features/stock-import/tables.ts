export type StockImportTables = object;
