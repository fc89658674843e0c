import { defineReasons } from '../language/reason';

export const teamReasons = defineReasons('team', {
  practiceCannotInvite: i18n =>
    i18n.t('A practice shop cannot invite anyone. Create a real shop first.'),
  alreadyMember: (i18n, p: { email: string }) =>
    i18n.t('{email} is already a user of this shop.', p),
  badInvitation: i18n =>
    i18n.t(
      'This invitation is wrong, used or too old. Ask the owner for a new one.',
    ),
  accountExists: (i18n, p: { email: string }) =>
    i18n.t('{email} has an account already. Enter its password.', p),
  invitationNotFound: i18n => i18n.t('This invitation was not found.'),
  userNotFound: i18n => i18n.t('This user was not found.'),
  ownAccount: i18n => i18n.t('Ask another owner to do this for you.'),
  notCurrentPassword: i18n => i18n.t('This is not your current password.'),
});
