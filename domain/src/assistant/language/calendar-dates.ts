import {
  dateOf,
  latestWeekday,
  oneDay,
  unitAround,
  weekdayOf,
} from '../../time/calendar';
import { MONTH, monthIndex } from '../../time/month-names';
import { addDays, addMonths, type DayRange } from '../../time/shop-time';
import {
  namedDays,
  ORDINAL,
  ordinalIndex,
  unitOf,
  WEEKDAY,
  weekdayIndex,
} from '../vocabulary/time';

import type { Clock, DateRule } from './date-rule';

export const DAY_NUMBER = '(\\d{1,2}(?:st|nd|rd|th|er)?|first|premier)';
const THIS_YEAR = 'this year|cette annee';
const LAST_YEAR = 'last year|l an(?:nee)? (?:derniere?|passee?)';
const YEAR = `(?: (?:of |de |in )?(20\\d\\d|${THIS_YEAR}|${LAST_YEAR}))?`;
/** After these, "2nd" is a place in a ranking and not a day. */
const RANKED =
  'best|top|most|worst|\\w+est|meilleure?|plus|sale|vente|customer|cliente?|item|piece|article|day|jour|week|semaine|month|mois';
const MONTH_OF = '(?:month of |mois d |mois de )?';

export const dayNumber = (word = ''): number =>
  parseInt(word, 10) || (/^\d/.test(word) ? 0 : 1);

function yearOf(word: string, today: string): number {
  if (/^\d+$/.test(word)) return Number(word) + (word.length === 2 ? 2000 : 0);
  return Number(today.slice(0, 4)) - (/^(this|cette)/.test(word) ? 0 : 1);
}

/** What `make` gives for the named year, or else for the last year that has begun it. */
function inYear(
  word: string | undefined,
  clock: Clock,
  make: (year: number) => DayRange | null,
): DayRange | null {
  if (word) return make(yearOf(word, clock.today));
  const year = Number(clock.latest.slice(0, 4));
  const range = make(year);
  return range && range.from <= clock.latest ? range : make(year - 1);
}

const date = (
  month: number,
  day: number,
  year: string | undefined,
  clock: Clock,
) =>
  inYear(year, clock, found => {
    const written = dateOf(found, month, day);
    return written ? oneDay(written) : null;
  });

/** "Monday 5 January" means nothing if that day was a Tuesday. */
const onWeekday = (weekday: string | undefined, range: DayRange | null) =>
  !weekday || (range && weekdayOf(range.from) === weekdayIndex(weekday))
    ? range
    : null;

const partOfYear = (
  unit: 'month' | 'quarter' | 'half',
  index: number,
  year: string | undefined,
  clock: Clock,
) => inYear(year, clock, found => unitAround(`${found}-01-01`, unit, index));

const dayOfMonth = (month: string, word?: string) => {
  const written = dateOf(
    Number(month.slice(0, 4)),
    Number(month.slice(5, 7)),
    dayNumber(word),
  );
  return written ? oneDay(written) : null;
};

function latestDayNumber(word: string | undefined, { latest }: Clock) {
  const inThisMonth = dayNumber(word) <= Number(latest.slice(8));
  return dayOfMonth(addMonths(latest.slice(0, 7), inThisMonth ? 0 : -1), word);
}

