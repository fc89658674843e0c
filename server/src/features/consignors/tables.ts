import type { Consignor } from '@consign/domain/consignors/schemas';

export interface ConsignorRow extends Consignor {
  shopId: string;
  iban: string | null;
  /** The latest one. */
  contractId: string | null;
  contractMailId: string | null;
  version: number;
}

/** Never changed: signing again adds another. */
export interface ContractRow {
  shopId: string;
  id: string;
  consignorId: string;
  /** JSON of the `ContractTerms` that were on screen. */
  terms: string;
  /** JSON of the `Letterhead` and the signer's name at the time. */
  parties: string;
  /** JSON of the `Signature`. */
  signature: string;
  commissionPct: number;
  userId: string | null;
  signedAt: string;
}

export interface ConsignorsTables {
  consignors: ConsignorRow;
  contracts: ContractRow;
}
