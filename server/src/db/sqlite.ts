import Sqlite from 'better-sqlite3';
import {
  type Dialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import { SqliteDriver } from './sqlite-driver';

/** Sales rewrite the same pages, so a longer log means fewer of them to copy back. */
export const LOG_PAGES = 8000;

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** A backup copies whole pages, so what was erased must not linger in them. */
function leaveNoTraces(file: Sqlite.Database): void {
  file.pragma('secure_delete = ON');
  if (file.pragma('user_version', { simple: true })) return;
  try {
    // Once, for what 0.1 erased.
    file.exec(
      'vacuum; pragma user_version = 1; pragma wal_checkpoint(truncate)',
    );
  } catch {
    // A disk too full for it must not keep the shop shut. The next start tries again.
  }
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  leaveNoTraces(file);
  // Savepoints keep the pages that they may have to restore here.
  file.pragma('temp_store = MEMORY');
  file.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  // A commit that split a page walks the whole cache, so better-sqlite3's 16 MB
  // cost more than they save. This is SQLite's own default.
  file.pragma('cache_size = -2000');
  return {
    createDriver: () => new SqliteDriver(file),
    createAdapter: () => new AtomicMigrationsAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
