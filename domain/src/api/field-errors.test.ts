import { expect, test } from 'vitest';
import { z } from 'zod';

import { explain } from '../language/reason';
import { translatorFor } from '../language/translators';

import { fieldMessage, issuesReason } from './field-errors';
import { cents, optionalEmail, percent, requiredText, text } from './fields';

const french = translatorFor('fr');

test.each([
  [
    optionalEmail,
    'camille@',
    'Enter an e-mail address, such as name@example.com',
    'Saisissez une adresse e-mail, par exemple nom@exemple.fr',
  ],
  [text(5), 'Too long', 'Use at most 5 characters', '5 caractères au plus'],
  [requiredText(5), ' ', 'This is needed', 'Champ obligatoire'],
  [z.string(), undefined, 'This is needed', 'Champ obligatoire'],
  [cents, NaN, 'Enter an amount', 'Saisissez un montant'],
  [cents, -1, 'Cannot be below 0', 'Ne peut pas être inférieur à 0'],
  [z.int().max(90), 91, 'Cannot be above 90', 'Ne peut pas dépasser 90'],
  [z.int(), 1.5, 'Enter a whole number', 'Saisissez un nombre entier'],
  [percent, 101, 'Cannot be above 100', 'Ne peut pas dépasser 100'],
])('names the cause and the limit: %#', (schema, value, en, fr) => {
  const { error } = schema.safeParse(value, { reportInput: true });
  expect(error.issues[0].message).toBe(en);
  expect(explain(french, issuesReason(error))).toBe(fr);
});

test('an optional e-mail may be empty', () => {
  expect(optionalEmail.parse(' ')).toBe('');
  expect(optionalEmail.parse('Sam@Example.com')).toBe('sam@example.com');
});

test('text that is no message stays as it is', () => {
  expect(fieldMessage(french, 'Robe {amount} \\x41')).toBe(
    'Robe {amount} \\x41',
  );
});
