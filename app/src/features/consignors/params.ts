export type ConsignorsParams = {
  /** `due` is `later`, or anything else for those to pay now. */
  Consignors: { due?: string } | undefined;
  Consignor: { id: string };
  /** Edits `consignorId`, or else adds one. A form that waits for it gives its `newId`. */
  ConsignorForm: { consignorId?: string; newId?: string } | undefined;
  /** `kind` is `return`, or else a deposit. `ids`, joined by commas, start ticked. */
  NewSlip: { consignorId: string; kind?: string; ids?: string };
  Slip: { id: string };
  Ledger: { id: string };
  Contract: { id: string };
};
