import { conflict } from '@consign/domain/api/refusal';
import { policeRegisterReasons } from '@consign/domain/police-register/reasons';
import * as routes from '@consign/domain/police-register/routes';

import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';

import { checkRegisterChain } from './check';
import { correctLine, lineRowsAfter, readLine } from './lines';
import { toRegisterLine } from './rows';

export const policeRegisterFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.listRegisterLines, async ({ session, query }) => {
      const rows = await lineRowsAfter(ctx.db, session.shopId, query);
      return { registerLines: rows.map(toRegisterLine) };
    });

    api.handle(routes.correctRegisterLine, ({ session, body }) =>
      writeShop(ctx, session, write => correctLine(write, body)),
    );

    api.handle(routes.checkRegister, ({ session }) =>
      checkRegisterChain(ctx.db, session.shopId),
    );

    for (const route of routes.refusedLineChanges) {
      api.handle(route, async ({ session, params }) => {
        await readLine(ctx.db, session.shopId, params.id);
        throw conflict('append_only', policeRegisterReasons.appendOnly());
      });
    }
  },
};
