import type { Translator } from '@consign/domain/language/translator';
import { translatorFor } from '@consign/domain/language/translators';

import type { Config } from '../../config';
import type { ShopRow } from '../accounts/tables';

interface Letter {
  subject: string;
  text: string;
}

/** The link starts with the operator's address, never with a request's. */
function howToOpen(
  i18n: Translator,
  { PUBLIC_URL }: Config,
  screen: 'join' | 'reset-password',
  code: string,
) {
  const button =
    screen === 'join' ? i18n.t('Join a shop') : i18n.t('Forgot your password?');
  const byCode = `${i18n.t('In the app, tap “{button}”, then paste this code:', { button })}\n${code}`;
  return PUBLIC_URL
    ? `${PUBLIC_URL}/app/${screen}?code=${code}\n\n${byCode}`
    : byCode;
}

export function invitationLetter(
  config: Config,
  { name, language }: ShopRow,
  code: string,
): Letter {
  const i18n = translatorFor(language);
  return {
    subject: i18n.t('Join {name} on Consign Till', { name }),
    text: [
      i18n.t('{name} invites you to use its till.', { name }),
      howToOpen(i18n, config, 'join', code),
      i18n.t('The invitation lasts 7 days.'),
    ].join('\n\n'),
  };
}

export function resetLetter(
  config: Config,
  shop: ShopRow,
  code: string,
): Letter {
  const i18n = translatorFor(shop.language);
  return {
    subject: i18n.t('Your new Consign Till password'),
    text: [
      i18n.t('Choose a new password.'),
      howToOpen(i18n, config, 'reset-password', code),
      i18n.t(
        'The code lasts one hour. If you did not ask for it, ignore this message.',
      ),
    ].join('\n\n'),
  };
}

export function verificationLetter(shop: ShopRow, code: string): Letter {
  const i18n = translatorFor(shop.language);
  return {
    subject: i18n.t('Your Consign Till code'),
    text: [
      i18n.t('To confirm your e-mail address, type this code in the app:'),
      code,
      i18n.t('If you did not ask for it, ignore this message.'),
    ].join('\n\n'),
  };
}
