import { existsSync } from 'node:fs';

import type { Config } from '../config';
import type { Context } from '../context';
import { openDatabase, sqlitePath } from '../db/open-database';

/** A command run in the wrong place must not pass on a new, empty database. */
function checkDatabaseExists(config: Config): void {
  if (config.DATABASE_URL || existsSync(sqlitePath(config.DATA_DIR))) return;
  throw new Error(
    `There is no database in ${config.DATA_DIR}. Set DATA_DIR as for the server.`,
  );
}

/** Runs a command on the server's database, beside the server or without it. */
export async function withContext<T>(
  config: Config,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  checkDatabaseExists(config);
  const ctx: Context = {
    ...(await openDatabase(config)),
    config,
    log: console,
    now: () => new Date(),
    closing: new AbortController().signal,
  };
  return work(ctx).finally(() => ctx.db.destroy());
}
