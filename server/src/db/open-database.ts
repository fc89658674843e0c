import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { CamelCasePlugin, Kysely } from 'kysely';

import type { Config } from '../config';
import type { Engine } from '../context';

import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Db } from './tables';

export const sqlitePath = (dataDir: string): string =>
  path.join(dataDir, 'consign-till.db');

/** Opens the database and brings it up to date. */
export async function openDatabase(
  config: Config,
): Promise<{ db: Db; engine: Engine }> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const engine = config.DATABASE_URL ? 'postgres' : 'sqlite';
  const dialect = config.DATABASE_URL
    ? (await import('./postgres')).postgresDialect(config.DATABASE_URL)
    : sqliteDialect(sqlitePath(config.DATA_DIR));
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  const db: Db = new Kysely({ dialect, plugins });
  try {
    await migrate(db, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, engine };
}
