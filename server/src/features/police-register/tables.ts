import type { RegisterLine } from '@consign/domain/police-register/schemas';

export interface RegisterLineRow extends Omit<RegisterLine, 'seller'> {
  /** JSON. */
  seller: string;
  version: number;
}

export interface PoliceRegisterTables {
  registerLines: RegisterLineRow;
}
