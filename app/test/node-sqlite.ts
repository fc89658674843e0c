import Database from 'better-sqlite3';

import type { SqlDriver } from '../src/db/database';

/** The device's SQLite, for tests in Node: a path, or a database's bytes. */
export function nodeSqlite(file: string | Buffer = ':memory:'): SqlDriver {
  const db = new Database(file);
  return {
    async execute(sql, params) {
      const statement = db.prepare(sql);
      const values = params.map(value =>
        typeof value === 'number' && Number.isInteger(value)
          ? BigInt(value)
          : value,
      );
      if (statement.reader) return statement.all(...values);
      statement.run(...values);
      return [];
    },
    close: async () => void db.close(),
  };
}
