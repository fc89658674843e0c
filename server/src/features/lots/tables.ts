export type LotsTables = object;
