import { badInput } from '@consign/domain/api/refusal';
import type { TableFile } from '@consign/domain/csv/table';
import * as routes from '@consign/domain/reconciliation/routes';
import {
  meanings,
  type StatementReading,
} from '@consign/domain/reconciliation/schemas';
import { readStatement } from '@consign/domain/reconciliation/statement';

import type { Context } from '../../context';
import { writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Call } from '../../http/api';
import { readShop } from '../accounts/shops';
import { readChoices, saveChoices } from '../files/choices';
import { withTableFile } from '../files/table-file';

import { entriesOfDay } from './entries';
import { reconcile } from './reconcile';
import { deleteStatement, prepareStatement, saveStatement } from './statements';

async function loadStatement(
  ctx: Context,
  { session, query }: Call<typeof routes.loadStatement>,
  file: TableFile,
): Promise<StatementReading> {
  const { timeZone } = await readShop(ctx.db, session.shopId);
  const classed = await readChoices(ctx.db, session.shopId, 'statementWords');
  const { reading, kept } = await readStatement(file, {
    ...query,
    timeZone,
    meanings: { ...meanings.parse(classed), ...query.meanings },
  });
  if (query.preview === '1') return reading;
  if (reading.blockerReason) throw badInput(reading.blockerReason);
  const fresh = await prepareStatement(ctx.db, session.shopId, {
    ...query,
    rows: kept,
  });
  await writeShop(ctx, session, async write => {
    if (fresh) await saveStatement(write, fresh);
    await saveChoices(write, 'statementWords', query.meanings ?? {});
  });
  return reading;
}

export const reconciliationFeature: Feature = {
  routes(api, ctx) {
    api.handle(routes.getReconciliation, ({ session, query }) =>
      reconcile(ctx.db, session.shopId, query.period),
    );
    api.handle(routes.listCardEntries, async ({ session, params }) => ({
      entries: await entriesOfDay(
        ctx.db,
        await readShop(ctx.db, session.shopId),
        params.day,
      ),
    }));
    api.handle(routes.loadStatement, call =>
      withTableFile(ctx, call.session, call, file =>
        loadStatement(ctx, call, file),
      ),
    );
    api.handle(routes.removeStatement, async ({ session, params }) => {
      await writeShop(ctx, session, write => deleteStatement(write, params.id));
      return {};
    });
  },
};
