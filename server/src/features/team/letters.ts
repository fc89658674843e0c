import type { Config } from '../../config';
import type { ShopRow } from '../accounts/tables';

interface Letter {
  subject: string;
  text: string;
}

/** The link starts with the operator's address, never with a request's. */
function howToOpen(
  { PUBLIC_URL }: Config,
  screen: string,
  code: string,
  french: boolean,
) {
  const button = screen === 'join' ? 'Join a shop' : 'Forgot your password?';
  const byCode = french
    ? `Dans l’application, touchez « ${button} », puis collez ce code :\n${code}`
    : `In the app, tap “${button}”, then paste this code:\n${code}`;
  return PUBLIC_URL
    ? `${PUBLIC_URL}/app/${screen}?code=${code}\n\n${byCode}`
    : byCode;
}

export function invitationLetter(
  config: Config,
  shop: ShopRow,
  code: string,
): Letter {
  const french = shop.language === 'fr';
  const how = howToOpen(config, 'join', code, french);
  return french
    ? {
        subject: `Rejoignez ${shop.name} sur Consign Till`,
        text: `${shop.name} vous invite à utiliser sa caisse.\n\n${how}\n\nL’invitation est valable 7 jours.`,
      }
    : {
        subject: `Join ${shop.name} on Consign Till`,
        text: `${shop.name} invites you to use its till.\n\n${how}\n\nThe invitation lasts 7 days.`,
      };
}

export function resetLetter(
  config: Config,
  shop: ShopRow,
  code: string,
): Letter {
  const french = shop.language === 'fr';
  const how = howToOpen(config, 'reset-password', code, french);
  return french
    ? {
        subject: 'Votre nouveau mot de passe Consign Till',
        text: `Choisissez un nouveau mot de passe.\n\n${how}\n\nLe code est valable une heure. Si vous n’avez rien demandé, ignorez ce message.`,
      }
    : {
        subject: 'Your new Consign Till password',
        text: `Choose a new password.\n\n${how}\n\nThe code lasts one hour. If you did not ask for it, ignore this message.`,
      };
}
