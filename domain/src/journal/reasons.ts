import { defineReasons } from '../language/reason';

export const journalReasons = defineReasons('journal', {
  emptyYear: (i18n, p: { year: string }) =>
    i18n.t('The journal has no entry in {year}.', p),
});
