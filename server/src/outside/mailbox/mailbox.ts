import { explain, type Reason } from '@consign/domain/language/reason';
import { english } from '@consign/domain/language/translator';
import type { ParcelNotice } from '@consign/domain/parcels/schemas';

export type MailboxLogin = { user: string } & (
  { pass: string } | { accessToken: string }
);

export interface MailboxReading {
  notices: ParcelNotice[];
  /** Where the next reading goes on from. */
  cursor: string;
  more: boolean;
}

/** A mailbox, read for carriers' notices and never changed. */
export interface Mailbox {
  read(
    from: { cursor: string | null; since: Date },
    stop: AbortSignal,
  ): Promise<MailboxReading>;
}

/** The provider turned the sign-in down, so trying again is of no use. */
export class SignInRefused extends Error {
  constructor(readonly reason: Reason) {
    super(explain(english, reason));
  }
}
