import { randomUUID } from 'node:crypto';

import * as routes from '@consign/domain/cashiers/routes';

import type { Feature } from '../../feature';
import { hashPassword } from '../accounts/passwords';
import { insertUser, readUser } from '../accounts/users';

import { saveApproval } from './approvals';
import { checkProof, readCashiers, savePin } from './pins';

/** Of `PRACTICE_PIN`, which is no secret. Hashing inside a write would stop every till. */
const PRACTICE_PIN_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$IdMJjaK5m/uVDf/1kr4Eww$4hi6aaqJQmuNZ3Bd5UCkgLtfWWzFSYWusPSfBLIZQKU';

export const cashiersFeature: Feature = {
  routes(api, ctx) {
    const { db } = ctx;

    api.handle(routes.listCashiers, async ({ session }) => ({
      cashiers: await readCashiers(db, session.shopId),
    }));

    api.handle(routes.setPin, async ({ session, body: { pin, password } }) => {
      await checkProof(ctx, session.shopId, {
        userId: session.userId,
        password,
      });
      await savePin(db, session, await hashPassword(pin));
      return {};
    });

    api.handle(routes.changeCashier, async ({ session, body }) => {
      const { shopId, tokenHash } = session;
      await checkProof(ctx, shopId, body);
      await db
        .updateTable('sessions')
        .set({ cashierId: body.userId })
        .where('shopId', '=', shopId)
        .where('tokenHash', '=', tokenHash)
        .execute();
      return readUser(db, { shopId, userId: body.userId });
    });

    api.handle(
      routes.approve,
      async ({ session, body: { owner, ...scope } }) => {
        await checkProof(ctx, session.shopId, owner, { ownerOnly: true });
        return {
          approvalId: await saveApproval(ctx, session, owner.userId, scope),
        };
      },
    );
  },

  async fillPractice({ db, shopId, now: createdAt }) {
    const userId = await insertUser(db, {
      email: `practice-${randomUUID()}@example.com`,
      name: 'Léa',
      passwordHash: null,
      createdAt,
    });
    await db
      .insertInto('members')
      .values({ shopId, userId, role: 'staff', createdAt })
      .execute();
    for (const { id } of await readCashiers(db, shopId))
      await savePin(db, { shopId, userId: id }, PRACTICE_PIN_HASH);
  },
};
