import { addDays, type DayRange } from '../time/shop-time';

import type { SalesFilter } from './requests';

/** The days that a filter covers. `day` wins over `from` and `to`. */
export function filterDays(
  { day, from, to }: Pick<SalesFilter, 'day' | 'from' | 'to'>,
  today: string,
): Partial<DayRange> {
  if (!day) return { from, to };
  const named: Record<string, string> = {
    today,
    yesterday: addDays(today, -1),
  };
  const only = named[day] ?? day;
  return { from: only, to: only };
}
