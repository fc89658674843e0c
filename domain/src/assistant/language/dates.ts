import type { DayRange } from '../../time/shop-time';

import { calendarDates } from './calendar-dates';
import type { Clock } from './date-rule';
import { relativeDates } from './relative-dates';

const compiled = [...relativeDates, ...calendarDates].map(
  ([source, resolve]) => ({
    pattern: new RegExp(
      `(?:the |le |la |les |l |ces )?(?:${source})(?= |$)`,
      'y',
    ),
    resolve,
  }),
);

export interface FoundDate {
  end: number;
  /** Null when the words name a date that does not exist. */
  resolve: (clock: Clock) => DayRange | null;
}

/** The longest way of naming a day, week, month or year that starts at `position`. */
export function dateAt(text: string, position: number): FoundDate | null {
  let best: FoundDate | null = null;
  for (const { pattern, resolve } of compiled) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    if (match && pattern.lastIndex > (best?.end ?? 0)) {
      best = {
        end: pattern.lastIndex,
        resolve: clock => resolve(match.slice(1), clock),
      };
    }
  }
  return best;
}
