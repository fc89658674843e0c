import { day as daySchema } from '../api/fields';
import { badInput } from '../api/refusal';
import { quoted } from '../csv/records';
import { fold } from '../text/words';
import { monthIndex } from '../time/month-names';
import { shopClock } from '../time/shop-time';

import type { DateOrder, Movement } from './schemas';

const TIME =
  /(?:^|[\st,]+)(?:(?:at|à|-)\s)?(\d{1,2})[:h](\d\d)(?::\d\d(?:[.,]\d+)?)?\s?(?:([ap])\.?m\.?)?\s?(?:(z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?|cest|cet)$/;
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)[a-z]*\.?,?\s/;

function splitTime(cell: string): {
  date: string;
  clock: RegExpExecArray | null;
} {
  const text = cell.slice(0, 80).toLowerCase().replace(WEEKDAY, '');
  const clock = TIME.exec(text);
  return { date: text.slice(0, clock?.index), clock };
}

/** `YYYY-MM-DD`, or null if the text is no date when read in this order. */
function dayIn(date: string, order: DateOrder): string | null {
  const parts = date
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|er)\b/, '$1')
    .split(/[\s/.,-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;
  const named = (part: string) => monthIndex(fold(part)) + 1;
  const monthFirst =
    named(first) > 0 || (order === 'month-first' && !named(second));
  let [day, month, year] = monthFirst
    ? [second, first, third]
    : [first, second, third];
  if (/^\d{4}$/.test(first)) [year, month, day] = [first, second, third];
  const found = [
    year.length === 2 ? `20${year}` : year,
    String(named(month) || month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return daySchema.safeParse(found).success ? found : null;
}

/**
 * The order of day and month in a file, where its dates leave no doubt: one
 * order fails on a date, or only one keeps every date in the month asked for.
 */
export function shownDateOrder(
  cells: readonly string[],
  period: string,
): DateOrder | undefined {
  const readings = [...new Set(cells.map(cell => splitTime(cell).date))]
    .map(date => [dayIn(date, 'day-first'), dayIn(date, 'month-first')])
    .filter(([one, other]) => one ?? other);
  for (const fits of [
    Boolean,
    (day?: string | null) => day?.startsWith(period),
  ]) {
    const dayFirst = readings.every(([day]) => fits(day));
    const monthFirst = readings.every(([, day]) => fits(day));
    if (dayFirst !== monthFirst) return dayFirst ? 'day-first' : 'month-first';
  }
  return undefined;
}

function readDay(date: string, order: DateOrder | undefined): string | null {
  if (order) return dayIn(date, order);
  const [one, other] = [dayIn(date, 'day-first'), dayIn(date, 'month-first')];
  if (one && other && one !== other) {
    throw badInput(
      `${quoted(date)} could have its day or its month first. Choose the order of dates.`,
    );
  }
  return one ?? other;
}

/** A row's day and time on the shop's clock. A time with no zone is taken as the shop's. */
export function readMoment(
  cells: { date: string; time: string },
  order: DateOrder | undefined,
  timeZone: string,
): Pick<Movement, 'day' | 'time'> {
  if (!cells.date) throw badInput('It has no date.');
  if (/^\d{5}([.,]\d+)?$/.test(cells.date)) {
    throw badInput(
      `${quoted(cells.date)} is a spreadsheet’s number for a date. Format the column as dates, and save it again.`,
    );
  }
  const inDate = splitTime(cells.date);
  const day = readDay(inDate.date, order);
  if (!day)
    throw badInput(`${quoted(cells.date)} is not a date such as 31/01/2027.`);
  const clock = cells.time ? splitTime(cells.time).clock : inDate.clock;
  if (!clock && !cells.time) return { day, time: null };

  const [, hours, minutes, half, utc, zoneHours, zoneMinutes = '00'] =
    clock ?? [];
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const moment = Date.parse(`${day}T${time}:00${zone}`);
  if (Number.isNaN(moment)) {
    throw badInput(
      `${quoted(cells.time || cells.date)} has no time such as 14:05.`,
    );
  }
  // Spreadsheets add midnight to a date that had no time.
  if (!utc && !zoneHours) return { day, time: time === '00:00' ? null : time };
  const shown = shopClock(new Date(moment), timeZone);
  return { day: shown.slice(0, 10), time: shown.slice(11) };
}
