export type ParcelsTables = object;
