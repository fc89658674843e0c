import type { ImapFlow, ImapFlowOptions } from 'imapflow';

import { carrierSearchWords } from '@consign/domain/parcels/carriers';
import { readNotice } from '@consign/domain/parcels/read-notice';
import { parcelsReasons } from '@consign/domain/parcels/reasons';
import type { ParcelNotice } from '@consign/domain/parcels/schemas';

import {
  type Mailbox,
  type MailboxLogin,
  type MailboxReading,
  SignInRefused,
} from './mailbox';

const MAILS_AT_ONCE = 100;
/** The text of a notice comes before its attachments, and well within this. */
const BYTES_PER_MAIL = 300_000;
const TIMEOUT_MS = 30_000;

/** `imaps://host`, or `imap://host` with STARTTLS. A secret never travels in the clear. */
function connection(
  address: string,
): Pick<ImapFlowOptions, 'host' | 'port' | 'secure' | 'doSTARTTLS'> {
  const { protocol, hostname: host, port } = new URL(address);
  return protocol === 'imaps:'
    ? { host, port: Number(port || 993), secure: true }
    : { host, port: Number(port || 143), secure: false, doSTARTTLS: true };
}

async function noticeIn(
  source: Buffer,
  receivedAt: Date,
): Promise<ParcelNotice | null> {
  const { simpleParser } = await import('mailparser');
  // One broken mail must not hide the others.
  const mail = await simpleParser(source, {
    skipImageLinks: true,
    skipTextToHtml: true,
  }).catch(() => null);
  return (
    mail &&
    readNotice({
      from: mail.from?.value[0]?.address ?? '',
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      receivedAt: receivedAt.toISOString(),
    })
  );
}

async function readFolder(
  client: ImapFlow,
  cursor: string | null,
  since: Date,
): Promise<MailboxReading> {
  // Gmail's "All Mail" also holds what the user has archived.
  const folder = (await client.list()).find(
    ({ specialUse }) => specialUse === '\\All',
  );
  const { uidValidity } = await client.mailboxOpen(folder?.path ?? 'INBOX', {
    readOnly: true,
  });
  const [validity, lastRead] = cursor?.split(':') ?? [];
  const after = validity === String(uidValidity) ? Number(lastRead) : 0;

  const or = carrierSearchWords.flatMap(word => [
    { from: word },
    { subject: word },
    { body: word },
  ]);
  const found = await client.search(
    { since, uid: `${after + 1}:*`, or },
    { uid: true },
  );
  if (!found) throw new Error('The mailbox could not be searched');
  // A range that ends in * always takes in the last mail, read or not.
  const unread = found.filter(uid => uid > after).sort((a, b) => a - b);
  const uids = unread.slice(0, MAILS_AT_ONCE);

  const notices: ParcelNotice[] = [];
  if (uids.length > 0) {
    const wanted = {
      source: { maxLength: BYTES_PER_MAIL },
      internalDate: true,
    };
    for await (const { source, internalDate } of client.fetch(uids, wanted, {
      uid: true,
    })) {
      const notice =
        source && (await noticeIn(source, new Date(internalDate ?? since)));
      if (notice) notices.push(notice);
    }
  }
  return {
    notices,
    cursor: `${uidValidity}:${uids.at(-1) ?? after}`,
    more: unread.length > uids.length,
  };
}

const isRefusedSignIn = (error: unknown) =>
  error instanceof Error &&
  'authenticationFailed' in error &&
  // A provider also fails sign-ins while it is busy or down.
  !(
    'serverResponseCode' in error &&
    ['UNAVAILABLE', 'LIMIT'].includes(String(error.serverResponseCode))
  );

export const imapMailbox = (address: string, auth: MailboxLogin): Mailbox => ({
  async read({ cursor, since }, stop) {
    const imap = await import('imapflow');
    stop.throwIfAborted();
    const client = new imap.ImapFlow({
      ...connection(address),
      auth,
      logger: false,
      disableAutoIdle: true,
      connectionTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    // The command in flight fails with the same error; unheard, this would end the process.
    client.on('error', () => {});
    const close = () => client.close();
    stop.addEventListener('abort', close);
    try {
      await client.connect();
      const reading = await readFolder(client, cursor, since);
      await client.logout();
      return reading;
    } catch (error) {
      throw isRefusedSignIn(error)
        ? new SignInRefused(parcelsReasons.signInRefused())
        : error;
    } finally {
      stop.removeEventListener('abort', close);
      close();
    }
  },
});
