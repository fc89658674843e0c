import { defineReasons } from '../language/reason';

export const assistantReasons = defineReasons('assistant', {
  noConsent: i18n => i18n.t('Turn the assistant on first.'),
  noProposal: i18n => i18n.t('This proposal was not found.'),
  notTheAsker: i18n => i18n.t('Only the person who asked can confirm this.'),
});