/** Days named by the calendar: "5 January", "Q4 2026", "Black Friday". */
export const calendarDates: DateRule[] = [
  [
    `(?:${WEEKDAY} )?(?:the )?${DAY_NUMBER} (?:of )?${MONTH}(?: dernier)?${YEAR}`,
    ([weekday, day, month, year], clock) =>
      onWeekday(
        weekday,
        date(monthIndex(month) + 1, dayNumber(day), year, clock),
      ),
  ],
  [
    `(?:${WEEKDAY} )?${MONTH} (?:the )?${DAY_NUMBER}${YEAR}`,
    ([weekday, month, day, year], clock) =>
      onWeekday(
        weekday,
        date(monthIndex(month) + 1, dayNumber(day), year, clock),
      ),
  ],
  [
    `(?:${WEEKDAY} )?(?:the |le )?(\\d{1,2}(?:st|nd|rd|th|er)|(?<=le )\\d{1,2})(?! (?:${RANKED})(?: |$))`,
    ([weekday, day], clock) => onWeekday(weekday, latestDayNumber(day, clock)),
  ],
  [
    `${DAY_NUMBER} (?:of (this|the|last) month|(?:du|de ce) mois( dernier)?)`,
    ([day, which, last], { today }) =>
      dayOfMonth(
        addMonths(today.slice(0, 7), which === 'last' || last ? -1 : 0),
        day,
      ),
  ],
  [
    '(20\\d\\d)-(\\d\\d)-(\\d\\d)',
    ([year, month, day], clock) =>
      date(Number(month), Number(day), year, clock),
  ],
  [
    '(\\d{1,2})/(\\d{1,2})(?:/(\\d\\d|20\\d\\d))?',
    ([day, month, year], clock) =>
      date(Number(month), Number(day), year, clock),
  ],
  [
    '(20\\d\\d)-(0[1-9]|1[0-2])',
    ([year, month], clock) =>
      partOfYear('month', Number(month) - 1, year, clock),
  ],
  [
    '(0?[1-9]|1[0-2])/(20\\d\\d)',
    ([month, year], clock) =>
      partOfYear('month', Number(month) - 1, year, clock),
  ],
  [
    `${MONTH_OF}(?:this )?${MONTH}(?! (?:i|we)(?: |$))${YEAR}`,
    ([month, year], clock) =>
      partOfYear('month', monthIndex(month), year, clock),
  ],
  [
    `last ${MONTH}|${MONTH_OF}${MONTH} dernier`,
    ([en, fr], { today }) =>
      partOfYear('month', monthIndex(en ?? fr), undefined, {
        today,
        latest: unitAround(today, 'month', -1).to,
      }),
  ],
  [
    `(?:first week of|premiere semaine de?) ${MONTH}${YEAR}`,
    ([month, year], clock) => {
      const { from } =
        partOfYear('month', monthIndex(month), year, clock) ?? {};
      return from ? { from, to: addDays(from, 6) } : null;
    },
  ],
  [
    `(?:last week of|derniere semaine de?) ${MONTH}${YEAR}`,
    ([month, year], clock) => {
      const { to } = partOfYear('month', monthIndex(month), year, clock) ?? {};
      return to ? { from: addDays(to, -6), to } : null;
    },
  ],
  [
    `(first half of|premiere quinzaine de?|second half of|(?:deuxieme|seconde) quinzaine de?) ${MONTH}${YEAR}`,
    ([half = '', month, year], clock) => {
      const whole = partOfYear('month', monthIndex(month), year, clock);
      if (!whole) return null;
      return /^(first|prem)/.test(half)
        ? { ...whole, to: addDays(whole.from, 14) }
        : { ...whole, from: addDays(whole.from, 15) };
    },
  ],
  [
    `[qt]([1-4])${YEAR}`,
    ([quarter, year], clock) =>
      partOfYear('quarter', Number(quarter) - 1, year, clock),
  ],
  [
    `${ORDINAL} (quarter|trimestre|half|semestre)${YEAR}`,
    ([ordinal, unit, year], clock) =>
      partOfYear(
        unitOf(unit) === 'half' ? 'half' : 'quarter',
        ordinalIndex(ordinal),
        year,
        clock,
      ),
  ],
  [
    '(?:last quarter of|dernier trimestre(?: de)?) (20\\d\\d)',
    ([year], clock) => partOfYear('quarter', 3, year, clock),
  ],
  [
    `(?:week|semaine) ([1-4]?\\d|5[0-3])${YEAR}`,
    ([week, year], clock) =>
      inYear(year, clock, found =>
        unitAround(`${found}-01-04`, 'week', Number(week) - 1),
      ),
  ],
  [
    '(?:year |annee )?(20\\d\\d)(?! [€%])',
    ([year]) => unitAround(`${year}-01-01`, 'year'),
  ],
  [
    `black friday${YEAR}`,
    ([year], clock) =>
      inYear(year, clock, found => oneDay(latestWeekday(`${found}-11-29`, 4))),
  ],
  [
    '(?<=(?:since|depuis) )(?:christmas|noel)',
    (_, clock) => date(12, 25, undefined, clock),
  ],
  ['(?<=since (?:the )?)new year', (_, clock) => date(1, 1, undefined, clock)],
  ...namedDays.map(([source, month, day]): DateRule => [
    `(?:${source})${YEAR}`,
    ([year], clock) => date(month, day, year, clock),
  ]),
];
