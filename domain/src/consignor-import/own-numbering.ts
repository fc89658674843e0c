import { nameKey } from '../consignors/rules';
import { groupBy } from '../reconciliation/totals';

import { numberKey } from './cells';

interface Numbered {
  name: string;
  number: string;
}

/**
 * Whether a file numbers consignors in another way than the shop, so that a
 * different number is no sign of a namesake. Namesakes are rare.
 */
export function hasOwnNumbering(
  written: readonly Numbered[],
  known: readonly Numbered[],
): boolean {
  const byName = groupBy(known, ({ name }) => nameKey(name));
  const differing = written.filter(
    ({ name, number }) =>
      number &&
      byName
        .get(nameKey(name))
        ?.every(one => numberKey(one.number) !== numberKey(number)),
  ).length;
  return (
    differing > 2 && differing > Math.min(written.length, known.length) / 10
  );
}
