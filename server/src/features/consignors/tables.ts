import type { Consignor } from '@consign/domain/consignors/schemas';
import type { ConsignorSlip } from '@consign/domain/consignors/slips';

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

export interface SlipRow extends Omit<ConsignorSlip, 'pieces' | 'mail'> {
  shopId: string;
  /** As they were then. */
  consignorName: string;
  consignorNumber: string;
  /** JSON. */
  pieces: string;
  userId: string | null;
  /** Its latest e-mail. */
  mailId: string | null;
}

export interface ConsignorsTables {
  consignorSlips: SlipRow;
  consignors: ConsignorRow;
  contracts: ContractRow;
}
