import { defineReasons } from '../language/reason';

export const accountsReasons = defineReasons('accounts', {
  wrongCredentials: i18n => i18n.t('The e-mail or the password is wrong.'),
  serverHasNoShop: i18n =>
    i18n.t(
      'This server has no shop yet. If you had one, it was started with another data folder: tell whoever runs it.',
    ),
  noShop: i18n =>
    i18n.t('You no longer belong to a shop. Ask its owner for an invitation.'),
  removed: i18n => i18n.t('You were removed from this shop.'),
  signInNeeded: i18n => i18n.t('Sign in to continue.'),
  ownerOnly: i18n => i18n.t('Only the shop’s owner can do this.'),
  shopNotFound: i18n => i18n.t('This shop was not found.'),
  emailTaken: i18n =>
    i18n.t('This e-mail has an account already. Sign in instead.'),
  signUpsClosed: i18n =>
    i18n.t(
      'This server takes no new shops. To work in one, ask its owner for an invitation.',
    ),
  practiceNeedsSignIn: i18n =>
    i18n.t('On this server, sign in first. The practice shop is in Settings.'),
  practiceFull: i18n =>
    i18n.t('This practice shop is full. Leave it and start another.'),
  verifyFirst: i18n =>
    i18n.t('The owner must first confirm their e-mail address, on Home.'),
  tooManyVisitors: i18n =>
    i18n.t('This server has too many visitors today. Try again tomorrow.'),
  wrongEmailCode: i18n =>
    i18n.t('This code is wrong, used or too old. Ask for a new one.'),
});
