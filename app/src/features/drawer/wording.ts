import { drawerWords } from '@consign/documents/drawer/words';
import { formatMoney } from '@consign/domain/money/format';

import type { Tone } from '@app/theme/colors';

/** Screens use the printed report's words, so that the two read alike. */
export const words = drawerWords('en');

/** As the props of a row's value. */
export function shownDifference(difference: number): {
  value: string;
  valueTone: Tone;
} {
  if (difference === 0) return { value: 'Exact', valueTone: 'success' };
  const amount = formatMoney(Math.abs(difference));
  return difference < 0
    ? { value: `${amount} short`, valueTone: 'danger' }
    : { value: `${amount} over`, valueTone: 'warning' };
}
