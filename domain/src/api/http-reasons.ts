import { defineReasons } from '../language/reason';

/** What any route may answer. */
export const httpReasons = defineReasons('http', {
  badCharacter: i18n =>
    i18n.t('The text holds a character that cannot be saved.'),
  tooDeep: (i18n, p: { depth: number }) =>
    i18n.t('The request is nested more than {depth} deep.', p),
  tooLarge: i18n => i18n.t('The request is too large.'),
  unknownAddress: i18n => i18n.t('This address was not found.'),
  tooManyTries: (i18n, p: { minutes: number }) =>
    i18n.t(
      '{minutes, plural, one {Too many tries. Wait # minute.} other {Too many tries. Wait # minutes.}}',
      p,
    ),
  diskFull: i18n =>
    i18n.t(
      'The server cannot write to its disk, which may be full. Free some space, then try again.',
    ),
  databaseLost: i18n =>
    i18n.t('The server cannot reach its database. Try again in a moment.'),
  serverError: i18n => i18n.t('Something went wrong on the server.'),
});
