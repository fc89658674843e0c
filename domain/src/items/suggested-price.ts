import { share } from '../money/arithmetic';
import { fold } from '../text/words';

const MIN_SALES = 3;

/** Brands match whatever their case or accents. */
export const brandKey = (brand: string): string => fold(brand);

/** The median of what pieces of one brand and condition sold for. */
export function suggestPrice(soldPrices: readonly number[]): number | null {
  if (soldPrices.length < MIN_SALES) return null;
  const sorted = [...soldPrices].sort((a, b) => a - b);
  const low = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const high = sorted[Math.floor(sorted.length / 2)] ?? 0;
  return share(low + high, 1, 2);
}
