import { openAsync } from '@op-engineering/op-sqlite';

import { createEvent } from '@app/api/event';
import type { SqlDriver } from '@app/db/database';

export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openAsync({ name });
  return {
    execute: async (sql, params) =>
      (await db.execute(sql, params.length > 0 ? params : undefined)).rows,
    close: () => db.closeAsync(),
  };
}

/** False in a browser that offers no files: there, every database is in memory. */
export const hasFileStorage = async (): Promise<boolean> => true;

/** The files were removed while they were open, which only a browser does. */
export const filesRemoved = createEvent<void>();
