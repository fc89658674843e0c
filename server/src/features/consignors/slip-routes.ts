import * as routes from '@consign/domain/consignors/slips';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Api } from '../../http/api';
import type { Session } from '../accounts/sessions';
import { readShop } from '../accounts/shops';
import { attachmentFile } from '../mail/letter';

import { readConsignor } from './consignors';
import {
  createSlip,
  mailSlip,
  readSlip,
  readSlipRow,
  slipAttachment,
  undoSlip,
} from './slips';

export function slipRoutes(api: Api, ctx: Context): void {
  const { db } = ctx;
  const changed = (
    session: Session,
    id: string,
    work: (write: ShopWrite, id: string) => Promise<void>,
  ) =>
    writeShop(ctx, session, async write => {
      await work(write, id);
      return readSlip(write.db, write.shopId, id);
    });

  api.handle(routes.createSlip, ({ session, params, body }) =>
    changed(session, body.id, write => createSlip(write, params.id, body)),
  );

  api.handle(
    routes.listSlips,
    async ({ session: { shopId }, params, query }) => {
      const { id } = await readConsignor(db, shopId, params.id);
      const slips = await db
        .selectFrom('consignorSlips')
        .select(['id', 'kind', 'number', 'createdAt', 'undoneAt'])
        .where(eb => eb.and({ shopId, consignorId: id }))
        .orderBy('number', 'desc')
        .limit(query.limit)
        .execute();
      return { slips };
    },
  );

  api.handle(routes.getSlip, ({ session, params }) =>
    readSlip(db, session.shopId, params.id),
  );

  api.handle(routes.getSlipPdf, async ({ session: { shopId }, params }) =>
    attachmentFile(
      slipAttachment(
        await readSlipRow(db, shopId, params.id),
        await readShop(db, shopId),
      ),
    ),
  );

  api.handle(routes.sendSlip, ({ session, params }) =>
    changed(session, params.id, mailSlip),
  );

  api.handle(routes.undoSlip, ({ session, params }) =>
    changed(session, params.id, undoSlip),
  );
}
