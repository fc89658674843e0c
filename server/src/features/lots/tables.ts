import type { Lot } from '@consign/domain/lots/schemas';

export interface LotRow extends Lot {
  shopId: string;
  version: number;
}

export interface LotsTables {
  lots: LotRow;
}
