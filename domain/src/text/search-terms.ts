import { fold, searchWords } from './words';

const APOSTROPHE = /['’‘ʼ´`]/g;
/** `l’`, `d’` and `’s`, which nobody searches for. */
const BESIDE_APOSTROPHE = /(^|[^\p{L}])\p{L}['’‘ʼ´`]|['’‘ʼ´`]s(?!\p{L})/giu;
const MAX_TERMS = 8;

const oneSpelling = (text: string) =>
  text.replace(/\btee[ -]?shirt/gi, 't-shirt');

/** Cut at every mark: `d’oreilles` gives `oreilles`, and `T-shirt` gives `t`, `shirt`. */
const wordsApart = (text: string) =>
  searchWords(text.replace(BESIDE_APOSTROPHE, '$1 ').replace(APOSTROPHE, ' '));

/** With no marks, and a lone letter joined to what follows: `tshirt`, `hm`. */
function wordsJoined(text: string): string[] {
  return fold(text)
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .replace(/(^| )([b-z]) +(?=\p{L})/gu, '$1$2')
    .split(' ')
    .filter(Boolean);
}

/** Every form in which the words of a title or a brand may be typed. */
export function indexWords(text: string): string[] {
  // Most titles are plain words, and a first sync reads 100,000 of them.
  if (/^(?!.*\btee)(?:\p{L}{2,}(?: |$)|\d+(?: |$))*$/iu.test(text))
    return searchWords(text);
  const spelt = oneSpelling(text);
  return [...searchWords(text), ...wordsApart(spelt), ...wordsJoined(spelt)];
}

/** One typed word. It matches a word that starts with it, or its other number. */
export interface SearchTerm {
  start: string;
  /** Whole words: `jean` for `jeans`, but not `jeanne`. */
  others: string[];
}

/** French and English endings that a plain start does not cover. */
const OTHER_NUMBER: [RegExp, string][] = [
  [/([^s])[sx]$/, '$1'],
  [/(ss|x|ch|sh)es$/, '$1'],
  [/ies$/, 'y'],
  [/([^aeiou])y$/, '$1ies'],
  [/ves$/, 'f'],
  [/rf$/, 'rves'],
  [/aux$/, 'al'],
  [/al$/, 'aux'],
];

const termOf = (start: string): SearchTerm => ({
  start,
  others:
    start.length < 4
      ? []
      : OTHER_NUMBER.filter(([ending]) => ending.test(start)).map(
          ([ending, other]) => start.replace(ending, other),
        ),
});

/** They stand for `&`, unless they are the start of a word still being typed. */
const withoutAnd = (words: string[]) =>
  words.filter(
    (word, at) => at === words.length - 1 || !/^(et|and)$/.test(word),
  );

/** The ways to read a search. A piece is found if it has every term of one of them. */
export function searchReadings(text: string): SearchTerm[][] {
  const spelt = oneSpelling(text);
  const apart = withoutAnd(wordsApart(spelt));
  const readings = [
    apart,
    withoutAnd(wordsJoined(spelt)),
    apart.length === 2 ? [apart.join('')] : [],
  ]
    .filter(words => words.length > 0)
    .map(words => [...new Set(words)].slice(0, MAX_TERMS).join(' '));
  return [...new Set(readings)].map(words => words.split(' ').map(termOf));
}

/** A shorter word would match the name of half the consignors. */
export const SHORTEST_NAME = 3;

/** The terms for a search such as `camille robe`, in which some words name a consignor. */
export const nameTerms = (text: string): SearchTerm[] =>
  searchWords(text).slice(0, MAX_TERMS).map(termOf);
