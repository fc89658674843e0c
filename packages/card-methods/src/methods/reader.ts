import { isTyped, linkRules } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { paymentAppPrompts, readerPrompts } from './prompts';
import {
  inAppPrompt,
  keyedPrompt,
  networkCheck,
  sentPrompt,
  throughFlow,
} from './shared';

/** A small reader: driven by its maker's app, or on the shop's Wi-Fi. */
export function createReader(setup: MethodSetup): CardMethod {
  const { i18n } = setup;
  return {
    name: 'reader',
    ...throughFlow(setup),
    check: () => networkCheck(setup),
    prompts: (link, action) => ({
      ...(linkRules[link].opensApp
        ? paymentAppPrompts(i18n)
        : readerPrompts(i18n, linkRules[link].caisseAp)),
      asking: isTyped(link)
        ? keyedPrompt(
            setup,
            action === 'debit'
              ? i18n.t('Type this amount on the reader')
              : i18n.t('Refund this amount on the reader'),
          )
        : linkRules[link].opensApp
          ? inAppPrompt(setup)
          : sentPrompt(setup, i18n.t('Hand over the reader')),
      afterDecline: i18n.t('If the card was tapped, try its chip.'),
    }),
  };
}
