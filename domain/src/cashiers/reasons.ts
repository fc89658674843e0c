import { defineReasons } from '../language/reason';

export const cashiersReasons = defineReasons('cashiers', {
  notFound: i18n => i18n.t('This user is no longer in the shop.'),
  notAnOwner: i18n => i18n.t('Only an owner can approve this.'),
  wrongPin: (i18n, p: { left: number }) =>
    i18n.t('Wrong PIN. {left, plural, one {# try} other {# tries}} left.', p),
  pinLocked: i18n =>
    i18n.t('Too many wrong PINs. Enter the password to unlock it.'),
  noPin: i18n => i18n.t('This user has no PIN yet. Enter the password.'),
  wrongPassword: i18n => i18n.t('Wrong password.'),
  signInToSwitch: i18n =>
    i18n.t(
      'Someone else signed in on this device. To open another shop here, sign in yourself.',
    ),
});
