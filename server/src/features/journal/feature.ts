import * as routes from '@consign/domain/journal/routes';
import { journalEntry } from '@consign/domain/journal/schemas';

import type { Feature } from '../../feature';
import { readShop } from '../accounts/shops';
import { figuresByPeriod } from '../sales/reports';

import { checkJournal } from './check';

export const journalFeature: Feature = {
  routes(api, { db }) {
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

    api.handle(routes.getJournalTotals, async ({ session, query }) => ({
      totals: await figuresByPeriod(db, session.shopId, query.by, query),
      grandTotal: (await readShop(db, session.shopId)).grandTotal,
    }));

    api.handle(routes.checkJournal, ({ session }) =>
      checkJournal(db, session.shopId),
    );
  },
};
