import { getJournalTotals } from '@consign/domain/journal/routes';
import { filterDays } from '@consign/domain/sales/filter';
import * as routes from '@consign/domain/sales/routes';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { readShop } from '../accounts/shops';
import { todayIn } from '../accounts/shops';

import * as actions from './actions';
import { approveDiscount } from './approvals';
import { createSale } from './create-sale';
import { readCreditNote } from './credit-notes';
import { findCustomers } from './customers';
import { listSales } from './list-sales';
import { readSale } from './read-sales';
import { figuresByPeriod, latestRefunds, salesFigures } from './reports';
import { listSellers } from './sellers';
import { salesSubtotal } from './subtotal';
import { listUnsettled } from './todo';

function writeRoutes(api: Api, ctx: Context) {
  api.handle(routes.createSale, ({ session, body }) =>
    writeShop(ctx, session, write => createSale(write, body)),
  );

  api.handle(routes.addPayment, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.addPayment(write, params.id, body),
    ),
  );

  api.handle(routes.confirmPayment, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.confirmFromTill(write, params.id, body),
    ),
  );

  api.handle(routes.cancelSale, ({ session, params }) =>
    writeShop(ctx, session, write => actions.cancelSale(write, params.id)),
  );

  api.handle(routes.refundSale, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.refundSale(write, params.id, body),
    ),
  );

  api.handle(routes.returnMoney, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.returnMoney(write, params.id, body),
    ),
  );

  api.handle(routes.correctMethod, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.correctMethod(write, params.id, body),
    ),
  );

  api.handle(routes.voidSale, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.voidSale(write, params.id, body.approvalId),
    ),
  );

  api.handle(routes.recordNeverCame, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      actions.recordNeverCame(write, params.id, body),
    ),
  );

  api.handle(routes.reviewSale, ({ session, params }) =>
    writeShop(ctx, session, write => actions.reviewSale(write, params.id)),
  );

  api.handle(routes.approveDiscount, async ({ session, body }) => ({
    approvalId: await approveDiscount(ctx, session, body),
  }));
}

function readRoutes(api: Api, ctx: Context) {
  const { db } = ctx;

  api.handle(routes.getSale, ({ session, params }) =>
    readSale(db, session.shopId, params.id),
  );

  api.handle(routes.listSales, async ({ session: { shopId }, query }) =>
    listSales(db, { id: shopId, today: await todayIn(ctx, shopId) }, query),
  );

  api.handle(routes.getSalesSummary, async ({ session: { shopId }, query }) => {
    const filter = {
      ...query,
      ...filterDays(query, await todayIn(ctx, shopId)),
    };
    return {
      ...(await salesFigures(db, shopId, filter)),
      latestRefunds: await latestRefunds(db, shopId, filter),
    };
  });

  api.handle(routes.getSalesSubtotal, async ({ session: { shopId }, query }) =>
    salesSubtotal(db, { id: shopId, today: await todayIn(ctx, shopId) }, query),
  );

  api.handle(routes.listUnsettled, async ({ session, i18n }) => ({
    unsettled: await listUnsettled(db, session.shopId, i18n),
  }));

  api.handle(routes.getCreditNote, ({ session, params }) =>
    readCreditNote(db, session.shopId, params.code),
  );

  api.handle(getJournalTotals, async ({ session, query }) => ({
    totals: await figuresByPeriod(ctx.db, session.shopId, query.by, query),
    grandTotal: (await readShop(ctx.db, session.shopId)).grandTotal,
  }));

  api.handle(routes.listCustomers, async ({ session, query }) => ({
    customers: await findCustomers(db, session.shopId, query),
  }));

  api.handle(routes.listSellers, async ({ session }) => ({
    sellers: await listSellers(db, session.shopId),
  }));
}

export const salesFeature: Feature = {
  routes(api, ctx) {
    writeRoutes(api, ctx);
    readRoutes(api, ctx);
  },
};
