import type { CardMethod, MethodSetup } from '../card-method';

import { networkUnavailable } from './availability';
import { keyedPrompt, networkCheck, sentTo, throughFlow } from './shared';

/** The bank's counter terminal. */
export const createTerminal = (setup: MethodSetup): CardMethod => ({
  name: 'terminal',
  ...throughFlow(setup),
  unavailable: () => networkUnavailable(setup.device, setup.abilities),
  check: () => networkCheck(setup),
  prompts: (link, action) => ({
    device: 'the terminal',
    asking:
      link === 'keyed'
        ? keyedPrompt('on the terminal', action)
        : {
            title: 'Follow the terminal',
            detail: `${sentTo(setup, 'the terminal')} The customer taps or inserts their card.`,
          },
    stop: 'press its red key',
    afterDecline: 'The terminal’s slip may say why.',
  }),
});
