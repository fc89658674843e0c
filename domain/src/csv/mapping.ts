import { badInput } from '../api/refusal';
import { searchWords } from '../text/words';

import type { CsvField, CsvFields } from './schemas';

export type Mapping<Name extends string> = Record<Name, number | null>;

const units = new Set(['eur', 'euro', 'euros', 'ttc', 'en', 'in']);

/** `Prix de vente TTC (€)`, `prix_de_vente` and `PrixDeVente` are one heading. */
export const headingKey = (heading: string): string =>
  searchWords(heading)
    .filter(word => !units.has(word))
    .join('');

export function guessMapping<Name extends string>(
  headings: readonly string[],
  fields: CsvFields<Name>,
): Mapping<Name> {
  const keys = headings.map(headingKey);
  const guessed = Object.entries<CsvField>(fields).map(([name, field]) => {
    const column = field.headings
      .map(heading => keys.indexOf(headingKey(heading)))
      .find(index => index >= 0);
    if (column !== undefined) keys[column] = '\0';
    return [name, column ?? null];
  });
  return Object.fromEntries(guessed) as Mapping<Name>;
}

export const mappingText = (mapping: Mapping<string>): string =>
  Object.entries(mapping)
    .map(([name, column]) => `${name}:${column ?? ''}`)
    .join(',');

/** The guess, with the user's own choices laid over it. */
export function chooseMapping<Name extends string>(
  headings: readonly string[],
  fields: CsvFields<Name>,
  choices = '',
): Mapping<Name> {
  const mapping = guessMapping(headings, fields);
  for (const choice of choices.split(',').filter(Boolean)) {
    const [name = '', column = ''] = choice.split(':');
    if (!Object.hasOwn(fields, name) || Number(column) >= headings.length) {
      throw badInput(`The column choice “${choice}” does not fit this file.`);
    }
    mapping[name as Name] = column === '' ? null : Number(column);
  }
  return mapping;
}

/** A sentence that names the needed columns that were not found, or null. */
export function missingColumns<Name extends string>(
  mapping: Mapping<Name>,
  fields: CsvFields<Name>,
): string | null {
  const missing = Object.entries<CsvField>(fields)
    .filter(([name, field]) => field.required && mapping[name as Name] === null)
    .map(([, field]) => `“${field.label}”`);
  return missing.length === 0
    ? null
    : `No column was found for ${missing.join(
        ' or ',
      )}. Choose it, or name it so in a heading row.`;
}
