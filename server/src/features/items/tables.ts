import type { FormerlyBooked } from '@consign/domain/accounting/booked-pieces';
import type { Item } from '@consign/domain/items/schemas';

export interface ItemRow extends Omit<Item, 'photos' | 'pastPrices'> {
  /** JSON. */
  pastPrices: string | null;
  /** JSON. */
  photos: string;
  brandKey: string;
  /** The piece's search words, each after a space. */
  words: string;
  version: number;
}

export interface PriceChangeRow {
  shopId: string;
  itemId: string;
  version: number;
  oldPrice: number;
  newPrice: number;
  userId: string | null;
  changedAt: string;
}

export interface ItemsTables {
  items: ItemRow;
  /** Each row repeats its piece's `words`, so a search reads nothing else. */
  shopsToReindex: { shopId: string; afterSku: string };
  itemWords: { shopId: string; word: string; sku: string; words: string };
  priceChanges: PriceChangeRow;
  formerlyBooked: FormerlyBooked &
    Pick<PriceChangeRow, 'shopId' | 'itemId' | 'version'>;
  /** The edits that were applied, each with its clashes as JSON. */
  itemEdits: { shopId: string; id: string; clashes: string };
}
