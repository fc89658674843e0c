import dayjs from 'dayjs';

import type { Translator } from '../language/translator';
import { share, sum } from '../money/arithmetic';
import { latestWeekday, unitAround, weekdayOf } from '../time/calendar';
import { addDays, type DayRange } from '../time/shop-time';

import { isRatio, type Measure, measures, type TimeGrouping } from './query';

/**
 * Sums for one group. A plain figure is `top`, and an average is `top / per`,
 * so that tallies can always be added together.
 */
export interface Tally {
  key: string;
  label: string;
  top: number;
  per: number;
}

export const totalOf = (tallies: readonly Tally[]): Tally => ({
  key: '',
  label: '',
  top: sum(tallies.map(tally => tally.top)),
  per: sum(tallies.map(tally => tally.per)),
});

/** Adds up the tallies that have the same key. */
export function mergeTallies(tallies: readonly Tally[]): Tally[] {
  const merged = new Map<string, Tally>();
  for (const tally of tallies) {
    const known = merged.get(tally.key);
    merged.set(
      tally.key,
      known
        ? { ...known, top: known.top + tally.top, per: known.per + tally.per }
        : tally,
    );
  }
  return [...merged.values()];
}

/** `top / per` to so many decimals, rounded half away from 0. Null over nothing. */
export function divide(top: number, per: number, decimals = 0): number | null {
  if (per <= 0) return null;
  const scale = 10 ** decimals;
  return (
    (top < 0 ? 0 - share(-top, scale, per) : share(top, scale, per)) / scale
  );
}

/** Null for an average of nothing. */
export function valueOf(measure: Measure, { top, per }: Tally): number | null {
  if (!isRatio(measure)) return top;
  const { unit } = measures[measure];
  if (unit === 'percent') return divide(top * 100, per, 1);
  return divide(top, per, unit === 'decimal' ? 2 : 0);
}

const labelFormats: Record<TimeGrouping, string> = {
  day: 'ddd D MMM YYYY',
  week: 'D MMM YYYY',
  month: 'MMMM YYYY',
  year: 'YYYY',
  weekday: 'dddd',
};

/** The first day of each week, month and so on that a range touches. */
function startsIn(range: DayRange, by: TimeGrouping): string[] {
  if (by === 'weekday')
    return [0, 1, 2, 3, 4, 5, 6].map(day =>
      addDays(latestWeekday(range.to, 0), day),
    );
  const starts: string[] = [];
  for (
    let unit = unitAround(range.from, by);
    unit.from <= range.to;
    unit = unitAround(unit.from, by, 1)
  )
    starts.push(unit.from);
  return starts;
}

/** Gathers tallies keyed by day, in order of time and with the empty stretches filled in. */
export function overTime(
  i18n: Translator,
  days: readonly Tally[],
  by: TimeGrouping,
  range: DayRange,
): Tally[] {
  const keyOf = (day: string) =>
    by === 'weekday' ? String(weekdayOf(day)) : unitAround(day, by).from;
  const labelOf = (start: string) => {
    const day = dayjs(start).locale(i18n.language).format(labelFormats[by]);
    return by === 'week' ? i18n.t('Week of {day}', { day }) : day;
  };
  const empty = startsIn(range, by).map(start => ({
    key: keyOf(start),
    label: labelOf(start),
    top: 0,
    per: 0,
  }));
  return mergeTallies([
    ...empty,
    ...days.map(day => ({ ...day, key: keyOf(day.key) })),
  ]);
}
