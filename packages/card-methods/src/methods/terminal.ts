import { isTyped } from '@consign/domain/card-devices/links';

import type { CardMethod, MethodSetup } from '../card-method';

import { terminalPrompts } from './prompts';
import { keyedPrompt, networkCheck, sentPrompt, throughFlow } from './shared';

/** The bank's counter terminal. */
export function createTerminal(setup: MethodSetup): CardMethod {
  const { i18n } = setup;
  return {
    name: 'terminal',
    ...throughFlow(setup),
    check: () => networkCheck(setup),
    prompts: (link, action) => ({
      ...terminalPrompts(i18n),
      asking: isTyped(link)
        ? keyedPrompt(
            setup,
            action === 'debit'
              ? i18n.t('Type this amount on the terminal')
              : i18n.t('Refund this amount on the terminal'),
          )
        : sentPrompt(setup, i18n.t('Follow the terminal')),
      afterDecline: i18n.t('The terminal’s slip may say why.'),
    }),
  };
}
