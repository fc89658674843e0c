import { isValidIBAN } from 'ibantools';

import { text } from '../api/fields';

/** An IBAN as people type it, saved in capitals without spaces. */
export const iban = text(50)
  .overwrite(typed => typed.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    value => isValidIBAN(value),
    'This IBAN is not valid. Check each character.',
  );
