export type PhotosTables = object;
