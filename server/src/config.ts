import path from 'node:path';

import { z } from 'zod';

const onOff = z.stringbool({ truthy: ['on'], falsy: ['off'] });
const port = z.coerce.number().int().min(0).max(65535);

const settings = z.object({
  PORT: port.default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(dir => path.resolve(dir)),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  /** Where users reach this server. Links in e-mails start with it. */
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => url.replace(/\/+$/, ''))
    .optional(),
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().default('loopback'),
  /** Unset, only the first shop can be made from another computer. */
  SIGN_UPS: onOff.optional(),
  RATE_LIMITS: onOff.default(true),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('warn'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  /** How long a card device has to answer before its payment is unknown. */
  PAYMENT_TIMEOUT_MS: z.coerce.number().int().min(100).default(60_000),
  /** How much room each shop's photos may take. */
  PHOTO_QUOTA_GB: z.coerce.number().positive().default(20),
  /** 64 hex digits that encrypt mailbox secrets, instead of a key in DATA_DIR. */
  SECRET_KEY: z.hex().length(64).optional(),
  /** Off keeps the server from ever reaching Gmail or Outlook. */
  MAILBOXES: onOff.default(true),
  OUTLOOK_CLIENT_ID: z.string().optional(),
  OUTLOOK_LOGIN_URL: z.url().optional(),
  OUTLOOK_IMAP_URL: z.url().optional(),
  GMAIL_IMAP_URL: z.url().optional(),
});

export type Config = z.infer<typeof settings> & { BACKUP_DIR: string };

export const defaultBackupDir = (dataDir: string): string =>
  path.join(dataDir, 'backups');

export function readConfig(env: NodeJS.ProcessEnv = process.env): Config {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = settings.safeParse(Object.fromEntries(given));
  if (!result.success)
    throw new Error(`A setting is wrong:\n${z.prettifyError(result.error)}`);
  const { DATA_DIR, BACKUP_DIR = defaultBackupDir(DATA_DIR) } = result.data;
  return { ...result.data, BACKUP_DIR: path.resolve(BACKUP_DIR) };
}
