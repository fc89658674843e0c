import type { CardMethod, MethodSetup } from '../card-method';

import { handOffUnavailable } from './availability';
import { keyedPrompt, throughFlow } from './shared';

/** Above this, French banks want a PIN unless the customer pays by phone. */
const CONTACTLESS_LIMIT = 5000;

/** The card is read by the shop's own payment app, on the shop's phone. */
export const createTapToPay = (setup: MethodSetup): CardMethod => ({
  name: 'tap',
  ...throughFlow(setup),
  unavailable: () => handOffUnavailable(setup.device, setup.abilities),
  check: amount =>
    amount > CONTACTLESS_LIMIT
      ? 'Above €50, a card may ask for its PIN.'
      : null,
  prompts: (link, action) => ({
    device: 'the payment app',
    asking:
      link === 'keyed'
        ? keyedPrompt('in your payment app', action)
        : {
            title: 'Hold the card to the phone',
            detail: 'The customer keeps it there until the phone answers.',
          },
    stop: 'cancel it there',
    afterDecline: 'Some cards work only with their chip.',
  }),
});
