import { conflict } from '@consign/domain/api/refusal';
import { marketplaceReasons } from '@consign/domain/marketplace/reasons';
import * as routes from '@consign/domain/marketplace/routes';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Api } from '../../http/api';
import { limitRate } from '../../http/rate-limit';
import { drawAhead } from '../photos/drawn-photos';

import { readInvoiceFile, saveInvoice } from './invoices';
import {
  fetchInvoices,
  fetchRecords,
  marketplaceFor,
  reach,
  readStatus,
  saveRecords,
  setLinked,
} from './link';
import {
  changeOrder,
  deleteOrder,
  importOrders,
  insertOrder,
  readOrder,
  readOrders,
} from './orders';
import { readThreadRow, readThreads, saveThread, toThread } from './threads';

function linkRoutes(api: Api, ctx: Context): void {
  api.handle(routes.getMarketplace, ({ session }) =>
    readStatus(ctx.db, session.shopId),
  );

  api.handle(routes.linkMarketplace, async ({ session, body }) => {
    await writeShop(ctx, session, write => setLinked(write, body.linked));
    return readStatus(ctx.db, session.shopId);
  });

  api.handle(routes.refreshMarketplace, async ({ session }) => {
    const records = await reach(ctx, session.shopId, fetchRecords);
    await writeShop(ctx, session, write => saveRecords(write, records));
    await fetchInvoices(ctx, session);
    return readStatus(ctx.db, session.shopId);
  });
}

function orderRoutes(api: Api, ctx: Context): void {
  api.handle(routes.listOrders, async ({ session }) => ({
    orders: await readOrders(ctx.db, session.shopId),
  }));

  api.handle(routes.getOrder, ({ session, params }) =>
    readOrder(ctx.db, session.shopId, params.id),
  );

  api.handle(routes.addOrder, ({ session, body }) =>
    writeShop(ctx, session, async write => {
      await insertOrder(write, body);
      return readOrder(write.db, write.shopId, body.id);
    }),
  );

  api.handle(routes.correctOrder, ({ session, params, body }) =>
    writeShop(ctx, session, write =>
      changeOrder(write, params.id, {
        itemDraft: JSON.stringify(body.itemDraft),
        sellerName: body.sellerName,
        sellerIsPro: body.sellerIsPro ? 1 : 0,
      }),
    ),
  );

  api.handle(routes.removeOrder, async ({ session, params }) => {
    await writeShop(ctx, session, write => deleteOrder(write, params.id));
    return {};
  });

  api.handle(routes.confirmReceipt, async ({ session, params }) => {
    const { externalId, receivedConfirmed } = await readOrder(
      ctx.db,
      session.shopId,
      params.id,
    );
    if (externalId && !receivedConfirmed)
      await reach(ctx, session.shopId, marketplace =>
        marketplace.confirmReceipt(externalId),
      );
    return writeShop(ctx, session, write =>
      changeOrder(write, params.id, { receivedConfirmed: 1 }),
    );
  });
}

function invoiceRoutes(api: Api, ctx: Context): void {
  api.handle(routes.requestInvoice, async ({ session, params }) => {
    const { externalId, sellerIsPro, invoiceStatus } = await readOrder(
      ctx.db,
      session.shopId,
      params.id,
    );
    if (!sellerIsPro)
      throw conflict('private_seller', marketplaceReasons.privateSeller());
    if (!externalId)
      throw conflict('added_by_hand', marketplaceReasons.addedByHand());
    if (invoiceStatus === 'none') {
      await reach(ctx, session.shopId, marketplace =>
        marketplace.requestInvoice(externalId),
      );
      await writeShop(ctx, session, write =>
        changeOrder(write, params.id, { invoiceStatus: 'requested' }),
      );
    }
    await fetchInvoices(ctx, session);
    return readOrder(ctx.db, session.shopId, params.id);
  });

  api.handle(routes.uploadInvoice, async ({ session, params, body }) => {
    await readOrder(ctx.db, session.shopId, params.id);
    await limitRate(ctx, `invoice ${session.shopId}`, {
      max: 100,
      minutes: 60,
    });
    return saveInvoice(ctx, session, params.id, body);
  });

  api.handle(routes.getInvoiceFile, ({ session, params }) =>
    readInvoiceFile(ctx.db, session.shopId, params.id),
  );

  api.handle(routes.confirmInvoice, ({ session, params, body }) =>
    writeShop(ctx, session, async write => {
      const { invoiceStatus } = await readOrder(
        write.db,
        write.shopId,
        params.id,
      );
      if (invoiceStatus !== 'received')
        throw conflict('no_invoice', marketplaceReasons.noInvoice());
      return changeOrder(write, params.id, {
        invoice: JSON.stringify(body),
        invoiceConfirmed: 1,
      });
    }),
  );
}

function threadRoutes(api: Api, ctx: Context): void {
  api.handle(routes.listThreads, async ({ session }) => ({
    threads: await readThreads(ctx.db, session.shopId),
  }));

  api.handle(routes.replyToThread, async ({ session, params, body }) => {
    const { externalId } = await readThreadRow(
      ctx.db,
      session.shopId,
      params.id,
    );
    await reach(ctx, session.shopId, marketplace =>
      marketplace.reply(externalId, body),
    );
    return writeShop(ctx, session, async write => {
      const row = await readThreadRow(write.db, write.shopId, params.id);
      return saveThread(write, row, [
        { ...body, from: 'shop', sentAt: write.now },
      ]);
    });
  });

  api.handle(
    routes.answerOffer,
    async ({ session, params, body: { accept, price } }) => {
      const status = accept ? 'accepted' : 'declined';
      const before = await readThreadRow(ctx.db, session.shopId, params.id);
      if (before.offerPrice === price && before.offerStatus === status)
        return toThread(before);
      if (before.offerPrice !== price || before.offerStatus !== 'open') {
        throw conflict('offer_changed', marketplaceReasons.offerChanged());
      }
      const order = await reach(ctx, session.shopId, marketplace =>
        marketplace.answerOffer(before.externalId, accept),
      );
      return writeShop(ctx, session, async write => {
        if (order) await importOrders(write, [order]);
        return saveThread(
          write,
          await readThreadRow(write.db, write.shopId, params.id),
          [],
          { price, status },
        );
      });
    },
  );
}

export const marketplaceFeature: Feature = {
  routes(api, ctx) {
    for (const add of [linkRoutes, orderRoutes, invoiceRoutes, threadRoutes])
      add(api, ctx);
  },

  async preparePractice(shop) {
    const marketplace = marketplaceFor(shop);
    if (!marketplace) return;
    const orders = await marketplace.orders();
    await drawAhead(orders.map(order => order.picture));
  },

  async fillPractice(write) {
    const marketplace = marketplaceFor(write.shop);
    if (!marketplace) return;
    await setLinked(write, true);
    await saveRecords(write, await fetchRecords(marketplace));
  },
};
