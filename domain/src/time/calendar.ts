import { addDays, addMonths, type DayRange, monthDays } from './shop-time';

export type CalendarUnit =
  'day' | 'week' | 'month' | 'quarter' | 'half' | 'year';

const monthsIn = { month: 1, quarter: 3, half: 6, year: 12 };

/** Monday is 0. */
export const weekdayOf = (day: string): number =>
  (new Date(day).getUTCDay() + 6) % 7;

export const oneDay = (day: string): DayRange => ({ from: day, to: day });

export const daysBetween = (from: string, to: string): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / 86_400_000);

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Null for a date that does not exist, such as 31 February. */
export function dateOf(
  year: number,
  month: number,
  day: number,
): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const written = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return date.toISOString().startsWith(written) ? written : null;
}

/** The whole week, month and so on that holds `day`, or the one `shift` away. */
export function unitAround(
  day: string,
  unit: CalendarUnit,
  shift = 0,
): DayRange {
  if (unit === 'day') return oneDay(addDays(day, shift));
  if (unit === 'week') {
    const from = addDays(day, shift * 7 - weekdayOf(day));
    return { from, to: addDays(from, 6) };
  }
  const length = monthsIn[unit];
  const into = (Number(day.slice(5, 7)) - 1) % length;
  const first = addMonths(day.slice(0, 7), shift * length - into);
  return {
    from: `${first}-01`,
    to: monthDays(addMonths(first, length - 1)).to,
  };
}

/** The same date `count` units earlier, or the end of a month too short for it. */
export function unitsBefore(
  day: string,
  unit: CalendarUnit,
  count: number,
): string {
  if (unit === 'day') return addDays(day, -count);
  if (unit === 'week') return addDays(day, -7 * count);
  const month = addMonths(day.slice(0, 7), -count * monthsIn[unit]);
  const same = `${month}${day.slice(7)}`;
  const last = monthDays(month).to;
  return same > last ? last : same;
}

/** The last such weekday on or before `day`. */
export const latestWeekday = (day: string, weekday: number): string =>
  addDays(day, -((weekdayOf(day) - weekday + 7) % 7));
