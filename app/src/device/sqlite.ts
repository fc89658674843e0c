import { openAsync } from '@op-engineering/op-sqlite';

import type { SqlDriver } from '@app/db/database';

export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openAsync({ name });
  return {
    execute: async (sql, params) =>
      (await db.execute(sql, params.length > 0 ? params : undefined)).rows,
    close: () => db.closeAsync(),
  };
}
