import { day as daySchema } from '../api/fields';
import { badInput } from '../api/refusal';
import { fold } from '../text/words';
import { monthIndex } from '../time/month-names';
import { shopClock } from '../time/shop-time';

import { csvReasons } from './reasons';
import { cellAt, quoting } from './records';
import { type DateOrder, dateOrder } from './schemas';
import type { CsvTable } from './table';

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
 * The order of day and month in a column, where its dates leave no doubt: one
 * order fails on a date, or only one makes every date an `expected` one.
 */
export async function shownDateOrder(
  table: CsvTable,
  column: number | null,
  expected: (day: string) => boolean,
): Promise<DateOrder | undefined> {
  if (column === null) return undefined;
  const readable = new Set(dateOrder.options);
  const likely = new Set(dateOrder.options);
  let last = '';
  await table.eachRow(row => {
    const { date } = splitTime(cellAt(row, column));
    if (date === last) return;
    last = date;
    const days = dateOrder.options.map(order => dayIn(date, order));
    if (!days.some(Boolean)) return;
    for (const [index, order] of dateOrder.options.entries()) {
      const day = days[index];
      if (!day) readable.delete(order);
      if (!day || !expected(day)) likely.delete(order);
    }
  });
  const [only] = [readable, likely].find(orders => orders.size === 1) ?? [];
  return only;
}

/** `YYYY-MM-DD`. A time after the date is passed over. */
export function readDay(cell: string, order: DateOrder | undefined): string {
  if (/^\d{5}([.,]\d+)?$/.test(cell))
    throw badInput(csvReasons.dateAsNumber(quoting(cell)));
  const { date } = splitTime(cell);
  const [one, other] = (order ? [order] : dateOrder.options).map(each =>
    dayIn(date, each),
  );
  if (one && other && one !== other)
    throw badInput(csvReasons.unclearDate(quoting(date)));
  const day = one ?? other;
  if (!day) throw badInput(csvReasons.notADate(quoting(cell)));
  return day;
}

/** A day and time on the shop's clock. A time with no zone is the shop's, unless `inUtc`. */
export function readMoment(
  cells: { date: string; time: string; inUtc: boolean },
  order: DateOrder | undefined,
  timeZone: string,
): { day: string; time: string | null } {
  const day = readDay(cells.date, order);
  const { clock } = splitTime(cells.time || cells.date);
  if (!clock && !cells.time) return { day, time: null };

  const [, hours, minutes, half, utc, zoneHours, zoneMinutes = '00'] =
    clock ?? [];
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const moment = Date.parse(`${day}T${time}:00${zone}`);
  if (Number.isNaN(moment))
    throw badInput(csvReasons.notATime(quoting(cells.time || cells.date)));
  if (!utc && !zoneHours) {
    // Spreadsheets add midnight to a date that had no time.
    if (time === '00:00') return { day, time: null };
    if (!cells.inUtc) return { day, time };
  }
  const shown = shopClock(new Date(moment), timeZone);
  return { day: shown.slice(0, 10), time: shown.slice(11) };
}
