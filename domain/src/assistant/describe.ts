import dayjs from 'dayjs';

import { conditionNames } from '../items/names';
import type { Translator } from '../language/translator';
import { unitAround } from '../time/calendar';

import { anyOf, measureName, methodName, partName, quoted } from './names';
import {
  type Bounds,
  EARLIEST_DAY,
  type Filters,
  type Grouping,
  hasPeriod,
  type Measure,
  type Named,
  type Order,
  type Period,
  type Query,
} from './query';
import { formatValue } from './schemas';

/** `5 January`, `December 2026` or `1 to 15 March 2026`. This year goes unsaid for a day. */
export function describePeriod(
  i18n: Translator,
  { from, to, hours }: Period,
  today: string,
): string {
  const dayOfMonth = (date: string) =>
    date.endsWith('-01')
      ? i18n.t({ id: '1 (of the month)', message: '1' })
      : dayjs(date).format('D');
  const day = (date: string) =>
    dayjs(date)
      .locale(i18n.language)
      .format(
        `[${dayOfMonth(date)}] MMMM${date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY'}`,
      );
  const isWhole = (unit: 'month' | 'year') => {
    const whole = unitAround(from, unit);
    return whole.from === from && whole.to === to;
  };
  if (hours)
    return i18n.t('{day}, {start}:00 to {end}:00', {
      day: day(from),
      start: hours[0],
      end: hours[1],
    });
  if (from === to) return day(from);
  if (from === EARLIEST_DAY) return i18n.t('up to {day}', { day: day(to) });
  if (isWhole('year')) return from.slice(0, 4);
  if (isWhole('month')) return i18n.month(from.slice(0, 7));
  return i18n.t('{firstDay} to {lastDay}', {
    firstDay:
      from.slice(0, 7) === to.slice(0, 7) ? dayOfMonth(from) : day(from),
    lastDay: day(to),
  });
}

function describeBounds(
  i18n: Translator,
  { min, max }: Bounds,
  unit: 'money' | 'days',
): string {
  const [least = '', most = ''] = [min, max].map(value =>
    formatValue(i18n, value ?? 0, unit),
  );
  if (min === undefined) return i18n.t('{most} or less', { most });
  if (max === undefined) return i18n.t('{least} or more', { least });
  return min === max ? least : i18n.t('{least} to {most}', { least, most });
}

/** A name that now stands inside a phrase. An acronym keeps its capitals. */
const inPhrase = (name: string) =>
  name.replace(/^\p{Lu}(?=\p{Ll}| )/u, letter => letter.toLowerCase());

export function describeFilters(i18n: Translator, filters: Filters): string[] {
  const { brand, sku, size, condition, consignor, supplier, staff, customer } =
    filters;
  const { title = [], ownership = [], method, price, age } = filters;
  const names = (list: (Named | string)[]) => ({
    names: anyOf(
      i18n,
      list.map(each => (typeof each === 'string' ? each : each.name)),
    ),
  });
  return [
    brand && names(brand).names,
    ...title.map(group => {
      const words = group.map(word => quoted(i18n, word));
      return words.length > 4
        ? i18n.t('titled {word} or the like', { word: words[0] ?? '' })
        : i18n.t('titled {names}', names(words));
    }),
    sku && i18n.t('label {sku}', { sku }),
    size && i18n.t('size {names}', names(size.map(each => each.toUpperCase()))),
    condition &&
      i18n.t(
        'condition {names}',
        names(condition.map(each => inPhrase(conditionNames(i18n)[each]))),
      ),
    names(
      ownership.map(each =>
        each === 'own' ? i18n.t('own pieces') : i18n.t('consigned pieces'),
      ),
    ).names,
    consignor && i18n.t('consignor {names}', names(consignor)),
    supplier && i18n.t('supplier {names}', names(supplier)),
    filters.marketplace && i18n.t('from the marketplace'),
    staff && i18n.t('sold by {names}', names(staff)),
    customer && i18n.t('customer {names}', names(customer)),
    method &&
      i18n.t('by {methods}', {
        methods: names(method.map(each => inPhrase(methodName(i18n, each))))
          .names,
      }),
    price &&
      i18n.t('at {prices}', { prices: describeBounds(i18n, price, 'money') }),
    age &&
      i18n.t('in stock for {days}', {
        days: describeBounds(i18n, age, 'days'),
      }),
  ].flatMap(part => part || []);
}

const orderName = (i18n: Translator, order: Order) =>
  ({
    highest: i18n.t('highest first'),
    lowest: i18n.t('lowest first'),
    newest: i18n.t('latest first'),
    oldest: i18n.t('oldest first'),
  })[order];

function countName(i18n: Translator, by: Grouping): string {
  const counts: Partial<Record<Grouping, string>> = {
    day: i18n.t('Number of days'),
    brand: i18n.t('Number of brands'),
    size: i18n.t('Number of sizes'),
    consignor: i18n.t('Number of consignors'),
    staff: i18n.t('Number of staff members'),
    customer: i18n.t('Number of customers'),
    supplier: i18n.t('Number of suppliers'),
    method: i18n.t('Number of payment methods'),
  };
  return counts[by] ?? i18n.t('Number of kinds');
}

/** A list of what a measure counts goes by the name of their amount. */
const listed: Partial<Record<Measure, Measure>> = {
  saleCount: 'revenue',
  refundCount: 'refundTotal',
  payoutCount: 'payoutTotal',
};

function subject(i18n: Translator, { measure, shape }: Query): string[] {
  const figure = measureName(i18n, measure);
  switch (shape.kind) {
    case 'groups':
      return [
        i18n.t('{figure} by {part}', {
          figure,
          part: partName(i18n, shape.by),
        }),
        shape.order ? orderName(i18n, shape.order) : '',
      ];
    case 'groupCount': {
      const count = countName(i18n, shape.by);
      return [
        measure === 'saleCount'
          ? i18n.t('{count} with a sale', { count })
          : i18n.t('{count} with any “{figure}”', {
              count,
              figure: inPhrase(figure),
            }),
      ];
    }
    case 'average':
      return [
        figure,
        i18n.t('average per {part}', { part: partName(i18n, shape.per) }),
      ];
    case 'share':
      return [i18n.t('Share of {figure}', { figure: inPhrase(figure) })];
    case 'records':
      return measure === 'consignorCount'
        ? [figure]
        : [
            measureName(i18n, listed[measure] ?? measure),
            orderName(i18n, shape.order),
          ];
    default:
      return [figure];
  }
}

/** How a question was read, so that the user can see a misreading: `Sales, 5 January`. */
export function describeQuery(
  i18n: Translator,
  query: Query,
  today: string,
): string {
  const { measure, period, shape, filters } = query;
  const [one, other] = [
    period,
    shape.kind === 'comparison' ? shape.other : null,
  ].flatMap(found => (found ? describePeriod(i18n, found, today) : []));
  const when =
    one && other
      ? i18n.t('{one} against {other}', { one, other })
      : (one ?? (hasPeriod(measure) && i18n.t('all time')));
  return [...subject(i18n, query), ...describeFilters(i18n, filters), when]
    .filter(Boolean)
    .join(', ');
}
