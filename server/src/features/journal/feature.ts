import * as routes from '@consign/domain/journal/routes';
import { journalEntry } from '@consign/domain/journal/schemas';

import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { repeat } from '../../repeat';

import { yearArchive } from './archive';
import { checkJournal } from './check';
import { readSeals, sealEveryShop } from './seals';

export const journalFeature: Feature = {
  routes(api, ctx) {
    const { db } = ctx;
    api.handle(routes.listJournal, async ({ session, query }) => {
      const all = db
        .selectFrom('journal')
        .select(journalEntry.keyof().options)
        .where('shopId', '=', session.shopId)
        .orderBy('seq', 'desc')
        .limit(query.limit);
      const page = query.before ? all.where('seq', '<', query.before) : all;
      return { entries: await page.execute() };
    });

    api.handle(routes.checkJournal, ({ session }) =>
      checkJournal(db, session.shopId),
    );

    api.handle(routes.listSeals, async ({ session }) => ({
      seals: await readSeals(db, session.shopId),
    }));

    api.handle(routes.getYearArchive, async ({ session, query }) => {
      const { shopId } = session;
      await limitRate(ctx, `archive ${shopId}`, { max: 30, minutes: 15 });
      return yearArchive(ctx, shopId, query.year);
    });
  },

  start: ctx => repeat(ctx, 60_000, () => sealEveryShop(ctx)),
};
