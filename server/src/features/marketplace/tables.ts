export type MarketplaceTables = object;
