import {
  dateOf,
  latestWeekday,
  oneDay,
  unitAround,
  unitsBefore,
  weekdayOf,
} from '../../time/calendar';
import { MONTH, monthIndex } from '../../time/month-names';
import { addDays, addMonths, type DayRange } from '../../time/shop-time';
import {
  COUNT,
  countOf,
  namedDays,
  ORDINAL,
  ordinalIndex,
  UNIT,
  unitOf,
  WEEKDAY,
  weekdayIndex,
} from '../vocabulary/time';

export interface Clock {
  today: string;
  /** A date with no year is the last such date on or before this day. */
  latest: string;
}

type Groups = (string | undefined)[];
type Resolve = (groups: Groups, clock: Clock) => DayRange | null;

export const DAY_NUMBER = '(\\d{1,2}(?:st|nd|rd|th|er)?|first|premier)';
const THIS_YEAR = 'this year|cette annee';
const LAST_YEAR = 'last year|l an(?:nee)? (?:derniere?|passee?)';
const YEAR = `(?: (?:of |de |in )?(20\\d\\d|${THIS_YEAR}|${LAST_YEAR}))?`;
const LAST_WEEK = 'last week|la semaine (?:derniere|passee)';
const WEEKEND = 'week ?end';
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

const rolling = (count: number, unit: string | undefined, today: string) => ({
  from: addDays(unitsBefore(today, unitOf(unit), count), 1),
  to: today,
});

const weekendFrom = (saturday: string) => ({
  from: saturday,
  to: addDays(saturday, 1),
});

const rules: [string, Resolve][] = [
  [
    'today|todays|aujourd hui|aujourdhui|auj|ce jour|du jour|de la journee|for the day',
    (_, { today }) => oneDay(today),
  ],
  [
    'yesterday|yesterdays|hier|la veille',
    (_, { today }) => unitAround(today, 'day', -1),
  ],
  [
    'day before yesterday|avant hier',
    (_, { today }) => unitAround(today, 'day', -2),
  ],
  [
    `(?:this|current|ce|cet|cette) ${UNIT}(?: ci)?`,
    ([unit], { today }) => unitAround(today, unitOf(unit)),
  ],
  [
    `${UNIT} (?:en cours|courante?|actuel(?:le)?|to date|so far)`,
    ([unit], { today }) => unitAround(today, unitOf(unit)),
  ],
  [
    '(?:du|de la|de l|for the) (semaine|mois|trimestre|annee|week|month|quarter|year)(?! (?:d|de|of|dernier|derniere|passee?|precedente?|\\d+)(?: |$))',
    ([unit], { today }) => unitAround(today, unitOf(unit)),
  ],
  [
    '(w|m|q|y)td',
    ([letter], { today }) =>
      unitAround(
        today,
        letter === 'w'
          ? 'week'
          : letter === 'm'
            ? 'month'
            : letter === 'q'
              ? 'quarter'
              : 'year',
      ),
  ],
  [
    `(?:last|previous|prior|dernier|derniere) ${UNIT}`,
    ([unit], { today }) =>
      unitOf(unit) === 'day' ? null : unitAround(today, unitOf(unit), -1),
  ],
  [
    `${UNIT} (?:derniere?|passee?|precedente?|ecoulee?|d avant)`,
    ([unit], { today }) => unitAround(today, unitOf(unit), -1),
  ],
  [
    `${UNIT} before last`,
    ([unit], { today }) => unitAround(today, unitOf(unit), -2),
  ],
  [
    `avant derniere? ${UNIT}`,
    ([unit], { today }) => unitAround(today, unitOf(unit), -2),
  ],
  [
    `(?:(?:in|over|during|within) the last|(?:this )?past) ${UNIT}`,
    ([unit], { today }) => rolling(1, unit, today),
  ],
  [
    '(?:last|past) fortnight|derniere quinzaine',
    (_, { today }) => rolling(14, 'days', today),
  ],
  [
    `(?:last|past|previous|sur|over|depuis) ${COUNT} ${UNIT}(?: glissants?)?`,
    ([count, unit], { today }) => rolling(countOf(count), unit, today),
  ],
  [
    `${COUNT} dernier(?:e?s) ${UNIT}`,
    ([count, unit], { today }) => rolling(countOf(count), unit, today),
  ],
  [
    `${COUNT} ${UNIT} ago`,
    ([count, unit], { today }) =>
      unitAround(today, unitOf(unit), -countOf(count)),
  ],
  [
    `il y a ${COUNT} ${UNIT}`,
    ([count, unit], { today }) =>
      unitAround(today, unitOf(unit), -countOf(count)),
  ],
  [
    'a week ago today|(?:same|this) day last week',
    (_, { today }) => oneDay(addDays(today, -7)),
  ],
  [
    `(?:this |ce )?${WEEKEND}`,
    (_, { today }) => weekendFrom(latestWeekday(today, 5)),
  ],
  [
    `(?:last|this past|past|dernier) ${WEEKEND}|${WEEKEND} (?:dernier|passe)`,
    (_, { today }) => weekendFrom(addDays(unitAround(today, 'week').from, -2)),
  ],
  [
    `(?<!le )(?:this |ce )?${WEEKDAY}`,
    ([day], { today, latest }) =>
      oneDay(latestWeekday(latest < today ? latest : today, weekdayIndex(day))),
  ],
  [
    `(?:last|this past) ${WEEKDAY}|${WEEKDAY} (?:dernier|passe)`,
    ([en, fr], { today }) =>
      oneDay(latestWeekday(addDays(today, -1), weekdayIndex(en ?? fr))),
  ],
  [
    `${WEEKDAY} (?:of |de )?(?:${LAST_WEEK})|last week (?:on )?${WEEKDAY}`,
    ([first, second], { today }) =>
      oneDay(
        addDays(
          unitAround(today, 'week', -1).from,
          weekdayIndex(first ?? second),
        ),
      ),
  ],
  [
    `${WEEKDAY} (?:of |de )?(?:this week|cette semaine)`,
    ([day], { today }) =>
      oneDay(addDays(unitAround(today, 'week').from, weekdayIndex(day))),
  ],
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
    `(?:${WEEKDAY} )?(?:the |le )?(\\d{1,2}(?:st|nd|rd|th|er)|(?<=le )\\d{1,2})`,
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
  ...namedDays.map(([source, month, day]): [string, Resolve] => [
    `(?:${source})${YEAR}`,
    ([year], clock) => date(month, day, year, clock),
  ]),
];

const compiled = rules.map(([source, resolve]) => ({
  pattern: new RegExp(
    `(?:the |le |la |les |l |ces )?(?:${source})(?= |$)`,
    'y',
  ),
  resolve,
}));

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
