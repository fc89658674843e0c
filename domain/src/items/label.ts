import type { Item } from './schemas';

type Labelled = Pick<Item, 'labelPrintedPrice' | 'labelPrintedSize'>;

export const labelSizeDiffers = (item: Item): boolean =>
  item.labelPrintedPrice !== null &&
  (item.labelPrintedSize ?? item.size) !== item.size;

/** It wears a label, which shows another price or size than its own. */
export const needsReprint = (item: Item): boolean =>
  (item.labelPrintedPrice ?? item.salePrice) !== item.salePrice ||
  labelSizeDiffers(item);

/** What a label printed now shows. */
export const freshLabel = (item: Item): Labelled => ({
  labelPrintedPrice: item.salePrice,
  labelPrintedSize: item.size,
});

/** A merged piece may wear either record's label, so a wrong one counts first. */
export function withTwinLabel(kept: Item, twin: Item): Item {
  if (twin.labelPrintedPrice === null || needsReprint(kept)) return kept;
  return {
    ...kept,
    labelPrintedPrice: twin.labelPrintedPrice,
    labelPrintedSize: twin.labelPrintedSize ?? twin.size,
  };
}
