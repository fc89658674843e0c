export type TillParams = {
  /** The id of a hold to collect, or to take a deposit on. */
  Till: { collect?: string; deposit?: string } | undefined;
};
