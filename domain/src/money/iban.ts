import { isValidIBAN } from 'ibantools';

import { text } from '../api/fields';

const NOT_VALID = /* i18n */ 'This IBAN is not valid. Check each character.';

const compact = text(50).overwrite(typed =>
  typed.replace(/^iban:?|[\s\u200b-\u200f\u202a-\u202e-]/gi, '').toUpperCase(),
);

/** An IBAN as people type or paste it, saved in capitals without spaces. */
export const iban = compact.refine(value => isValidIBAN(value), NOT_VALID);

/** For a form, where an empty field means none. */
export const optionalIban = compact.refine(
  value => value === '' || isValidIBAN(value),
  NOT_VALID,
);

/** In groups of four, as banks print it. */
export const formatIban = (value: string): string =>
  value.replace(/(.{4})(?=.)/g, '$1 ');
