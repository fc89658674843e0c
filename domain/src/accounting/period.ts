import { z } from 'zod';

import type { Translator } from '../language/translator';
import { addMonths, type DayRange, monthDays } from '../time/shop-time';

/** A month `2027-01`, a quarter `2027-Q1` or a year `2027`. */
export const period = z
  .string()
  .regex(
    /^2\d{3}(-(0[1-9]|1[0-2]|Q[1-4]))?$/,
    /* i18n */ 'Give a period as 2027-01, 2027-Q1 or 2027',
  );

export type PeriodKind = 'month' | 'quarter' | 'year';

const MONTHS_IN: Record<PeriodKind, number> = {
  month: 1,
  quarter: 3,
  year: 12,
};

export function periodKind(name: string): PeriodKind {
  if (name.length === 4) return 'year';
  return name.includes('Q') ? 'quarter' : 'month';
}

/** The period of a kind that holds a month. */
export function periodOf(month: string, kind: PeriodKind): string {
  const year = month.slice(0, 4);
  const quarter = `${year}-Q${Math.ceil(Number(month.slice(5)) / 3)}`;
  return { month, quarter, year }[kind];
}

function firstMonth(name: string): string {
  const kind = periodKind(name);
  if (kind === 'month') return name;
  return addMonths(
    `${name.slice(0, 4)}-01`,
    kind === 'year' ? 0 : (Number(name.slice(6)) - 1) * 3,
  );
}

export const periodMonths = (name: string): string[] =>
  Array.from({ length: MONTHS_IN[periodKind(name)] }, (_, index) =>
    addMonths(firstMonth(name), index),
  );

export const lastMonth = (name: string): string =>
  addMonths(firstMonth(name), MONTHS_IN[periodKind(name)] - 1);

export const periodDays = (name: string): DayRange => ({
  from: monthDays(firstMonth(name)).from,
  to: monthDays(lastMonth(name)).to,
});

export function shiftPeriod(name: string, steps: number): string {
  const kind = periodKind(name);
  return periodOf(addMonths(firstMonth(name), steps * MONTHS_IN[kind]), kind);
}

export function formatPeriod(i18n: Translator, name: string): string {
  const kind = periodKind(name);
  if (kind === 'month') return i18n.month(name);
  return kind === 'year'
    ? name
    : i18n.t('Q{quarter} {year}', {
        quarter: name.slice(6),
        year: name.slice(0, 4),
      });
}
