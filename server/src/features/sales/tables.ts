export type SalesTables = object;
