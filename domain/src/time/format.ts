import dayjs from 'dayjs';

import { addDays, shopClock } from './shop-time';

/** `5 Jan 2027` */
export const formatDay = (day: string): string =>
  dayjs(day).format('D MMM YYYY');

/** `January 2027` */
export const formatMonth = (month: string): string =>
  dayjs(`${month}-01`).format('MMMM YYYY');

/** `14:05`, on the shop's clock. */
export const formatTime = (instant: string, timeZone: string): string =>
  shopClock(instant, timeZone).slice(11);

/** `5 Jan 2027, 14:05`, on the shop's clock. */
export function formatInstant(instant: string, timeZone: string): string {
  const clock = shopClock(instant, timeZone);
  return `${formatDay(clock.slice(0, 10))}, ${clock.slice(11)}`;
}

/** `Today`, `Yesterday` or the date. */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return 'Today';
  return day === addDays(today, -1) ? 'Yesterday' : formatDay(day);
}
