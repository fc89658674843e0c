import type { MailboxProvider } from '@consign/domain/parcels/schemas';

import type { Config } from '../../config';
import type { OutlookApp } from '../../outside/mailbox/outlook-sign-in';

/** Only the operator can change a host: a user never types one. */
export const imapUrl = (config: Config, provider: MailboxProvider): string =>
  provider === 'gmail'
    ? (config.GMAIL_IMAP_URL ?? 'imaps://imap.gmail.com')
    : (config.OUTLOOK_IMAP_URL ?? 'imaps://outlook.office365.com');

export const outlookApp = (config: Config): OutlookApp => ({
  clientId: config.OUTLOOK_CLIENT_ID ?? '',
  loginUrl:
    config.OUTLOOK_LOGIN_URL?.replace(/\/+$/, '') ??
    'https://login.microsoftonline.com/common',
});

export function providersFor(
  config: Config,
  shop: { practice: number },
): MailboxProvider[] {
  if (shop.practice || !config.MAILBOXES) return [];
  return config.OUTLOOK_CLIENT_ID ? ['gmail', 'outlook'] : ['gmail'];
}
