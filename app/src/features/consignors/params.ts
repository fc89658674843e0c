export type ConsignorsParams = {
  /** `due` is `later`, or anything else for those to pay now. */
  Consignors: { due?: string } | undefined;
  Consignor: { id: string };
  ConsignorForm: { consignorId?: string } | undefined;
  Ledger: { id: string };
  Contract: { id: string };
};
