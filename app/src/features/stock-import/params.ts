export type StockImportParams = {
  ImportStock: undefined;
};
