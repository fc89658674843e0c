export interface StockImportTables {
  /** The rows of each file that are in stock already. */
  importedRows: { shopId: string; fileHash: string; fileRow: number };
}
