import type { Bounds, Filters, Named } from '@consign/domain/assistant/query';
import { hasWords } from '@consign/domain/assistant/titles';

import type { Scan } from '../copies/scan';
import type { Columns } from '../copies/source';
import type { pieceColumns } from '../copies/sources';

/** Undefined, and so no test, without values. */
export function oneOf(
  values?: readonly (string | Named)[],
): ((value: string) => boolean) | undefined {
  if (!values) return undefined;
  const ids = new Set(
    values.map(value => (typeof value === 'string' ? value : value.id)),
  );
  return value => ids.has(value);
}

export const within = (
  bounds?: Bounds,
): ((value: number) => boolean) | undefined =>
  bounds &&
  (value => {
    const size = Math.abs(value);
    return size >= (bounds.min ?? 0) && size <= (bounds.max ?? Infinity);
  });

type OfPieces = typeof pieceColumns & Pick<Columns, 'day'>;

/** The filters that mean the same for a piece and for a line that sold it. */
export function keepPieces(
  scan: Pick<Scan<OfPieces>, 'keep'>,
  filters: Filters,
): void {
  const { sku, size, title } = filters;
  scan.keep('brand', oneOf(filters.brand));
  scan.keep('size', oneOf(size?.map(each => each.toUpperCase())));
  scan.keep('condition', oneOf(filters.condition));
  scan.keep('ownership', oneOf(filters.ownership));
  scan.keep('consignor', oneOf(filters.consignor));
  scan.keep('sku', oneOf(sku ? [sku] : undefined));
  scan.keep('title', title && hasWords(title));
}
