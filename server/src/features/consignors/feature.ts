import { forbidden } from '@consign/domain/api/refusal';
import * as routes from '@consign/domain/consignors/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';

import { createConsignor, toConsignor } from './consignors';

export const consignorsFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.createConsignor, async ({ session, body }) => {
      if (session.role !== 'owner' && body.iban !== undefined) {
        throw forbidden('Only the shop’s owner can set an IBAN.');
      }
      const row = await writeShop(ctx, session, write =>
        createConsignor(write, body),
      );
      return {
        ...toConsignor(row),
        dueLater: 0,
        toPay: 0,
        contractSignature: null,
        contractCommissionPct: null,
        contractMail: null,
      };
    });
  },
};
