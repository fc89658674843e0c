import { z } from 'zod';

import { email, id, instant } from '../api/fields';
import { reasonSchema } from '../language/reason';

/** `returned` means that it went back to its sender. */
const parcelStatus = z.enum(['in_transit', 'ready', 'collected', 'returned']);
export type ParcelStatus = z.infer<typeof parcelStatus>;

/** What one e-mail from a carrier says. */
const parcelNotice = z.object({
  carrier: z.string(),
  tracking: z.string(),
  status: parcelStatus,
  pickupPoint: z.string().nullable(),
  updatedAt: instant,
});
export type ParcelNotice = z.infer<typeof parcelNotice>;

export const parcel = parcelNotice.extend({ id });
export type Parcel = z.infer<typeof parcel>;

const mailboxProvider = z.enum(['gmail', 'outlook']);
export type MailboxProvider = z.infer<typeof mailboxProvider>;

export const providerNames: Record<MailboxProvider, string> = {
  gmail: 'Gmail',
  outlook: 'Outlook',
};

const mailboxState = z.enum([
  /** The server is about to try it, or is reading it. */
  'checking',
  /** The user has to type `userCode` at Microsoft. */
  'waiting',
  'linked',
  /** It will be tried again. */
  'unreachable',
  /** It has to be linked again. */
  'refused',
]);
export type MailboxState = z.infer<typeof mailboxState>;

export const mailbox = z.object({
  provider: mailboxProvider,
  address: z.string(),
  state: mailboxState,
  /** The reason, in English. */
  problem: z.string().nullable(),
  reason: reasonSchema.nullable(),
  readAt: instant.nullable(),
  /** For the owner only, while `waiting`. */
  signIn: z.object({ userCode: z.string(), url: z.string() }).nullable(),
});
export type Mailbox = z.infer<typeof mailbox>;

export const mailboxStatus = z.object({
  mailbox: mailbox.nullable(),
  /** What this shop can link on this server. */
  providers: z.array(mailboxProvider),
});

/** Google shows an app password in groups of four; the spaces are not part of it. */
const appPassword = z
  .string()
  .max(100)
  .overwrite(typed => typed.replace(/\s/g, ''))
  .regex(
    /^[a-z]{16}$/i,
    /* i18n */ 'An app password has 16 letters. It is not your usual password',
  );

export const mailboxLink = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('gmail'), address: email, appPassword }),
  z.object({ provider: z.literal('outlook'), address: email }),
]);
export type MailboxLink = z.infer<typeof mailboxLink>;
