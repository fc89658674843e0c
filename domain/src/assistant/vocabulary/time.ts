import type { CalendarUnit } from '../../time/calendar';

const weekdays = [
  'monday|lundi',
  'tuesday|mardi|tues|tue',
  'wednesday|mercredi|wed',
  'thursday|jeudi|thurs|thu',
  'friday|vendredi|fri',
  'saturday|samedi|sat',
  'sunday|dimanche|sun',
];

const ordinals = [
  'first|1st|premiere?|1er|1ere|1re',
  'second|2nd|seconde|deuxieme|2e|2eme',
  'third|3rd|troisieme|3e|3eme',
  'fourth|4th|quatrieme|4e|4eme',
];

const units: [CalendarUnit, string][] = [
  ['day', 'days?|jours?|journees?'],
  ['week', 'weeks?|semaines?'],
  ['month', 'months?|mois'],
  ['quarter', 'quarters?|trimestres?'],
  ['half', 'half year|half|semestres?'],
  ['year', 'years?|annees?|ans?'],
];

const indexIn = (list: string[]) => {
  const patterns = list.map(source => new RegExp(`^(?:${source})$`));
  return (word = '') => patterns.findIndex(pattern => pattern.test(word));
};

// Each of these is one capturing group.
export const WEEKDAY = `(${weekdays.join('|')})`;
export const ORDINAL = `(${ordinals.join('|')})`;
export const UNIT = `(${units.map(([, source]) => source).join('|')})`;
export const COUNT = '(\\d{1,3}|an?|one|une?|neuf|(?:a )?couple of)';

/** Monday is 0. */
export const weekdayIndex = indexIn(weekdays);
/** "First" is 0. */
export const ordinalIndex = indexIn(ordinals);

const unitIndex = indexIn(units.map(([, source]) => source));
export const unitOf = (word?: string): CalendarUnit =>
  units[unitIndex(word)]?.[0] ?? 'day';

export function countOf(word = ''): number {
  if (/^\d/.test(word)) return Number(word);
  if (word.includes('couple')) return 2;
  return word === 'neuf' ? 9 : 1;
}

/** Days known by name, as month and day. */
export const namedDays: [string, number, number][] = [
  ['christmas eve|veille de noel|reveillon de noel', 12, 24],
  ['christmas day|jour de noel', 12, 25],
  ['boxing day', 12, 26],
  ['new years? eve|saint sylvestre', 12, 31],
  ['new years? day|jour de l an|nouvel an', 1, 1],
  ['valentines? day|saint valentin', 2, 14],
];
