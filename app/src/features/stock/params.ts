export type StockParams = {
  Stock:
    | {
        status?: string;
        brand?: string;
        size?: string;
        consignorId?: string;
        from?: string;
        to?: string;
      }
    | undefined;
  Item: { id: string };
  ItemForm: { id?: string } | undefined;
};
