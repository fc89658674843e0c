export type AccountingParams = {
  Accounting: undefined;
};
