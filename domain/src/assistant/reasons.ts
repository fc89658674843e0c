import { defineReasons } from '../language/reason';

export const assistantReasons = defineReasons('assistant', {
  noConsent: i18n => i18n.t('Turn the assistant on first.'),
  noProposal: i18n => i18n.t('This proposal was not found.'),
  notTheAsker: i18n => i18n.t('Only the person who asked can confirm this.'),
  noAnswer: i18n =>
    i18n.t('This answer is no longer kept. Ask the question again.'),
  figuresChanged: i18n =>
    i18n.t('The figures have changed since this was proposed. Ask again.'),
  payoutIsOwners: i18n => i18n.t('Only the shop’s owner can make a payout.'),
  payoutsAreOwners: i18n => i18n.t('Only the owner can see payouts.'),
});
