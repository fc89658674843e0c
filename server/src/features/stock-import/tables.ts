export interface Tally {
  count: number;
  total: number;
  consigned: number;
}

export interface StockImportTables {
  /** The rows of each file that are in stock already. */
  importedRows: { shopId: string; fileHash: string; fileRow: number };
  /** What each import has brought in, over all its attempts. */
  stockImports: Tally & { shopId: string; id: string };
}
