import { defineReasons } from '../language/reason';

export const mailReasons = defineReasons('mail', {
  notFound: i18n => i18n.t('This e-mail was not found.'),
  refused: i18n => i18n.t('The mail server refused it: check the address.'),
  serverDown: i18n => i18n.t('The mail server is not taking mail.'),
  unverified: i18n =>
    i18n.t(
      'A shop sends few e-mails until its owner has confirmed their address, on Home.',
    ),
});
