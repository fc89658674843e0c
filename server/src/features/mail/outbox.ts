import { randomUUID } from 'node:crypto';

import type { Sheet } from '@consign/documents/sheet/sheet';
import type { Slip } from '@consign/documents/slip/slip';
import type { MailState, MailStatus } from '@consign/domain/mail/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

export const DAILY_MAIL_CAP = 2000;

/** A layout, which the worker turns into a PDF outside any transaction. */
export type Attachment = { name: string } & ({ slip: Slip } | { sheet: Sheet });

export interface MailContent {
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachment?: Attachment;
}

export interface NewMail extends Omit<MailContent, 'senderName'> {
  /** With a known id, nothing more is queued. */
  id?: string;
  to: string;
  /** For mail that has a rate limit of its own, such as a password reset. */
  uncapped?: boolean;
}

const mailStates = (
  db: Db,
  shopId: string,
  ids: string[],
): Promise<MailState[]> =>
  ids.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('mails')
        .select(['id', 'recipient as to', 'status', 'problem', 'sentAt'])
        .where('shopId', '=', shopId)
        .where('id', 'in', ids)
        .execute();

export async function findMail(
  db: Db,
  shopId: string,
  id: string | null | undefined,
): Promise<MailState | null> {
  const [found] = await mailStates(db, shopId, id ? [id] : []);
  return found ?? null;
}

/** The rows, each with the state of its e-mail in place of `mailId`. */
export async function withMails<Row extends { mailId: string | null }>(
  db: Db,
  shopId: string,
  rows: readonly Row[],
): Promise<(Omit<Row, 'mailId'> & { mail: MailState | null })[]> {
  const ids = rows.flatMap(row => row.mailId ?? []);
  const mails = await mailStates(db, shopId, ids);
  const byId = new Map<string | null, MailState>(
    mails.map(mail => [mail.id, mail]),
  );
  return rows.map(({ mailId, ...row }) => ({
    ...row,
    mail: byId.get(mailId) ?? null,
  }));
}

async function firstStatus(
  write: ShopWrite,
  mail: NewMail,
): Promise<MailStatus> {
  if (write.shop.practice) return 'practice';
  if (mail.uncapped) return 'queued';
  const { count } = await write.db
    .selectFrom('mails')
    .select(query => query.fn.countAll<number>().as('count'))
    .where('shopId', '=', write.shopId)
    .where('day', '=', write.today)
    .executeTakeFirstOrThrow();
  return count < DAILY_MAIL_CAP ? 'queued' : 'capped';
}

/**
 * Saves an e-mail with the write that asks for it. It never refuses, so that
 * mail cannot undo a payout: the state says if it will not be sent.
 */
export async function queueMail(
  write: ShopWrite,
  mail: NewMail,
): Promise<MailState> {
  const known = await findMail(write.db, write.shopId, mail.id);
  if (known) return known;

  const { id = randomUUID(), to, subject, text, attachment } = mail;
  const content: MailContent = {
    senderName: write.shop.name,
    replyTo: mail.replyTo ?? (write.shop.email || undefined),
    subject,
    text,
    attachment,
  };
  const status = await firstStatus(write, mail);
  await write.db
    .insertInto('mails')
    .values({
      shopId: write.shopId,
      id,
      recipient: to,
      content: status === 'queued' ? JSON.stringify(content) : null,
      status,
      tries: 0,
      nextTryAt: write.now,
      problem: null,
      day: write.today,
      createdAt: write.now,
      sentAt: null,
    })
    .execute();
  return { id, to, status, problem: null, sentAt: null };
}
