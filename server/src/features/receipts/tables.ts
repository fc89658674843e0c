export type ReceiptsTables = object;
