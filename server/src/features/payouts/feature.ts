import { conflict, notFound } from '@consign/domain/api/refusal';
import { payoutsReasons } from '@consign/domain/payouts/reasons';
import * as routes from '@consign/domain/payouts/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { readShop, todayIn } from '../accounts/shops';
import { addressOf, readConsignor } from '../consignors/consignors';
import { dueEntries, ledgerScope } from '../consignors/entries';
import { attachmentFile } from '../mail/letter';

import { payOut, reopenPayout } from './pay-out';
import { findPayouts, readPayout, readPayoutRow } from './read-payouts';
import { mailReceipt, receiptAttachment } from './receipt';
import {
  duePayouts,
  payEveryone,
  readRun,
  runFiles,
  sepaFileName,
} from './runs';
import type { PayoutRow } from './tables';

/** Its entries are owed again, so its file could pay them twice. */
function checkStillStands(row: PayoutRow): void {
  if (row.reopenedAt) {
    throw conflict('payout_reopened', payoutsReasons.reopened());
  }
}

export const payoutsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.listDueEntries, async ({ session, params }) => {
      const scope = await ledgerScope(ctx, session.shopId, params.id);
      return { entries: await dueEntries(ctx.db, scope) };
    });

    api.handle(routes.createPayout, ({ session, body }) =>
      writeShop(ctx, session, write => payOut(write, body)),
    );

    api.handle(routes.listDuePayouts, async ({ session: { shopId } }) => ({
      payouts: await duePayouts(
        ctx.db,
        await readShop(ctx.db, shopId),
        await todayIn(ctx, shopId),
      ),
    }));

    api.handle(routes.createPayoutRun, ({ session, body }) =>
      writeShop(ctx, session, write => payEveryone(write, body)),
    );

    api.handle(routes.getPayoutRun, ({ session, params }) =>
      readRun(ctx.db, session.shopId, params.id),
    );

    api.handle(routes.getPayoutRunFiles, ({ session, params }) =>
      runFiles(ctx.db, session.shopId, params.id),
    );

    api.handle(routes.listPayouts, async ({ session, query }) => ({
      payouts: await findPayouts(ctx.db, session.shopId, query),
    }));

    api.handle(routes.getPayout, ({ session, params }) =>
      readPayout(ctx.db, session.shopId, params.id),
    );

    api.handle(routes.getPayoutFile, async ({ session, params }) => {
      const row = await readPayoutRow(ctx.db, session.shopId, params.id);
      if (!row.sepaFile) throw notFound(payoutsReasons.noSepaFile());
      checkStillStands(row);
      return {
        name: sepaFileName(row.number),
        type: 'application/xml',
        bytes: Buffer.from(row.sepaFile),
      };
    });

    api.handle(routes.getPayoutReceipt, async ({ session, params }) => {
      const row = await readPayoutRow(ctx.db, session.shopId, params.id);
      const shop = await readShop(ctx.db, session.shopId);
      return attachmentFile(receiptAttachment(row, shop));
    });

    api.handle(routes.sendPayoutReceipt, ({ session, params }) =>
      writeShop(ctx, session, async write => {
        const { db, shopId } = write;
        const row = await readPayoutRow(db, shopId, params.id);
        checkStillStands(row);
        const consignor = await readConsignor(db, shopId, row.consignorId);
        await mailReceipt(write, row, addressOf(consignor));
        return readPayout(db, shopId, row.id);
      }),
    );

    api.handle(routes.reopenPayout, ({ session, params }) =>
      writeShop(ctx, session, write => reopenPayout(write, params.id)),
    );
  },
};
