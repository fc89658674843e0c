import { defineReasons } from '../language/reason';

export const parcelsReasons = defineReasons('parcels', {
  notFound: i18n => i18n.t('This parcel was not found.'),
  practiceShop: i18n => i18n.t('A practice shop cannot link a mailbox.'),
  providerNotSetUp: (i18n, p: { provider: string }) =>
    i18n.t('{provider} is not set up on this server.', p),
  notAnswering: i18n => i18n.t('The mailbox is not answering.'),
  signInRefused: i18n => i18n.t('The mailbox refused the sign-in.'),
  keyChanged: i18n => i18n.t('The server’s secret key has changed.'),
  declined: i18n => i18n.t('The sign-in was declined at Microsoft.'),
  codeExpired: i18n => i18n.t('The code ran out before it was used.'),
  codeUnknown: i18n => i18n.t('Microsoft did not know the code.'),
  signInEnded: i18n => i18n.t('Microsoft has ended this sign-in.'),
  clientRefused: i18n =>
    i18n.t('Microsoft does not accept this server’s client id.'),
});
