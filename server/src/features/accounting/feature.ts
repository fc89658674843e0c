import { randomUUID } from 'node:crypto';

import { periodDays } from '@consign/domain/accounting/period';
import * as routes from '@consign/domain/accounting/routes';
import { translatorFor } from '@consign/domain/language/translators';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { readShop } from '../accounts/shops';
import { creditNoteFigures } from '../sales/credit-notes';

import { exportAccounts } from './export/export-accounts';
import { moneyByMethod } from './money';
import { deleteNote, readNotes, saveNote } from './notes';
import { readVatSummary } from './vat-summary';

export const accountingFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.getVatSummary, ({ session, query }) =>
      readVatSummary(ctx.db, session.shopId, query.period),
    );

    api.handle(routes.getMoneySummary, async ({ session, query }) => {
      const shop = await readShop(ctx.db, session.shopId);
      const days = periodDays(query.period);
      return {
        methods: await moneyByMethod(ctx.db, shop, days),
        creditNotes: await creditNoteFigures(ctx.db, shop.id, days),
      };
    });

    api.handle(routes.listNotes, async ({ session, query }) => ({
      notes: await readNotes(ctx.db, session.shopId, query.period),
    }));

    api.handle(routes.saveNote, ({ session, body }) =>
      writeShop(ctx, session, write => saveNote(write, body)),
    );

    api.handle(routes.deleteNote, async ({ session, params }) => {
      await writeShop(ctx, session, write => deleteNote(write, params.id));
      return {};
    });

    api.handle(routes.exportAccounts, async ({ session, query }) => {
      await limitRate(ctx, `export ${session.shopId}`, {
        max: 30,
        minutes: 15,
      });
      const shop = await readShop(ctx.db, session.shopId);
      return exportAccounts(
        ctx.db,
        shop,
        query.period,
        query.language ?? shop.language,
      );
    });
  },

  async fillPractice(write) {
    const i18n = translatorFor(write.shop.language);
    const text = i18n.t(
      'The clothes rail bought this month was paid from the owner’s own card.',
    );
    await saveNote(write, {
      id: randomUUID(),
      period: write.today.slice(0, 7),
      text,
    });
  },
};
