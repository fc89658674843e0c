export type BridgeTables = object;
