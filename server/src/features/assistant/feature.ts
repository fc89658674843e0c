import { randomUUID } from 'node:crypto';

import { forbidden, notFound } from '@consign/domain/api/refusal';
import type { Query } from '@consign/domain/assistant/query';
import { assistantReasons } from '@consign/domain/assistant/reasons';
import {
  ask,
  confirmAction,
  getAnswerDetails,
} from '@consign/domain/assistant/routes';
import type { ActionResult } from '@consign/domain/assistant/schemas';
import type { Translator } from '@consign/domain/language/translator';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { checkConsent } from '../accounts/consent';
import type { Session } from '../accounts/sessions';
import { readShop } from '../accounts/shops';

import { carryOut, type Plan } from './actions';
import { answerQuery } from './answer-query';
import { maySee, shopAssistant } from './assistant';
import { recordsBehind } from './figures/records';
import type { Scope } from './scope';
import { readShopNames } from './shop-names';

async function scopeFor(
  ctx: Context,
  { shopId, role }: Session,
  i18n: Translator,
  question: string,
): Promise<Scope> {
  const { db } = ctx;
  const shop = await readShop(db, shopId);
  const names = await readShopNames(db, shopId, question);
  return {
    db,
    shop,
    role,
    names,
    i18n,
    today: shopDay(ctx.now(), shop.timeZone),
  };
}

const limitQuestions = (ctx: Context, { userId }: Session) =>
  limitRate(ctx, `ask ${userId}`, { max: 600, minutes: 10 });

export const assistantFeature: Feature = {
  routes(api, ctx) {
    api.handle(ask, async ({ session, i18n, body: { question } }) => {
      const { db } = ctx;
      const { shopId, userId } = session;
      await checkConsent(db, ctx, session);
      await limitQuestions(ctx, session);
      const id = randomUUID();
      const { answer, plan, query } = await shopAssistant(
        await scopeFor(ctx, session, i18n, question),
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

    api.handle(
      getAnswerDetails,
      async ({ session, i18n, params, query: { limit } }) => {
        const { shopId, userId } = session;
        const turn = await ctx.db
          .selectFrom('assistantTurns')
          .select('query')
          .where(eb => eb.and({ shopId, userId, id: params.id }))
          .executeTakeFirst();
        if (!turn?.query) throw notFound(assistantReasons.noAnswer());
        await limitQuestions(ctx, session);
        const query = JSON.parse(turn.query) as Query;
        const scope = await scopeFor(ctx, session, i18n, '');
        if (!maySee(scope, query))
          throw forbidden(assistantReasons.payoutsAreOwners());
        const records = await recordsBehind(scope, query, limit + 1);
        return {
          ...(await answerQuery(scope, query)),
          records: records.slice(0, limit),
          more: records.length > limit,
        };
      },
    );

    api.handle(confirmAction, ({ session, i18n, body: { id } }) =>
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
          { role: session.role, i18n },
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
