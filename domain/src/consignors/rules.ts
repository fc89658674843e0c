import type { Translator } from '../language/translator';
import type { LedgerEntry } from '../ledger/schemas';
import { searchWords } from '../text/words';

const FIRST_COMMISSION = 40;

/** The commission that most of a shop's consignors have. Staff can agree no less. */
export function usualCommission(
  consignors: readonly { commissionPct: number }[],
): number {
  const counts = new Map<number, number>();
  for (const { commissionPct } of consignors)
    counts.set(commissionPct, (counts.get(commissionPct) ?? 0) + 1);
  const [usual] = [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return usual?.[0] ?? FIRST_COMMISSION;
}

/** The same for two spellings of one name, whatever their case, accents and order. */
export const nameKey = (name: string): string =>
  searchWords(name).sort().join(' ') || name;

/** What an entry is about: a piece, or why the balance was changed. */
export function entryTitle(
  i18n: Translator,
  { kind, title }: Pick<LedgerEntry, 'kind' | 'title'>,
): string {
  switch (kind) {
    case 'sale':
      return title;
    case 'opening':
      return i18n.t('Opening balance');
    case 'purchase':
      return i18n.t('Purchase in the shop');
    case 'adjustment':
      return i18n.t('Adjustment: {reason}', { reason: title });
  }
}
