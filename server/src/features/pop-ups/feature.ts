import { badInput, forbidden, notFound } from '@consign/domain/api/refusal';
import { cashiersReasons } from '@consign/domain/cashiers/reasons';
import { popUpsReasons } from '@consign/domain/pop-ups/reasons';
import * as routes from '@consign/domain/pop-ups/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { repeat } from '../../repeat';
import { startSession } from '../accounts/sessions';

import { openAnotherShop, shopsOf } from './owned-shops';
import {
  advancePopUp,
  findPopUps,
  followDates,
  planPopUp,
  readPopUp,
  readPopUpPieces,
} from './pop-ups';

export const popUpsFeature: Feature = {
  routes(api, ctx) {
    const { db } = ctx;

    api.handle(routes.listMyShops, async ({ session }) => ({
      shops: await shopsOf(db, session.userId),
    }));

    api.handle(routes.addShop, async ({ session, body }) => {
      await limitRate(ctx, `add-shop ${session.userId}`, {
        max: 20,
        minutes: 60,
      });
      return writeShop(ctx, session, write =>
        openAnotherShop(write, session.userId, body),
      );
    });

    api.handle(routes.switchShop, async ({ session, params }) => {
      // A PIN never makes a new sign-in.
      if (session.handedOver) throw forbidden(cashiersReasons.signInToSwitch());
      return startSession(
        db,
        { userId: session.userId, shopId: params.id },
        ctx.now(),
      );
    });

    api.handle(routes.listPopUps, async ({ session }) => ({
      popUps: await findPopUps(db, session.shopId),
    }));

    api.handle(routes.listPopUpPieces, async ({ session, params }) => ({
      pieces: await readPopUpPieces(
        db,
        await readPopUp(db, session.shopId, params.id),
      ),
    }));

    api.handle(routes.createPopUp, async ({ session, body }) => {
      if (body.hostId === session.shopId)
        throw badInput(popUpsReasons.sameShop());
      const mine = await shopsOf(db, session.userId);
      if (!mine.some(shop => shop.id === body.hostId && shop.role === 'owner'))
        throw notFound(popUpsReasons.noShop());
      await writeShop(ctx, { ...session, otherShopId: body.hostId }, write =>
        planPopUp(write, body),
      );
      return readPopUp(db, session.shopId, body.id);
    });

    api.handle(routes.endPopUp, async ({ session, params }) => {
      const { id, hostId } = await readPopUp(db, session.shopId, params.id);
      await writeShop(ctx, { ...session, shopId: hostId }, host =>
        advancePopUp(host, id, 'ended'),
      );
      return readPopUp(db, session.shopId, id);
    });
  },

  start: ctx => repeat(ctx, 60_000, () => followDates(ctx)),
};
