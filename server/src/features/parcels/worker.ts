import { parcelsReasons } from '@consign/domain/parcels/reasons';
import type { ParcelNotice } from '@consign/domain/parcels/schemas';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import { imapMailbox } from '../../outside/mailbox/imap-mailbox';
import {
  type MailboxLogin,
  SignInRefused,
} from '../../outside/mailbox/mailbox';
import {
  askDeviceCode,
  pollDeviceCode,
  refreshTokens,
  type Tokens,
} from '../../outside/mailbox/outlook-sign-in';

import { saveNotices } from './parcels';
import { imapUrl, outlookApp } from './providers';
import { type MailboxSecret, openSecret, sealSecret } from './sealed-secret';
import type { MailboxRow } from './tables';

const READ_EVERY = 10 * 60;
const RETRY_AFTER = 2 * 60;
/** In seconds, how long a mailbox is one server's. If that server dies, another takes over. */
const LEASE = 3 * 60;
const DAYS_BACK = 30;
const AT_ONCE = 8;

/** One server's turn at one mailbox. */
class MailboxTurn {
  constructor(
    private readonly ctx: Context,
    private readonly row: MailboxRow,
    private readonly stop: AbortSignal,
  ) {}

  async run(): Promise<void> {
    const { ctx, row } = this;
    try {
      const login = await this.signIn();
      if (login) await this.read(login);
    } catch (error) {
      if (ctx.closing.aborted) return this.save({ nextTryAt: later(ctx, 0) });
      if (error instanceof SignInRefused) {
        return this.save({
          state: 'refused',
          problem: JSON.stringify(error.reason),
          secret: null,
          nextTryAt: null,
        });
      }
      ctx.log.warn(
        { shopId: row.shopId, cause: String(error) },
        'A mailbox could not be read',
      );
      await this.save({
        state: 'unreachable',
        problem: JSON.stringify(parcelsReasons.notAnswering()),
        nextTryAt: later(ctx, RETRY_AFTER),
      });
    }
  }

  /** Null while the user has yet to type the code at Microsoft. */
  private async signIn(): Promise<MailboxLogin | null> {
    const { ctx, row, stop } = this;
    const secret = row.secret
      ? await openSecret(ctx.config, row.shopId, row.secret)
      : null;
    if (secret && 'appPassword' in secret)
      return { user: row.address, pass: secret.appPassword };

    const app = outlookApp(ctx.config);
    if (!secret) {
      const code = await askDeviceCode(app, stop);
      return this.wait(
        { deviceCode: code.device_code, interval: code.interval },
        { userCode: code.user_code, signInUrl: code.verification_uri },
      );
    }
    if ('refreshToken' in secret)
      return this.keep(await refreshTokens(app, secret.refreshToken, stop));
    const answer = await pollDeviceCode(app, secret.deviceCode, stop);
    if (typeof answer !== 'string') return this.keep(answer);
    return this.wait({
      ...secret,
      interval: secret.interval + (answer === 'slow_down' ? 5 : 0),
    });
  }

  private async wait(
    secret: { deviceCode: string; interval: number },
    shown: Partial<MailboxRow> = {},
  ): Promise<null> {
    await this.save({
      ...shown,
      state: 'waiting',
      problem: null,
      secret: await this.seal(secret),
      nextTryAt: later(this.ctx, secret.interval),
    });
    return null;
  }

  /** Saves the new refresh token before reading, which may fail. */
  private async keep(tokens: Tokens): Promise<MailboxLogin> {
    if (tokens.refresh_token) {
      const secret = await this.seal({ refreshToken: tokens.refresh_token });
      await this.save({
        secret,
        state: 'checking',
        userCode: null,
        signInUrl: null,
      });
    }
    return { user: this.row.address, accessToken: tokens.access_token };
  }

  private async read(login: MailboxLogin): Promise<void> {
    const { ctx, row } = this;
    const since = new Date(later(ctx, -DAYS_BACK * 86_400));
    const mailbox = imapMailbox(imapUrl(ctx.config, row.provider), login);
    const { notices, cursor, more } = await mailbox.read(
      { cursor: row.cursor, since },
      this.stop,
    );
    await this.save(
      {
        state: more ? 'checking' : 'linked',
        problem: null,
        cursor,
        readAt: later(ctx, 0),
        nextTryAt: later(ctx, more ? 0 : READ_EVERY),
      },
      notices,
    );
  }

  private seal(secret: MailboxSecret): Promise<string> {
    return sealSecret(this.ctx.config, this.row.shopId, secret);
  }

  /** Does nothing if the mailbox was unlinked, or taken by another server, meanwhile. */
  private save(
    changes: Partial<MailboxRow>,
    notices: ParcelNotice[] = [],
  ): Promise<void> {
    const { shopId, linkId, turn } = this.row;
    return writeShop(this.ctx, { shopId }, async write => {
      const { numUpdatedRows } = await write.db
        .updateTable('mailboxes')
        .set(changes)
        .where(eb => eb.and({ shopId, linkId, turn }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0) await saveNotices(write, notices);
    });
  }
}

const later = (ctx: Context, seconds: number) =>
  instantAfter(ctx.now(), seconds * 1000);

async function takeTurn(
  ctx: Context,
  { shopId, linkId, turn }: MailboxRow,
): Promise<void> {
  const taken = await ctx.db
    .updateTable('mailboxes')
    .set({ turn: turn + 1, nextTryAt: later(ctx, LEASE) })
    .where(eb => eb.and({ shopId, linkId, turn }))
    .returningAll()
    .executeTakeFirst();
  if (!taken) return;
  const stop = new AbortController();
  const abort = () => stop.abort();
  const timer = setTimeout(abort, LEASE * 1000);
  ctx.closing.addEventListener('abort', abort);
  try {
    await new MailboxTurn(ctx, taken, stop.signal).run();
  } finally {
    clearTimeout(timer);
    ctx.closing.removeEventListener('abort', abort);
  }
}

/** Reads the mailboxes whose turn has come. Several servers may run it at once. */
export async function readDueMailboxes(ctx: Context): Promise<void> {
  if (!ctx.config.MAILBOXES || ctx.closing.aborted) return;
  const due = await ctx.db
    .selectFrom('mailboxes')
    .selectAll()
    .where('nextTryAt', '<=', later(ctx, 0))
    .orderBy('nextTryAt')
    .limit(AT_ONCE)
    .execute();
  await Promise.all(due.map(row => takeTurn(ctx, row)));
}
