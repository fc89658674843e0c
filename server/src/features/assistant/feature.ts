import { randomUUID } from 'node:crypto';

import { forbidden, notFound } from '@consign/domain/api/refusal';
import { assistantReasons } from '@consign/domain/assistant/reasons';
import { ask, confirmAction } from '@consign/domain/assistant/routes';
import type { ActionResult } from '@consign/domain/assistant/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { readShop } from '../accounts/shops';

import { carryOut, type Plan } from './actions';
import { shopAssistant } from './assistant';
import { checkConsent } from './consent';
import { readShopNames } from './shop-names';

export const assistantFeature: Feature = {
  routes(api, ctx) {
    api.handle(ask, async ({ session, body: { question } }) => {
      const { db } = ctx;
      const { shopId, userId, role } = session;
      await checkConsent(db, ctx, session);
      await limitRate(ctx, `ask ${userId}`, { max: 600, minutes: 10 });
      const shop = await readShop(db, shopId);
      const names = await readShopNames(db, shopId, question);
      const id = randomUUID();
      const { answer, plan, query } = await shopAssistant(
        { db, shop, role, names, today: shopDay(ctx.now(), shop.timeZone) },
        { id, question },
      );
      await writeShop(ctx, session, async write => {
        // Consent may have been withdrawn while the answer was worked out.
        await checkConsent(write.db, ctx, session);
        await write.db
          .insertInto('assistantTurns')
          .values({
            ...answer,
            shopId,
            id,
            userId,
            question,
            payload: JSON.stringify(answer.payload),
            proposedAction: plan ? JSON.stringify(plan) : null,
            query: query ? JSON.stringify(query) : null,
            confirmed: 0,
            createdAt: write.now,
          })
          .execute();
      });
      return answer;
    });

    api.handle(confirmAction, ({ session, body: { id } }) =>
      writeShop(ctx, session, async write => {
        const { db, shopId } = write;
        await checkConsent(db, ctx, session);
        const turn = await db
          .selectFrom('assistantTurns')
          .select(['userId', 'proposedAction', 'result'])
          .where(eb => eb.and({ shopId, id }))
          .executeTakeFirst();
        if (!turn?.proposedAction)
          throw notFound(assistantReasons.noProposal());
        if (turn.userId !== session.userId)
          throw forbidden(assistantReasons.notTheAsker());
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
