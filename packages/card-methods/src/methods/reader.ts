import { speaksCaisseAp } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { deviceUnavailable } from './availability';
import { keyedPrompt, networkCheck, sentTo, throughFlow } from './shared';

/** A small reader: driven by its maker's app, or on the shop's Wi-Fi. */
export const createReader = (setup: MethodSetup): CardMethod => ({
  name: 'reader',
  ...throughFlow(setup),
  unavailable: () => deviceUnavailable(setup.device, setup.abilities),
  check: () => networkCheck(setup),
  prompts: (link, action) => ({
    device: link === 'hand_off' ? 'the reader’s app' : 'the reader',
    asking:
      link === 'keyed'
        ? keyedPrompt('on the reader', action)
        : {
            title: 'Hand over the reader',
            detail: `${sentTo(setup, 'the reader')} The customer taps or inserts their card.`,
          },
    stop: speaksCaisseAp(link) ? 'press its red key' : 'cancel it there',
    afterDecline: 'If the card was tapped, try its chip.',
  }),
});
