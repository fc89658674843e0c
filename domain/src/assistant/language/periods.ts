import { dateOf, oneDay, unitAround } from '../../time/calendar';
import { MONTH } from '../../time/month-names';
import { addDays, type DayRange } from '../../time/shop-time';
import { EARLIEST_DAY, type Period, Unclear } from '../query';
import { unclear } from '../unclear';
import { UNIT, unitOf } from '../vocabulary/time';

import { DAY_NUMBER, dayNumber } from './calendar-dates';
import { dateAt, type FoundDate } from './dates';
import { type Sentence, words } from './sentence';

const allTime = words(
  'of all time|lifetime|all time|ever|in all|overall|since (?:the (?:very )?(?:start|beginning)(?! of)|(?:we|i|the shop) (?:opened|started|began)|opening|day one)|depuis (?:toujours|l ouverture|le (?:tout )?debut(?! (?:d|de|du)(?: |$)))|de tous les temps|jamais(?= (?:fait|realise|vendu|enregistre))',
);
const sinceStartOfUnit = words(
  `(?:since|from|depuis) (?:the |le )?(?:start|beginning|debut) (?:of the|of|du|de la|de l|d) ${UNIT}(?! (?:d|de|of|derniere?|passee?)(?: |$))`,
);
const TO = '(?:to|until|till|through|thru|up to|au|a|jusqu (?:a|au|en))';
const AND = '(?:and|et)';
const sticky = (source: string) => new RegExp(source, 'y');

const since = sticky(
  '(?:since|depuis|a partir (?:de|du|d)|starting(?: from)?)(?: (?:the |le )?(?:start of|beginning of|debut(?: de| du| d)?))? ',
);
const weekOf = sticky(
  `(?:the |la )?(?:week (?:of|commencing|starting|beginning)|semaine du) (?=(?:the )?(?:\\d|${MONTH} \\d{1,2}(?:st|nd|rd|th)?(?: |$)|monday|lundi))(?!.* au )`,
);
const before = sticky('(?:before|avant(?! hier| dernier)) ');
const after = sticky('(?:after|apres(?! midi)) ');
const until = sticky(
  '(?:until|(?<!(?:the|my|our) )till|up to|jusqu (?:a|au|en)) ',
);
const between = sticky('(?:between|entre) ');
const rangeJoin = sticky(` ${TO} `);
const betweenJoin = sticky(` ${AND} `);
const bareStart = sticky(`(?:the |le )?${DAY_NUMBER}(?= (?:${TO}|${AND}) )`);
const bareEnd = sticky(`(?:the |le )?${DAY_NUMBER}(?= |$)(?! ${MONTH}(?: |$))`);
const toNow = sticky(' (?:to|until|till|up to) now(?= |$)');
const comparing = words('compare[ds]?|comparer|comparee?|comparaison');

const dayParts: [RegExp, [number, number]][] = [
  [words('(?:this |ce |in the |au )?(?:morning|matin|matinee)'), [0, 12]],
  [
    words('(?:this |cet |cette |in the )?(?:afternoon|apres midi|aprem)'),
    [12, 18],
  ],
  [words('tonight|(?:this |ce |in the )?(?:evening|soir)'), [18, 24]],
];

/** Where `pattern` ends if it matches right at `position`. */
function skip(pattern: RegExp, text: string, position: number): number | null {
  pattern.lastIndex = position;
  return pattern.test(text) ? pattern.lastIndex : null;
}

function resolve(found: FoundDate, today: string, latest = today): DayRange {
  const range = found.resolve({ today, latest });
  if (!range) throw new Unclear(unclear.badDate());
  return range;
}

function dayInSameMonth(day: string, word?: string): string {
  const found = dateOf(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)),
    dayNumber(word),
  );
  if (!found) throw new Unclear(unclear.badDate());
  return found;
}

interface Found {
  range: DayRange;
  end: number;
}

/** "From 1 to 15 March", "between Monday and today", "March 1 to 15". */
function spanAt(text: string, position: number, today: string): Found | null {
  const afterBetween = skip(between, text, position);
  const start = afterBetween ?? position;
  const join = afterBetween === null ? rangeJoin : betweenJoin;
  bareStart.lastIndex = start;
  const bare = bareStart.exec(text);
  const first = bare ? null : dateAt(text, start);
  const firstEnd = bare ? bareStart.lastIndex : first?.end;
  if (firstEnd === undefined) return null;

  const nowEnd = skip(toNow, text, firstEnd);
  if (first && nowEnd !== null)
    return {
      range: { from: resolve(first, today).from, to: today },
      end: nowEnd,
    };

  const secondStart = skip(join, text, firstEnd);
  if (secondStart === null) return null;
  const monthEnd = unitAround(today, 'month').to;
  const second = dateAt(text, secondStart);
  bareEnd.lastIndex = secondStart;
  const last = bareEnd.exec(text);
  if (first && last && bareEnd.lastIndex >= (second?.end ?? 0)) {
    const { from } = resolve(first, today);
    return {
      range: { from, to: dayInSameMonth(from, last[1]) },
      end: bareEnd.lastIndex,
    };
  }
  if (!second) return null;
  const { to } = resolve(second, today, monthEnd);
  const from = first
    ? resolve(first, today, to).from
    : dayInSameMonth(to, bare?.[1]);
  return { range: { from, to }, end: second.end };
}

function periodAt(text: string, position: number, today: string): Found | null {
  const span = comparing.test(text) ? null : spanAt(text, position, today);
  if (span) return span;

  const openEnded: [RegExp, (range: DayRange) => DayRange][] = [
    [weekOf, ({ from }) => unitAround(from, 'week')],
    [since, ({ from }) => ({ from, to: today })],
    [after, ({ to }) => ({ from: addDays(to, 1), to: today })],
    [before, ({ from }) => ({ from: EARLIEST_DAY, to: addDays(from, -1) })],
    [until, ({ to }) => ({ from: EARLIEST_DAY, to })],
  ];
  for (const [lead, widen] of openEnded) {
    const start = skip(lead, text, position);
    const found = start === null ? null : dateAt(text, start);
    if (found) return { range: widen(resolve(found, today)), end: found.end };
  }
  const found = dateAt(text, position);
  return found && { range: resolve(found, today), end: found.end };
}

/** Takes every period out of a sentence, in the order they were said. */
export function takePeriods(sentence: Sentence, today: string): Period[] {
  sentence.takeAll(allTime);
  const periods: Period[] = sentence
    .takeAll(sinceStartOfUnit)
    .map(([, unit]) => unitAround(today, unitOf(unit)));

  for (let at = 0; at < sentence.text.length; at = sentence.nextWord(at)) {
    const found = periodAt(sentence.text, at, today);
    if (!found) continue;
    periods.push(found.range);
    sentence.cut(at, found.end - at);
  }

  const [, hours] = dayParts.find(([pattern]) => sentence.take(pattern)) ?? [];
  if (hours) {
    const [day = oneDay(today), other] = periods;
    if (other || day.from !== day.to)
      throw new Unclear(unclear.hoursOfOneDay());
    periods[0] = { ...day, hours };
  }

  return periods.map(period => {
    if (period.from > today) throw new Unclear(unclear.futureDate());
    if (period.from > period.to) throw new Unclear(unclear.backwardPeriod());
    return { ...period, to: period.to > today ? today : period.to };
  });
}
