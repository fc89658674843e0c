export type ReconciliationParams = {
  Reconciliation: undefined;
};
