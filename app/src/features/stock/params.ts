export type StockFilters = {
  /** `in_stock` unless given; `all` for every status. */
  status?: string;
  brand?: string;
  size?: string;
  consignorId?: string;
  /** The days of entry into stock. */
  from?: string;
  to?: string;
};

/** What a new piece's form starts with. */
export type ItemPrefill = {
  /** The id to save it under, so that it can enter only once. */
  newId?: string;
  title?: string;
  brand?: string;
  size?: string;
  condition?: string;
  /** In cents. */
  purchasePrice?: string;
  /** Photo ids, joined by commas. */
  photos?: string;
  consignorId?: string;
  source?: string;
  sellerName?: string;
  paidBy?: string;
};

export type StockParams = {
  Stock: StockFilters | undefined;
  Item: { id: string };
  /** Edits the piece `id`, or else adds one. */
  ItemForm: ({ id?: string } & ItemPrefill) | undefined;
  /** `ids` are joined by commas. */
  BatchDone: { ids?: string } | undefined;
  MergeItems: { id: string; otherId?: string };
};
