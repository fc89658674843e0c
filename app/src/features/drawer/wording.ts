import { drawerWords } from '@consign/documents/drawer/words';

import { i18n } from '@app/language/i18n';
import type { Tone } from '@app/theme/colors';

export const words = (): ReturnType<typeof drawerWords> => drawerWords(i18n);

/** As the props of a row's value. */
export function shownDifference(difference: number): {
  value: string;
  valueTone: Tone;
} {
  if (difference === 0) return { value: i18n.t('Exact'), valueTone: 'success' };
  const amount = i18n.money(Math.abs(difference));
  return difference < 0
    ? { value: i18n.t('{amount} short', { amount }), valueTone: 'danger' }
    : { value: i18n.t('{amount} over', { amount }), valueTone: 'warning' };
}
