import {
  latestWeekday,
  oneDay,
  unitAround,
  unitsBefore,
} from '../../time/calendar';
import { addDays } from '../../time/shop-time';
import {
  COUNT,
  countOf,
  UNIT,
  unitOf,
  WEEKDAY,
  weekdayIndex,
} from '../vocabulary/time';

import type { DateRule } from './date-rule';

const LAST_WEEK = 'last week|la semaine (?:derniere|passee)';
const WEEKEND = 'week ?end';

const rolling = (count: number, unit: string | undefined, today: string) => ({
  from: addDays(unitsBefore(today, unitOf(unit), count), 1),
  to: today,
});

const weekendFrom = (saturday: string) => ({
  from: saturday,
  to: addDays(saturday, 1),
});

/** Days named from today: "yesterday", "last week", "les 30 derniers jours". */
export const relativeDates: DateRule[] = [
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
    '(?:du|de la|de l|sur le|sur la|sur l|for the) (semaine|mois|trimestre|annee|week|month|quarter|year)(?! (?:d|de|du|of|dernier|derniere|passee?|precedente?|\\d+)(?: |$))',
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
    `(?:(?:in|over|during|within) the last|(?:this )?past) ${UNIT}(?! of )`,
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
];
