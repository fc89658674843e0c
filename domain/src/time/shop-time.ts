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

function formatClock(ms: number, timeZone: string): string {
  const shown = formatterFor(timeZone).format(new Date(ms));
  const [month, day, year, hours, minutes] = shown.split(/\D+/);
  return `${year}-${month}-${day} ${hours}:${minutes}`;
}

const offsetAt = (ms: number, timeZone: string) =>
  Date.parse(`${formatClock(ms, timeZone).replace(' ', 'T')}Z`) - ms;

const MOST_OFFSETS = 2000;
const offsets = new Map<string, number | null>();

/** Formatting is slow, so a UTC day's offset is found once. Null if it changes that day. */
function offsetOfDay(ms: number, timeZone: string): number | null {
  const day = Math.floor(ms / DAY_MS);
  const key = `${day} ${timeZone}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    const first = offsetAt(day * DAY_MS, timeZone);
    offset = first === offsetAt((day + 1) * DAY_MS, timeZone) ? first : null;
    if (offsets.size >= MOST_OFFSETS) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

// Sales and a sale's lines come in runs of one minute.
let latest = { ms: NaN, timeZone: '', clock: '' };

/** What the shop's wall clock shows: `YYYY-MM-DD HH:mm`. */
export function shopClock(moment: Moment, timeZone: string): string {
  const ms = Math.floor(new Date(moment).getTime() / MINUTE_MS) * MINUTE_MS;
  if (ms !== latest.ms || timeZone !== latest.timeZone) {
    const offset = offsetOfDay(ms, timeZone);
    const clock =
      offset === null
        ? formatClock(ms, timeZone)
        : new Date(ms + offset).toISOString().slice(0, 16).replace('T', ' ');
    latest = { ms, timeZone, clock };
  }
  return latest.clock;
}

export const shopDay = (moment: Moment, timeZone: string): string =>
  shopClock(moment, timeZone).slice(0, 10);

/** `14:05` */
export const shopTime = (moment: Moment, timeZone: string): string =>
  shopClock(moment, timeZone).slice(11);

/** The instant `ms` after a moment. */
export const instantAfter = (moment: Moment, ms: number): string =>
  new Date(new Date(moment).getTime() + ms).toISOString();

export const addDays = (day: string, days: number): string =>
  instantAfter(day, days * DAY_MS).slice(0, 10);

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
