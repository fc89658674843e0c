import dayjs from 'dayjs';

import { conditionNames } from '../items/names';
import { english } from '../language/translator';
import { formatMoney } from '../money/format';
import { payoutMethodLabels } from '../payouts/schemas';
import { methodLabels } from '../sales/methods';
import { counted } from '../text/words';
import { unitAround } from '../time/calendar';
import { formatMonth } from '../time/format';

import {
  type Bounds,
  EARLIEST_DAY,
  type Filters,
  type Grouping,
  hasPeriod,
  type Measure,
  measures,
  type Method,
  type Order,
  type Period,
  type Query,
  type Unit,
} from './query';

export const methodNames: Record<Method, string> = {
  ...methodLabels,
  ...payoutMethodLabels,
  card: 'Card',
};
export const ownershipNames = { own: 'Own', consigned: 'Consigned' };

export function formatValue(value: number, unit: Unit): string {
  if (unit === 'money') return formatMoney(value);
  if (unit === 'days') return counted(value, 'day');
  if (unit === 'percent') return `${value}%`;
  return Number.isInteger(value)
    ? counted(value, '', '').trim()
    : String(value);
}

/** `5 January`, `December 2026` or `1 to 15 March 2026`. This year goes unsaid for a day. */
export function describePeriod(
  { from, to, hours }: Period,
  today: string,
): string {
  const day = (date: string) =>
    dayjs(date).format(
      date.slice(0, 4) === today.slice(0, 4) ? 'D MMMM' : 'D MMMM YYYY',
    );
  const isWhole = (unit: 'month' | 'year') => {
    const whole = unitAround(from, unit);
    return whole.from === from && whole.to === to;
  };
  if (hours) return `${day(from)}, ${hours[0]}:00 to ${hours[1]}:00`;
  if (from === to) return day(from);
  if (from === EARLIEST_DAY) return `up to ${day(to)}`;
  if (isWhole('year')) return from.slice(0, 4);
  if (isWhole('month')) return formatMonth(from.slice(0, 7));
  return `${from.slice(0, 7) === to.slice(0, 7) ? Number(from.slice(8)) : day(from)} to ${day(to)}`;
}

function describeBounds(
  { min, max }: Bounds,
  format: (value: number) => string,
): string {
  if (min === undefined) return `${format(max ?? 0)} or less`;
  if (max === undefined) return `${format(min)} or more`;
  return min === max ? format(min) : `${format(min)} to ${format(max)}`;
}

export function describeFilters(filters: Filters): string[] {
  const anyOf = (lead: string, values?: string[]) =>
    values && `${lead}${values.join(' or ')}`;
  const names = (list?: { name: string }[]) => list?.map(({ name }) => name);
  return [
    anyOf('', names(filters.brand)),
    ...(filters.title ?? []).map(group =>
      anyOf(
        'titled ',
        group.length > 4
          ? [`“${group[0]}”`, 'the like']
          : group.map(word => `“${word}”`),
      ),
    ),
    filters.sku && `label ${filters.sku}`,
    anyOf(
      'size ',
      filters.size?.map(size => size.toUpperCase()),
    ),
    anyOf(
      'condition ',
      filters.condition?.map(name =>
        conditionNames(english)[name].toLowerCase(),
      ),
    ),
    anyOf(
      '',
      filters.ownership?.map(name => `${name} pieces`),
    ),
    anyOf('consignor ', names(filters.consignor)),
    anyOf('supplier ', names(filters.supplier)),
    filters.marketplace && 'from the marketplace',
    anyOf('sold by ', names(filters.staff)),
    anyOf('customer ', names(filters.customer)),
    anyOf(
      'by ',
      filters.method?.map(method => methodNames[method].toLowerCase()),
    ),
    filters.price && `at ${describeBounds(filters.price, formatMoney)}`,
    filters.age &&
      `in stock for ${describeBounds(filters.age, days => counted(days, 'day'))}`,
  ].flatMap(part => part || []);
}

const groupingNames: Partial<Record<Grouping, string>> = {
  method: 'payment method',
  staff: 'staff member',
  weekday: 'day of the week',
};

const orderNames: Record<Order, string> = {
  highest: 'highest first',
  lowest: 'lowest first',
  newest: 'latest first',
  oldest: 'oldest first',
};

function subject({ measure, shape }: Query): string {
  const { label } = measures[measure];
  const lower = label.replace(/^[A-Z](?=[a-z])/, letter =>
    letter.toLowerCase(),
  );
  switch (shape.kind) {
    case 'groups':
      return [
        `${label} by ${groupingNames[shape.by] ?? shape.by}`,
        shape.order && orderNames[shape.order],
      ]
        .filter(Boolean)
        .join(', ');
    case 'groupCount':
      return `Number of ${groupingNames[shape.by] ?? shape.by}s with ${measure === 'saleCount' ? 'a sale' : `any “${lower}”`}`;
    case 'average':
      return `${label}, average per ${shape.per}`;
    case 'share':
      return `Share of ${lower}`;
    case 'records':
      return measure === 'consignorCount'
        ? label
        : `${label.replace(/^Number of (.)/, (_, letter: string) => letter.toUpperCase())}, ${orderNames[shape.order]}`;
    default:
      return label;
  }
}

/** How a question was read, so that the user can see a misreading: `Sales, 5 January`. */
export function describeQuery(query: Query, today: string): string {
  const { measure, period, shape, filters } = query;
  const periods = [
    period,
    shape.kind === 'comparison' ? shape.other : null,
  ].flatMap(found => (found ? describePeriod(found, today) : []));
  const when =
    periods.join(' against ') || (hasPeriod(measure) ? 'all time' : '');
  return [subject(query), ...describeFilters(filters), when]
    .filter(Boolean)
    .join(', ');
}

/** What a figure counts, where its name leaves room for doubt. */
export const measureNotes: Partial<Record<Measure, string>> = {
  revenue: 'VAT included, less refunds.',
  saleCount: 'Paid sales, including any refunded later.',
  piecesSold: 'Less refunded pieces.',
  averageSale: 'Before refunds.',
  vat: 'Less the VAT on refunds.',
  margin:
    'Sales less what the pieces cost and the consignors’ share, before VAT is taken off.',
  marginRate: 'Before VAT is taken off.',
  commission: 'The shop’s share of consigned sales, VAT included.',
  stockValue: 'Own and consigned pieces, at today’s prices.',
  stockCost: 'What the shop paid for its own pieces.',
  purchases:
    'What the shop paid for its own pieces, by the day they were entered.',
  owed: 'Due later plus to pay.',
  piecesReserved: 'Held by a sale in progress, or lent to a pop-up.',
};
