import { sql } from 'kysely';

import * as routes from '@consign/domain/accounts/routes';
import type { Shop } from '@consign/domain/accounts/schemas';
import { updateShop } from '@consign/domain/accounts/settings-route';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { forgetEndedLimits, limitRate } from '../../http/rate-limit';
import { repeat } from '../../repeat';

import { saveConsent } from './consent';
import { keepIdentity } from './former-identities';
import { hashPassword } from './passwords';
import { endSession, type Session, startSession } from './sessions';
import { insertShop, readShop, toShop } from './shops';
import { signIn } from './sign-in';
import type { ShopRow } from './tables';
import { insertUser, readUser } from './users';
import { admission, limitAllVisitors, signUpsClosed } from './visitors';

export const accountsFeature: Feature = {
  routes(api, ctx) {
    const shopFor = ({ role }: Session, row: ShopRow): Shop => ({
      ...toShop(row, ctx.now()),
      ...(role === 'owner' && { iban: row.iban }),
    });

    api.handle(routes.health, async () => {
      await sql`select 1`.execute(ctx.db);
      return { ok: true as const };
    });

    api.handle(routes.createShop, async ({ body, ip, i18n, request }) => {
      const caller = await admission(ctx, request);
      if (caller === 'closed') throw signUpsClosed();
      await limitRate(ctx, `create-shop ${ip}`, { max: 20, minutes: 60 });
      if (caller === 'visitor') await limitAllVisitors(ctx, 'shops', 100);
      const passwordHash = await hashPassword(body.password);
      const createdAt = ctx.now().toISOString();
      return ctx.db.transaction().execute(async db => {
        const userId = await insertUser(db, {
          email: body.email,
          passwordHash,
          createdAt,
        });
        const shop = await insertShop(db, userId, {
          name: body.name,
          language: i18n.language,
          unverified: caller === 'visitor' ? 1 : 0,
          createdAt,
        });
        return startSession(db, { userId, shopId: shop.id }, ctx.now());
      });
    });

    api.handle(routes.signIn, ({ body, ip }) => signIn(ctx, ip, body));

    api.handle(routes.signOut, async ({ session }) => {
      await endSession(ctx.db, session);
      return {};
    });

    api.handle(routes.getMe, ({ session }) => readUser(ctx.db, session));

    api.handle(routes.updateMe, async ({ session, body }) => {
      // Only what was sent, so that a rename never brings back a withdrawn consent.
      const { name, language, aiConsent } = body;
      const user = ctx.db.updateTable('users').where('id', '=', session.userId);
      if (name !== undefined) await user.set({ name }).execute();
      if (language !== undefined) await user.set({ language }).execute();
      if (aiConsent !== undefined) await saveConsent(ctx, session, aiConsent);
      return readUser(ctx.db, session);
    });

    api.handle(routes.getShop, async ({ session }) =>
      shopFor(session, await readShop(ctx.db, session.shopId)),
    );

    api.handle(updateShop, ({ session, body }) =>
      writeShop(ctx, session, async write => {
        await keepIdentity(write, body);
        write.setShop(body);
        write.nextVersion();
        return shopFor(session, write.shop);
      }),
    );
  },

  start: ctx => repeat(ctx, 3_600_000, () => forgetEndedLimits(ctx)),
};
