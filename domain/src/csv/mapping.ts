import { badInput } from '../api/refusal';
import type { Reason } from '../language/reason';
import { fold } from '../text/words';

import { csvReasons } from './reasons';
import type { CsvField, CsvFields } from './schemas';

export type Mapping<Name extends string> = Record<Name, number | null>;

const units = new Set([
  'eur',
  'euro',
  'euros',
  'ttc',
  'en',
  'in',
  'utc',
  'gmt',
]);

/** A cell's words with nothing else, as lists of known words are written. */
export const plainWords = (cell: string): string =>
  fold(cell)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/**
 * `Prix de vente TTC (€)`, `prix_de_vente` and `PrixDeVente` are one heading.
 * Tills add a shop's name in square brackets, or the answers that they take.
 */
export const headingKey = (heading: string): string =>
  plainWords(heading.slice(0, 100).replace(/\[.+\]|\((0\/1|yes\/no)\)/gi, ''))
    .split(' ')
    .filter(word => !units.has(word))
    .join('');

type Matcher = (key: string, heading: string) => boolean;

const matchersByField = new WeakMap<CsvField, Matcher[]>();

function matchersOf(field: CsvField): Matcher[] {
  let matchers = matchersByField.get(field);
  if (matchers) return matchers;
  matchers = field.headings.split(/,\s+/).map(known => {
    const knownKey = headingKey(known);
    const sign = /[?%#]/.exec(known)?.[0] ?? '';
    return known.endsWith('*')
      ? key => key.startsWith(knownKey)
      : (key, heading) => key === knownKey && heading.includes(sign);
  });
  matchersByField.set(field, matchers);
  return matchers;
}

export function guessMapping<Name extends string>(
  headings: readonly string[],
  fields: CsvFields<Name>,
): Mapping<Name> {
  const free = headings
    .map((heading, column) => ({ heading, column, key: headingKey(heading) }))
    .filter(({ heading }) => heading);
  function take(field: CsvField) {
    for (const matches of matchersOf(field)) {
      const at = free.findIndex(({ key, heading }) => matches(key, heading));
      if (at >= 0) return free.splice(at, 1)[0]?.column;
    }
    return null;
  }
  return Object.fromEntries(
    Object.entries<CsvField>(fields).map(([name, field]) => [
      name,
      take(field),
    ]),
  ) as Mapping<Name>;
}

export const mappingText = (mapping: Mapping<string>): string =>
  Object.entries(mapping)
    .map(([name, column]) => `${name}:${column ?? ''}`)
    .join(',');

/** A guess with the user's own choices laid over it. A chosen column is no longer guessed for another field. */
export function withChoices<Name extends string>(
  guess: Mapping<Name>,
  headings: readonly string[],
  choices = '',
): Mapping<Name> {
  const chosen: Mapping<string> = {};
  for (const choice of choices.split(',').filter(Boolean)) {
    const [name = '', column = ''] = choice.split(':');
    if (!Object.hasOwn(guess, name) || Number(column) >= headings.length)
      throw badInput(csvReasons.badColumnChoice({ choice }));
    chosen[name] = column === '' ? null : Number(column);
  }
  const taken = Object.values(chosen);
  const rest = Object.entries<number | null>(guess).map(([name, column]) => [
    name,
    taken.includes(column) ? null : column,
  ]);
  return { ...Object.fromEntries(rest), ...chosen };
}

/** Names the needed columns that were not found, if any. */
export function missingColumns<Name extends string>(
  mapping: Mapping<Name>,
  fields: CsvFields<Name>,
): Reason | null {
  const [first, second] = Object.entries<CsvField>(fields)
    .filter(([name, field]) => field.required && mapping[name as Name] === null)
    .map(([, field]) => field.label);
  return first ? csvReasons.missingColumns({ first, second }) : null;
}
