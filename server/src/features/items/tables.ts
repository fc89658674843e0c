export type ItemsTables = object;
