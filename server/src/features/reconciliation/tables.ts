export interface CardStatementRow {
  shopId: string;
  id: string;
  period: string;
  name: string;
  /** The rows that were read, as JSON. The file itself is never kept. */
  entries: string;
  /** Of those rows. No month holds the same ones twice. */
  hash: string;
  createdAt: string;
}

export interface ReconciliationTables {
  cardStatements: CardStatementRow;
  /** What a device charged before each change of its fee. */
  pastCardFees: {
    shopId: string;
    deviceId: string;
    endedAt: string;
    feePercent: number;
    feeFixed: number;
  };
}
