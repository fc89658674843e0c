import { sql } from 'kysely';

import type { Context } from '../context';

import { LOG_PAGES } from './sqlite';

const SHORT_LOG_PAGES = 1000;

/**
 * Everyone waits while SQLite copies its log back into the file. Bulk `work` writes
 * to other pages all the time, so it has the log copied in small parts.
 */
export async function withShortCheckpoints<T>(
  { db, engine }: Pick<Context, 'db' | 'engine'>,
  work: () => Promise<T>,
): Promise<T> {
  if (engine !== 'sqlite') return work();
  const checkpointAt = (pages: number) =>
    sql`pragma wal_autocheckpoint = ${sql.lit(pages)}`.execute(db);
  await checkpointAt(SHORT_LOG_PAGES);
  try {
    return await work();
  } finally {
    await checkpointAt(LOG_PAGES);
  }
}
