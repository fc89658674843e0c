import { defineReasons } from '../language/reason';

export const apiReasons = defineReasons('api', {
  writeKeyUsed: i18n => i18n.t('This request came too late. Try again.'),
  tooLargeToSend: i18n => i18n.t('This is too large to send.'),
});
