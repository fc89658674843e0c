export type ReconciliationParams = {
  Reconciliation: { period?: string } | undefined;
  CardDay: { day: string };
};
