import { speaksCaisseAp } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { deviceUnavailable } from './availability';
import { paymentAppPrompts, readerPrompts } from './prompts';
import { keyedPrompt, networkCheck, sentPrompt, throughFlow } from './shared';

/** A small reader: driven by its maker's app, or on the shop's Wi-Fi. */
export function createReader(setup: MethodSetup): CardMethod {
  const { device, abilities, i18n } = setup;
  return {
    name: 'reader',
    ...throughFlow(setup),
    unavailable: () => deviceUnavailable(device, abilities, i18n),
    check: () => networkCheck(setup),
    prompts: (link, action) => ({
      ...(link === 'hand_off'
        ? paymentAppPrompts(i18n)
        : readerPrompts(i18n, speaksCaisseAp(link))),
      asking:
        link === 'keyed'
          ? keyedPrompt(
              setup,
              action === 'debit'
                ? i18n.t('Type this amount on the reader')
                : i18n.t('Refund this amount on the reader'),
            )
          : sentPrompt(setup, i18n.t('Hand over the reader')),
      afterDecline: i18n.t('If the card was tapped, try its chip.'),
    }),
  };
}
