import type {
  MailboxProvider,
  MailboxState,
  Parcel,
} from '@consign/domain/parcels/schemas';

export interface ParcelRow extends Parcel {
  shopId: string;
}

export interface MailboxRow {
  shopId: string;
  /** New each time a mailbox is linked, so that a reading of the old one is dropped. */
  linkId: string;
  provider: MailboxProvider;
  address: string;
  /** A sealed `MailboxSecret`; null before Outlook's sign-in starts, and once refused. */
  secret: string | null;
  state: MailboxState;
  /** JSON of a `Reason`. */
  problem: string | null;
  userCode: string | null;
  signInUrl: string | null;
  cursor: string | null;
  readAt: string | null;
  /** When the worker looks at it next; null for never. */
  nextTryAt: string | null;
  /** Rises each time a server takes it, so that only one does. */
  turn: number;
}

export interface ParcelsTables {
  parcels: ParcelRow;
  mailboxes: MailboxRow;
}
