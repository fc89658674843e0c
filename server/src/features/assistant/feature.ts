import { randomUUID } from 'node:crypto';

import { forbidden, notFound } from '@consign/domain/api/refusal';
import { ask, confirmAction } from '@consign/domain/assistant/routes';
import type { ActionResult } from '@consign/domain/assistant/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { repeat } from '../../repeat';
import type { Session } from '../accounts/sessions';
import { readShop } from '../accounts/shops';
import { readUser } from '../accounts/users';

import { carryOut, type Plan } from './actions';
import { shopAssistant } from './assistant';
import { CopyKeeper } from './copies/keeper';
import { readShopNames } from './shop-names';

async function checkConsent(db: Db, session: Session): Promise<void> {
  if (!(await readUser(db, session)).aiConsent)
    throw forbidden('Turn the assistant on first.');
}

const keepers = new WeakMap<Context, CopyKeeper>();

export const assistantFeature: Feature = {
  start(ctx) {
    const keeper = new CopyKeeper(ctx);
    keepers.set(ctx, keeper);
    return repeat(ctx, 1000, () => keeper.round());
  },

  routes(api, ctx) {
    api.handle(ask, async ({ session, body: { question } }) => {
      const { db } = ctx;
      const { shopId, userId, role } = session;
      await checkConsent(db, session);
      await limitRate(ctx, `ask ${userId}`, { max: 600, minutes: 10 });
      const shop = await readShop(db, shopId);
      const names = await readShopNames(db, shopId, question);
      const id = randomUUID();
      const { answer, plan } = await shopAssistant(
        { db, shop, role, names, today: shopDay(ctx.now(), shop.timeZone) },
        { id, question },
      );
      keepers.get(ctx)?.asked(shop);
      await writeShop(ctx, session, write =>
        write.db
          .insertInto('assistantTurns')
          .values({
            ...answer,
            shopId,
            id,
            userId,
            question,
            payload: JSON.stringify(answer.payload),
            proposedAction: plan ? JSON.stringify(plan) : null,
            confirmed: 0,
            createdAt: write.now,
          })
          .execute(),
      );
      return answer;
    });

    api.handle(confirmAction, ({ session, body: { id } }) =>
      writeShop(ctx, session, async write => {
        const { db, shopId } = write;
        const turn = await db
          .selectFrom('assistantTurns')
          .select(['userId', 'proposedAction', 'result'])
          .where(eb => eb.and({ shopId, id }))
          .executeTakeFirst();
        if (!turn?.proposedAction) throw notFound('proposal');
        if (turn.userId !== session.userId)
          throw forbidden('Only the person who asked can confirm this.');
        await checkConsent(db, session);
        if (turn.result) return JSON.parse(turn.result) as ActionResult;
        const result = await carryOut(
          write,
          session.role,
          id,
          JSON.parse(turn.proposedAction) as Plan,
        );
        await db
          .updateTable('assistantTurns')
          .set({ confirmed: 1, result: JSON.stringify(result) })
          .where(eb => eb.and({ shopId, id }))
          .execute();
        return result;
      }),
    );
  },
};
