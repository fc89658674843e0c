import dayjs from 'dayjs';
import frenchDates from 'dayjs/locale/fr.js';

import { decimalAmount } from '../money/format';
import { shopClock } from '../time/shop-time';

import type { Language } from './language';

/** Figures as a language writes them. */
export interface Formats {
  /** `€1,234.50`, `1 234,50 €` */
  money(cents: number): string;
  /** `1,234.5`, `1 234,5` */
  number(value: number): string;
  /** `12.5%`, `12,5 %` */
  percent(value: number): string;
  /** `5 Jan 2027`, `5 janv. 2027` */
  day(day: string): string;
  /** `January 2027`, `janvier 2027` */
  month(month: string): string;
  /** `5 Jan 2027, 14:05`, on the shop's clock. */
  instant(at: string, timeZone: string): string;
}

// Not Intl, whose spaces differ between engines and are missing from printers.
const conventions = {
  en: {
    group: ',',
    point: '.',
    euros: '€#',
    percent: '#%',
    dates: 'en',
    first: '1',
  },
  fr: {
    group: '\u00a0',
    point: ',',
    euros: '#\u00a0€',
    percent: '#\u00a0%',
    dates: frenchDates,
    first: '1er',
  },
};

export function formatsFor(language: Language): Formats {
  const { group, point, euros, percent, dates, first } = conventions[language];
  const written = (decimal: string, pattern = '#') => {
    const [whole = '', decimals] = decimal.replace('-', '').split('.');
    const digits =
      whole.replace(/\B(?=(\d{3})+$)/g, group) +
      (decimals ? point + decimals : '');
    return (decimal.startsWith('-') ? '−' : '') + pattern.replace('#', digits);
  };
  const day = (date: string) =>
    dayjs(date).locale(dates).format('D MMM YYYY').replace(/^1 /, `${first} `);
  return {
    money: cents => written(decimalAmount(cents), euros),
    number: value => written(String(value)),
    percent: value => written(String(value), percent),
    day,
    month: month => dayjs(`${month}-01`).locale(dates).format('MMMM YYYY'),
    instant(at, timeZone) {
      const clock = shopClock(at, timeZone);
      return `${day(clock.slice(0, 10))}, ${clock.slice(11)}`;
    },
  };
}
