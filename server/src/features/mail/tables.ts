import type { MailStatus } from '@consign/domain/mail/schemas';

export interface MailRow {
  shopId: string;
  id: string;
  recipient: string;
  /** JSON of `MailContent`, erased once the mail is no longer queued. */
  content: string | null;
  status: MailStatus;
  tries: number;
  nextTryAt: string;
  /** The name of one of `mailReasons`. */
  problem: 'refused' | 'serverDown' | 'unverified' | null;
  /** The lowest goes first: see `PRIORITY`. */
  priority: number;
  /** The shop's day, for the daily cap. */
  day: string;
  createdAt: string;
  sentAt: string | null;
}

export interface MailTables {
  mails: MailRow;
}
