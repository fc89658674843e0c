export interface InvoiceRow {
  shopId: string;
  id: string;
  number: number;
  saleId: string;
  /** The shop's day on which it was made. */
  day: string;
  /** JSON of an `InvoiceContent`. */
  content: string;
  /** JSON of the shop's `Letterhead` on that day. */
  letterhead: string;
  mailId: string | null;
}

export interface InvoicesTables {
  invoices: InvoiceRow;
}
