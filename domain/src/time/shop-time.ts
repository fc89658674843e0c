const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

type Moment = Date | string | number;

// Sales and report rows come in runs of one minute, and formatting is slow.
let latest = { minute: NaN, timeZone: '', clock: '' };

/** What the shop's wall clock shows: `YYYY-MM-DD HH:mm`. */
export function shopClock(moment: Moment, timeZone: string): string {
  const date = new Date(moment);
  const minute = Math.floor(date.getTime() / MINUTE_MS);
  if (minute !== latest.minute || timeZone !== latest.timeZone) {
    const shown = formatterFor(timeZone).format(date);
    const [month, day, year, hours, minutes] = shown.split(/\D+/);
    latest = {
      minute,
      timeZone,
      clock: `${year}-${month}-${day} ${hours}:${minutes}`,
    };
  }
  return latest.clock;
}

export const shopDay = (moment: Moment, timeZone: string): string =>
  shopClock(moment, timeZone).slice(0, 10);

export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export function addMonths(month: string, months: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
}

/** Both ends are included. */
export interface DayRange {
  from: string;
  to: string;
}

export const monthDays = (month: string): DayRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** The first instant of a shop's day. Searched for, as midnight may be skipped. */
export function dayStart(day: string, timeZone: string): string {
  let before = (Date.parse(day) - DAY_MS) / MINUTE_MS;
  let within = (Date.parse(day) + DAY_MS) / MINUTE_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (shopDay(middle * MINUTE_MS, timeZone) < day) before = middle;
    else within = middle;
  }
  return new Date(within * MINUTE_MS).toISOString();
}
