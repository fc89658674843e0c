import { randomUUID } from 'node:crypto';

import { createPracticeShop } from '@consign/domain/accounts/routes';

import { writeShop } from '../../db/shop-write';
import { withShortCheckpoints } from '../../db/short-checkpoints';
import type { Feature } from '../../feature';
import { letOthersRun } from '../../let-others-run';
import { repeat } from '../../repeat';
import { startSession } from '../accounts/sessions';
import { insertShop } from '../accounts/shops';
import { insertUser } from '../accounts/users';

import { admitToPractice } from './admission';
import { removeExpired } from './remove-expired';
import { playHistory } from './sample-history';
import { SAMPLE_IBAN } from './sample-people';

/** Practice shops, which take samples from each of the other features. */
export const practiceFeature = (others: Feature[]): Feature => ({
  routes(api, ctx) {
    api.handle(createPracticeShop, async ({ request, i18n }) => {
      const isVisitor = await admitToPractice(ctx, request);
      const createdAt = ctx.now().toISOString();
      const { shop, userId } = await ctx.db.transaction().execute(async db => {
        const email = `practice-${randomUUID()}@example.com`;
        const ownerId = await insertUser(db, {
          email,
          name: 'Manon',
          passwordHash: null,
          createdAt,
        });
        const row = await insertShop(db, ownerId, {
          name: i18n.t('Practice shop'),
          language: i18n.language,
          address: '12 rue Mercière, 69002 Lyon',
          practice: 1,
          unverified: isVisitor ? 1 : 0,
          plan: 'shop',
          iban: SAMPLE_IBAN,
          createdAt,
        });
        return { shop: row, userId: ownerId };
      });
      const writer = { shopId: shop.id, userId };
      await withShortCheckpoints(ctx, () => playHistory(ctx, writer, shop));
      for (const { preparePractice, fillPractice } of others) {
        await preparePractice?.(shop);
        await letOthersRun();
        if (fillPractice) await writeShop(ctx, writer, fillPractice);
      }
      return startSession(ctx.db, writer, ctx.now());
    });
  },

  start: ctx => repeat(ctx, 3_600_000, () => removeExpired(ctx)),
});
