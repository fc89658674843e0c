import { randomUUID } from 'node:crypto';

import { type Expression, sql } from 'kysely';

import type { Sheet } from '@consign/documents/sheet/sheet';
import type { Slip } from '@consign/documents/slip/slip';
import { explain } from '@consign/domain/language/reason';
import { english } from '@consign/domain/language/translator';
import { mailReasons } from '@consign/domain/mail/reasons';
import type { MailState, MailStatus } from '@consign/domain/mail/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import type { MailRow } from './tables';

export const DAILY_MAIL_CAP = 2000;
/** In a day, for one unverified shop and for all of them together. */
const VISITOR_CAP = 10;
const ALL_VISITORS_CAP = 200;

const PRIORITY = { account: 0, shop: 1, visitor: 2 };
const PRODUCT_NAME = 'Consign Till';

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
  /** A code for the user's own account. It goes first, and has a rate limit of its own. */
  forAccount?: boolean;
}

type StateRow = Pick<
  MailRow,
  'id' | 'recipient' | 'status' | 'problem' | 'sentAt'
>;

function toState({
  id,
  recipient,
  status,
  problem,
  sentAt,
}: StateRow): MailState {
  const state = { id, to: recipient, status, sentAt };
  if (!problem) return { ...state, problem };
  const reason = mailReasons[problem]();
  return { ...state, problem: explain(english, reason), reason };
}

async function mailStates(db: Db, shopId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('mails')
    .select(['id', 'recipient', 'status', 'problem', 'sentAt'])
    .where('shopId', '=', shopId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(toState);
}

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

async function isPastCap({ db, shop, today }: ShopWrite): Promise<boolean> {
  const countFor = async (shopIds: Expression<string> | string[]) => {
    const { count } = await db
      .selectFrom('mails')
      .select(query => query.fn.countAll<number>().as('count'))
      .where('shopId', 'in', shopIds)
      .where('day', '>=', today)
      .where('status', 'not in', ['capped', 'practice'])
      .executeTakeFirstOrThrow();
    return count;
  };
  const own = await countFor([shop.id]);
  if (!shop.unverified) return own >= DAILY_MAIL_CAP;
  const visitors = sql<string>`(select id from shops where unverified = 1)`;
  return own >= VISITOR_CAP || (await countFor(visitors)) >= ALL_VISITORS_CAP;
}

async function firstStatus(
  write: ShopWrite,
  mail: NewMail,
): Promise<MailStatus> {
  if (write.shop.practice) return 'practice';
  return !mail.forAccount && (await isPastCap(write)) ? 'capped' : 'queued';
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
  const { unverified } = write.shop;
  const content: MailContent = {
    // A visitor may have named their shop after a bank.
    senderName: unverified ? PRODUCT_NAME : write.shop.name,
    replyTo: mail.replyTo ?? (write.shop.email || undefined),
    subject,
    text,
    attachment,
  };
  const status = await firstStatus(write, mail);
  const sender = unverified ? 'visitor' : 'shop';
  const row: MailRow = {
    shopId: write.shopId,
    id,
    recipient: to,
    content: status === 'queued' ? JSON.stringify(content) : null,
    status,
    priority: PRIORITY[mail.forAccount ? 'account' : sender],
    tries: 0,
    nextTryAt: write.ctx.now().toISOString(),
    problem: status === 'capped' && unverified ? 'unverified' : null,
    day: write.today,
    createdAt: write.now,
    sentAt: null,
  };
  await write.db.insertInto('mails').values(row).execute();
  return toState(row);
}
