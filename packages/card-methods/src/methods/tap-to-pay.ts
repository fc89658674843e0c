import { isTyped, linkRules } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { paymentAppPrompts } from './prompts';
import { inAppPrompt, keyedPrompt, throughFlow } from './shared';

/** Above this, French banks want a PIN unless the customer pays by phone. */
const CONTACTLESS_LIMIT = 5000;

/** The card is read by the shop's own payment app, on the shop's phone. */
export function createTapToPay(setup: MethodSetup): CardMethod {
  const { i18n } = setup;
  return {
    name: 'tap',
    ...throughFlow(setup),
    check: amount =>
      amount > CONTACTLESS_LIMIT
        ? i18n.t('Above €50, a card may ask for its PIN.')
        : null,
    prompts: (link, action) => ({
      ...paymentAppPrompts(i18n),
      asking: isTyped(link)
        ? keyedPrompt(
            setup,
            action === 'debit'
              ? i18n.t('Type this amount in your payment app')
              : i18n.t('Refund this amount in your payment app'),
          )
        : linkRules[link].opensApp
          ? inAppPrompt(setup)
          : {
              title: i18n.t('Hold the card to the phone'),
              detail: i18n.t(
                'The customer keeps it there until the phone answers.',
              ),
            },
      afterDecline: i18n.t('Some cards work only with their chip.'),
    }),
  };
}
