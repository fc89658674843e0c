import { randomUUID } from 'node:crypto';

import { conflict } from '@consign/domain/api/refusal';
import type { RouteReply } from '@consign/domain/api/route';
import {
  explain,
  type Reason,
  storedText,
} from '@consign/domain/language/reason';
import { english } from '@consign/domain/language/translator';
import { parcelsReasons } from '@consign/domain/parcels/reasons';
import {
  collectParcel,
  getMailbox,
  linkMailbox,
  listParcels,
  refreshMailbox,
  reopenParcel,
  unlinkMailbox,
} from '@consign/domain/parcels/routes';
import { providerNames } from '@consign/domain/parcels/schemas';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { sampleNotices } from '../../outside/mailbox/sample-notices';
import { repeat } from '../../repeat';
import type { Session } from '../accounts/sessions';
import { readShop } from '../accounts/shops';

import { readParcels, saveNotices, setParcelStatus } from './parcels';
import { providersFor } from './providers';
import { sealSecret } from './sealed-secret';
import { readDueMailboxes } from './worker';

/** Release 0.1 kept the sentence itself. */
const storedProblem = (problem: string): Reason =>
  problem.startsWith('{')
    ? (JSON.parse(problem) as Reason)
    : storedText(problem);

async function mailboxStatus(
  ctx: Context,
  { shopId, role }: Session,
): Promise<RouteReply<typeof getMailbox>> {
  const providers = providersFor(ctx.config, await readShop(ctx.db, shopId));
  const row = await ctx.db
    .selectFrom('mailboxes')
    .selectAll()
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  if (!row) return { mailbox: null, providers };
  const { provider, address, state, readAt, userCode, signInUrl: url } = row;
  const signIn =
    role === 'owner' && state === 'waiting' && userCode && url
      ? { userCode, url }
      : null;
  const reason = row.problem ? storedProblem(row.problem) : null;
  const problem = reason && explain(english, reason);
  return {
    mailbox: { provider, address, state, problem, reason, readAt, signIn },
    providers,
  };
}

export const parcelsFeature: Feature = {
  routes(api, ctx) {
    api.handle(listParcels, async ({ session }) => ({
      parcels: await readParcels(ctx.db, session.shopId),
    }));

    api.handle(collectParcel, ({ session, params }) =>
      writeShop(ctx, session, write =>
        setParcelStatus(write, params.id, 'collected'),
      ),
    );

    api.handle(reopenParcel, ({ session, params }) =>
      writeShop(ctx, session, write =>
        setParcelStatus(write, params.id, 'ready'),
      ),
    );

    api.handle(getMailbox, ({ session }) => mailboxStatus(ctx, session));

    api.handle(linkMailbox, async ({ session, body }) => {
      const { shopId } = session;
      const shop = await readShop(ctx.db, shopId);
      if (!providersFor(ctx.config, shop).includes(body.provider)) {
        const reason = shop.practice
          ? parcelsReasons.practiceShop()
          : parcelsReasons.providerNotSetUp({
              provider: providerNames[body.provider],
            });
        throw conflict('provider_unavailable', reason);
      }
      await limitRate(ctx, `link mailbox ${shopId}`, { max: 10, minutes: 60 });
      const secret =
        body.provider === 'gmail'
          ? await sealSecret(ctx.config, shopId, {
              appPassword: body.appPassword,
            })
          : null;
      await writeShop(ctx, session, async ({ db, now }) => {
        await db.deleteFrom('mailboxes').where('shopId', '=', shopId).execute();
        await db
          .insertInto('mailboxes')
          .values({
            shopId,
            linkId: randomUUID(),
            provider: body.provider,
            address: body.address,
            secret,
            state: 'checking',
            nextTryAt: now,
            turn: 0,
          })
          .execute();
      });
      return mailboxStatus(ctx, session);
    });

    api.handle(unlinkMailbox, async ({ session }) => {
      await writeShop(ctx, session, ({ db, shopId }) =>
        db.deleteFrom('mailboxes').where('shopId', '=', shopId).execute(),
      );
      return mailboxStatus(ctx, session);
    });

    api.handle(refreshMailbox, async ({ session }) => {
      await limitRate(ctx, `read mailbox ${session.shopId}`, {
        max: 30,
        minutes: 10,
      });
      await writeShop(ctx, session, ({ db, shopId, now }) =>
        db
          .updateTable('mailboxes')
          .set({ state: 'checking', nextTryAt: now })
          .where('shopId', '=', shopId)
          .where('state', 'in', ['linked', 'unreachable'])
          .execute(),
      );
      return mailboxStatus(ctx, session);
    });
  },

  start: ctx => repeat(ctx, 500, () => readDueMailboxes(ctx)),

  fillPractice: write => saveNotices(write, sampleNotices(write.now)),
};
