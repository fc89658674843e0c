import { instantAfter } from '@consign/domain/time/shop-time';
import {
  askWriteOutcome,
  OUTCOME_KEPT_MS,
} from '@consign/domain/write-outcomes/routes';

import type { Feature } from '../../feature';
import { repeat } from '../../repeat';

import { settleOutcome } from './outcomes';

export const writeOutcomesFeature: Feature = {
  routes(api, ctx) {
    api.handle(askWriteOutcome, ({ session: { shopId }, body: { key } }) =>
      settleOutcome(ctx, { shopId, key }),
    );
  },

  start: ctx =>
    repeat(ctx, 3_600_000, async () => {
      // Twice as long as devices ask, since their clocks may be behind.
      const oldest = instantAfter(ctx.now(), -2 * OUTCOME_KEPT_MS);
      await ctx.db
        .deleteFrom('writeOutcomes')
        .where('createdAt', '<', oldest)
        .execute();
    }),
};
