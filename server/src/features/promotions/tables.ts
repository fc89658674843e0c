import type { Promotion } from '@consign/domain/promotions/schemas';

export interface PromotionRow extends Omit<
  Promotion,
  'from' | 'to' | 'itemIds'
> {
  shopId: string;
  firstDay: string;
  lastDay: string;
  /** JSON. */
  itemIds: string | null;
  version: number;
}

export interface PromotionsTables {
  promotions: PromotionRow;
}
