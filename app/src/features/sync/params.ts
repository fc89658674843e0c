export type SyncParams = {
  Sync: undefined;
};
