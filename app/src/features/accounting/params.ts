export type AccountingParams = {
  /** `period` is a month, a quarter or a year; this month by default. */
  Accounting: { period?: string } | undefined;
};
