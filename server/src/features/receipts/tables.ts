/** One print or e-mail of a receipt. */
export interface ReceiptIssueRow {
  shopId: string;
  id: string;
  /** The sale's, the refund's or the return's id. */
  subjectId: string;
  copy: 0 | 1;
  /** Printed through the system's dialog, which may have been cancelled. */
  byDialog: 0 | 1;
  mailId: string | null;
  userId: string | null;
  createdAt: string;
}

export interface ReceiptsTables {
  receiptIssues: ReceiptIssueRow;
  /** JSON of a `ShopIdentity`, which held for receipts up to this number. */
  formerIdentities: {
    shopId: string;
    lastReceiptNumber: number;
    identity: string;
  };
}
