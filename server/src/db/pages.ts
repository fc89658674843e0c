import { type SelectQueryBuilder, sql } from 'kysely';

import { letOthersRun } from '../let-others-run';

const PAGE = 500;

/**
 * Reads a long query a page at a time, letting other requests run in between.
 * `keys` are selected columns that order the rows uniquely and follow an index.
 * Give the first key's lowest value as `from`: as a condition of the query,
 * SQLite would start every page there.
 */
export async function* pages<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  keys: [keyof Row & string, ...(keyof Row & string)[]],
  from?: string,
): AsyncGenerator<Row[]> {
  const columns = sql.join(keys.map(key => sql.ref(key)));
  const ordered = query.orderBy(columns).limit(PAGE);
  let page =
    from === undefined
      ? ordered
      : ordered.where(sql<boolean>`${sql.ref(keys[0])} >= ${from}`);
  for (;;) {
    const rows = (await page.execute()) as Row[];
    yield rows;
    const last = rows[PAGE - 1];
    if (!last) return;
    await letOthersRun();
    const after = sql.join(keys.map(key => last[key]));
    page = ordered.where(sql<boolean>`(${columns}) > (${after})`);
  }
}
