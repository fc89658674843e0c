import { defineReasons } from '../language/reason';

export const promotionsReasons = defineReasons('promotions', {
  notFound: i18n => i18n.t('This promotion was not found.'),
});
