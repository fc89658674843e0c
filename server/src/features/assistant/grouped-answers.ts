import { measureNote, partName } from '@consign/domain/assistant/names';
import {
  EARLIEST_DAY,
  isRatio,
  isTimeGrouping,
  measures,
  type Query,
} from '@consign/domain/assistant/query';
import { type AnswerRow, formatValue } from '@consign/domain/assistant/schemas';
import {
  divide,
  overTime,
  type Tally,
  totalOf,
  valueOf,
} from '@consign/domain/assistant/tallies';
import type { DayRange } from '@consign/domain/time/shop-time';

import {
  type Body,
  figure,
  MOST_ROWS,
  type ShapeOf,
  USUAL_ROWS,
} from './answer-body';
import { labelled, tally } from './figures/tally';
import type { Scope } from './scope';

const MOST_BARS = 400;

const hasActivity = ({ top, per }: Tally) => top !== 0 || per !== 0;

/** The period asked for or, if it has no start, the days since the first record. */
function daysCovered(
  { today }: Scope,
  { period }: Query,
  days: Tally[],
): DayRange {
  const to = period?.to ?? today;
  if (period && period.from !== EARLIEST_DAY) return period;
  return { from: days.map(day => day.key).sort()[0] ?? to, to };
}

export async function groups(
  scope: Scope,
  query: Query,
  { by, order, limit }: ShapeOf<'groups'>,
): Promise<Body> {
  const { i18n } = scope;
  const { measure } = query;
  const { unit } = measures[measure];
  const found = await tally(scope, query, isTimeGrouping(by) ? 'day' : by);
  // Sales with no customer, and pieces with no brand, belong to no group.
  const unnamed = valueOf(measure, totalOf(found.filter(({ key }) => !key)));
  const all = isTimeGrouping(by)
    ? overTime(i18n, found, by, daysCovered(scope, query, found))
    : found.filter(({ key }) => key);
  const isChart = !order && (isTimeGrouping(by) || by === 'hour');

  const value = (group: Tally) => valueOf(measure, group) ?? 0;
  const ranked = all
    .filter(hasActivity)
    .sort(
      (a, b) =>
        (value(b) - value(a)) * (order === 'lowest' ? -1 : 1) ||
        a.key.localeCompare(b.key),
    );
  if (ranked.length === 0) return figure(scope, null, unit);
  // "The best" is all of those that tie for it.
  const ties =
    limit === 1
      ? ranked.filter(group => value(group) === value(ranked[0] ?? group))
          .length
      : 0;
  const wanted = Math.min(
    Math.max(limit ?? (order ? USUAL_ROWS : MOST_ROWS), ties),
    MOST_ROWS,
  );
  const shown = isChart
    ? all.sort((a, b) => a.key.localeCompare(b.key)).slice(-MOST_BARS)
    : ranked.slice(0, wanted);

  const rows = (await labelled(scope, by, shown)).map((group): AnswerRow => ({
    label: group.label,
    value: value(group),
    ...(unit === 'money' &&
      !isRatio(measure) &&
      measure !== 'refundTotal' &&
      group.per > 0 && {
        detail: i18n.t('{count, plural, one {# piece} other {# pieces}}', {
          count: group.per,
        }),
      }),
    // The consignor of a borrowed piece has no record in this shop.
    ...(by === 'consignor' &&
      scope.names.consignor.some(({ id }) => id === group.key) && {
        link: `consignors/${group.key}`,
      }),
  }));
  const count = isChart ? all.length : ranked.length;
  const notes = [
    !limit &&
      count > rows.length &&
      i18n.t('{shown} of {count} are shown.', { shown: rows.length, count }),
    unnamed &&
      i18n.t('With no {part}: {value}.', {
        part: partName(i18n, by),
        value: formatValue(i18n, unnamed, unit),
      }),
    order === 'lowest' && i18n.t('Those with nothing at all are left out.'),
    measureNote(scope.i18n, query.measure),
  ];
  return {
    type: isChart ? 'chart' : 'list',
    unit,
    rows,
    ...(limit === 1 && { value: rows[0]?.value }),
    note: notes.filter(Boolean).join(' ') || undefined,
  };
}

export async function groupCount(
  scope: Scope,
  query: Query,
  { by }: ShapeOf<'groupCount'>,
): Promise<Body> {
  const { i18n } = scope;
  const found = await tally(scope, query, by);
  const unnamed = totalOf(found.filter(({ key }) => !key)).top;
  const value = found.filter(({ key, top }) => key && top > 0).length;
  if (by !== 'customer' || query.measure !== 'saleCount' || unnamed === 0)
    return figure(scope, value, 'count');
  if (!query.period)
    return figure(
      scope,
      value,
      'count',
      i18n.t('Those who gave a name or an e-mail address.'),
    );
  // Most customers give no name, so the number of sales may be what is meant.
  const rows = [
    { label: i18n.t('Customers known by name or e-mail'), value },
    {
      label: i18n.t('Sales, with or without a name'),
      value: totalOf(found).top,
    },
  ];
  return { type: 'list', unit: 'count', value, rows };
}

export async function average(
  scope: Scope,
  query: Query,
  { per }: ShapeOf<'average'>,
): Promise<Body> {
  const { i18n } = scope;
  const days = await tally(scope, query, 'day');
  const units = overTime(i18n, days, per, daysCovered(scope, query, days));
  const { top } = totalOf(units);
  const isMoney = measures[query.measure].unit === 'money';
  const unit = isMoney ? 'money' : 'decimal';
  const over = (count: number) => divide(top, count, isMoney ? 0 : 1);
  const active = units.filter(hasActivity).length;
  const count = units.length;
  const notes = [
    {
      day: i18n.t(
        '{count, plural, one {Over # calendar day.} other {Over # calendar days.}}',
        { count },
      ),
      week: i18n.t(
        '{count, plural, one {Over # calendar week.} other {Over # calendar weeks.}}',
        { count },
      ),
      month: i18n.t(
        '{count, plural, one {Over # calendar month.} other {Over # calendar months.}}',
        { count },
      ),
    }[per],
    active > 0 &&
      active < count &&
      i18n.t('Over the {active} with any: {value}.', {
        active,
        value: formatValue(i18n, over(active) ?? 0, unit),
      }),
  ];
  return figure(scope, over(count), unit, notes.filter(Boolean).join(' '));
}
