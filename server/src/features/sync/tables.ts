export interface SyncTables {
  devices: { shopId: string; id: string; number: number };
}
