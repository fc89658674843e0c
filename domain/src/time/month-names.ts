/** In English and French, folded. */
const months = [
  'january|janvier|janv|jan',
  'february|fevrier|fevr|feb|fev',
  'march|mars|mar',
  'april|avril|apr|avr',
  'may|mai',
  'june|juin|jun',
  'july|juillet|juill|juil|jul',
  'august|aout|aou|aug',
  'september|septembre|sept|sep',
  'october|octobre|oct',
  'november|novembre|nov',
  'december|decembre|dec',
];

/** A pattern's capturing group for any month. */
export const MONTH = `(${months.join('|')})`;

/** January is 0; -1 for any other word. */
export const monthIndex = (word = ''): number =>
  months.findIndex(names => names.split('|').includes(word));
