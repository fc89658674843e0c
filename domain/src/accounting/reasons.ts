import { defineReasons } from '../language/reason';

export const accountingReasons = defineReasons('accounting', {
  noNote: i18n => i18n.t('This note was not found.'),
  tooManyNotes: (i18n, p: { most: number }) =>
    i18n.t('A month holds {most} notes at most.', p),
});
