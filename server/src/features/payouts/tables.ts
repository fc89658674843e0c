export type PayoutsTables = object;
