export type ConsignorsTables = object;
