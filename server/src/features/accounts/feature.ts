import { sql } from 'kysely';

import * as routes from '@consign/domain/accounts/routes';
import type { Shop } from '@consign/domain/accounts/schemas';
import { updateShop } from '@consign/domain/accounts/settings-route';
import { Refusal } from '@consign/domain/api/refusal';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import {
  forgetEndedLimits,
  forgetRate,
  limitRate,
} from '../../http/rate-limit';
import { repeat } from '../../repeat';
import { saveConsent } from '../assistant/consent';
import { keepIdentity } from '../receipts/identity';

import { hashPassword, passwordMatches } from './passwords';
import { endSession, type Session, startSession } from './sessions';
import { checkSignUpsOpen, insertShop, readShop, toShop } from './shops';
import type { ShopRow } from './tables';
import { findUserByEmail, insertUser, readMember, readUser } from './users';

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

    api.handle(routes.createShop, async ({ body, ip, i18n }) => {
      checkSignUpsOpen(ctx.config);
      await limitRate(ctx, `create-shop ${ip}`, { max: 20, minutes: 60 });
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
          createdAt,
        });
        return startSession(db, { userId, shopId: shop.id }, ctx.now());
      });
    });

    api.handle(routes.signIn, async ({ body, ip }) => {
      // The tight limit is per address, so a stranger's guesses don't lock a shop out.
      const guesses = `sign-in ${ip} ${body.email}`;
      await limitRate(ctx, `sign-in ${ip}`, { max: 100, minutes: 15 });
      await limitRate(ctx, guesses, { max: 10, minutes: 15 });
      await limitRate(ctx, `sign-in ${body.email}`, { max: 200, minutes: 60 });
      const user = await findUserByEmail(ctx.db, body.email);
      if (
        !(await passwordMatches(user?.passwordHash, body.password)) ||
        !user
      ) {
        throw new Refusal(
          401,
          'wrong_credentials',
          'The e-mail or the password is wrong.',
        );
      }
      await forgetRate(ctx, guesses);
      const member = await readMember(ctx.db, user.id, body.shopId);
      if (!member) {
        throw new Refusal(
          401,
          'no_shop',
          'You no longer belong to a shop. Ask its owner for an invitation.',
        );
      }
      return startSession(
        ctx.db,
        { userId: user.id, shopId: member.shopId },
        ctx.now(),
      );
    });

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
