export interface CardStatementRow {
  shopId: string;
  id: string;
  period: string;
  name: string;
  /** The rows that were read, as JSON. The file itself is never kept. */
  entries: string;
  /** Of those rows, so that the same file is loaded once. */
  hash: string;
  createdAt: string;
}

export interface ReconciliationTables {
  cardStatements: CardStatementRow;
}
