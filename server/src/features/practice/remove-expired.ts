import { sql } from 'kysely';

import { instantAfter } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { letOthersRun } from '../../let-others-run';

const KEPT_MS = 14 * 86_400_000;

/** Erases practice shops two weeks after they were made, with their owner. */
export async function removeExpired(ctx: Context): Promise<void> {
  const madeBefore = instantAfter(ctx.now(), -KEPT_MS);
  const expired = await ctx.db
    .selectFrom('shops')
    .select('id')
    .where('practice', '=', 1)
    .where('createdAt', '<', madeBefore)
    .limit(500)
    .execute();
  if (expired.length === 0) return;
  const tables = (await ctx.db.introspection.getTables()).filter(table =>
    table.columns.some(column => column.name === 'shop_id'),
  );
  for (const { id } of expired) {
    if (ctx.closing.aborted) return;
    await ctx.db.transaction().execute(async db => {
      // The shop goes first: its append-only rows cannot go while it exists.
      await db.deleteFrom('shops').where('id', '=', id).execute();
      const membersOf = (same: '=' | '!=') =>
        db.selectFrom('members').select('userId').where('shopId', same, id);
      await db
        .deleteFrom('users')
        .where('id', 'in', membersOf('='))
        .where('id', 'not in', membersOf('!='))
        .execute();
      for (const { name } of tables)
        await sql`delete from ${sql.table(name)} where shop_id = ${id}`.execute(
          db,
        );
    });
    await letOthersRun();
  }
}
