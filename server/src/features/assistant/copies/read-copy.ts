import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { type Changes, DAWN, type ShopDb, type Source } from './source';

/** Raise this when a column's `convert` or its encoding changes, so that copies are made again. */
const EDITION = 3;

export const layoutOf = (source: Source, timeZone: string): string =>
  createHash('sha1')
    .update(JSON.stringify([EDITION, timeZone, source.columns]))
    .digest('hex');

export interface Copy {
  /** Each month's encoded columns, by name, the oldest month first. */
  months: Map<string, string>[];
  /** Days from this one on must be read from the table itself. */
  liveFrom: string;
  changedRows: Changes['rows'];
}

/**
 * As much of a source's copy as is still right. Each month says what it covers
 * and as of when, so any mix of old, new and missing months is safe.
 */
export async function readCopy(
  from: ShopDb,
  source: Source,
  wanted: { names: readonly string[]; since: string; until: string },
): Promise<Copy> {
  const { db, shop } = from;
  // One statement, so that no month can be replaced between its cover and its data.
  const rows = await db
    .selectFrom('assistantCopies')
    .select(['month', 'name', 'mark', 'since', 'until'])
    .select(
      sql<string | null>`case when month >= ${wanted.since.slice(0, 7)}
        and month || '-01' < ${wanted.until} then data end`.as('data'),
    )
    .where('shopId', '=', shop.id)
    .where('source', '=', source.table)
    .where('name', 'in', wanted.names)
    .where('layout', '=', layoutOf(source, shop.timeZone))
    .orderBy('month')
    .execute();

  const months = new Map<string, Map<string, string>>();
  let covered: string = DAWN;
  let oldestMark = Infinity;
  for (const { month, name, mark, since, until, data } of rows) {
    if (since > covered) break;
    if (until > covered) covered = until;
    oldestMark = Math.min(oldestMark, mark);
    if (data !== null)
      months.set(month, (months.get(month) ?? new Map()).set(name, data));
  }
  const { fromDay, rows: changedRows }: Changes =
    covered === DAWN ? {} : await source.changesSince(from, oldestMark);
  return {
    months: [...months.values()],
    liveFrom: fromDay && fromDay < covered ? fromDay : covered,
    changedRows,
  };
}
