import type { Letterhead } from '@consign/documents/letterhead';
import { notFound } from '@consign/domain/api/refusal';
import { invoicesReasons } from '@consign/domain/invoices/reasons';
import * as routes from '@consign/domain/invoices/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import {
  contentOf,
  invoiceAttachment,
  makeInvoice,
  readInvoices,
} from '../invoices/invoices';
import { attachmentFile } from '../mail/letter';
import { readSale } from '../sales/read-sales';

export const invoicesFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.listInvoices, async ({ session: { shopId }, params }) => {
      const sale = await readSale(ctx.db, shopId, params.id);
      return { invoices: await readInvoices(ctx.db, shopId, sale.id) };
    });

    api.handle(routes.createInvoice, ({ session, params, body }) =>
      writeShop(ctx, session, async write => {
        const { db, shopId } = write;
        await makeInvoice(write, await readSale(db, shopId, params.id), body);
        write.nextVersion();
        return { invoices: await readInvoices(db, shopId, params.id) };
      }),
    );

    api.handle(routes.getInvoiceFile, async ({ session, params }) => {
      const row = await ctx.db
        .selectFrom('invoices')
        .select(['content', 'letterhead'])
        .where('shopId', '=', session.shopId)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!row) throw notFound(invoicesReasons.notFound());
      const shop = JSON.parse(row.letterhead) as Letterhead;
      return attachmentFile(invoiceAttachment(contentOf(row), shop));
    });
  },
};
