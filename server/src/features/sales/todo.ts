import { sql } from 'kysely';

import type { Translator } from '@consign/domain/language/translator';
import { type Unsettled, unsettledOf } from '@consign/domain/sales/unsettled';

import type { Db } from '../../db/tables';

import { readSales } from './read-sales';
import { salesFigures } from './reports';

/** Settling some brings up the next ones. */
const MOST_LISTED = 200;

/** Everything that somebody still has to do about a sale, the oldest first. */
export async function listUnsettled(
  db: Db,
  shopId: string,
  i18n?: Translator,
): Promise<Unsettled[]> {
  const rows = await db
    .selectFrom('sales')
    .select('id')
    .where('shopId', '=', shopId)
    .where('unsettled', '=', sql.lit(1 as const))
    .orderBy('createdAt')
    .limit(MOST_LISTED)
    .execute();
  const ids = rows.map(row => row.id);
  return (await readSales(db, shopId, ids)).flatMap(sale =>
    unsettledOf(sale, i18n),
  );
}

/** Today's total is net of refunds. */
export async function salesTodo(
  db: Db,
  shopId: string,
  today: string,
  i18n?: Translator,
): Promise<{ total: number; count: number; unsettled: Unsettled[] }> {
  const day = { from: today, to: today };
  const { net, count } = await salesFigures(db, shopId, day);
  return {
    total: net,
    // Voiding yesterday's sale before today's first would leave −1.
    count: Math.max(count, 0),
    unsettled: await listUnsettled(db, shopId, i18n),
  };
}
