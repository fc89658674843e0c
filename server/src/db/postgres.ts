import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { statementNames } from './prepared';

// Cents, counts and their sums all fit in a number, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Sends a prepared query under its name, so that it is planned once. */
const withNamedStatements = (client: pg.PoolClient) =>
  ({
    query: (text: string, values: unknown[]) =>
      client.query({ name: statementNames.get(text), text, values }),
    release: () => client.release(),
  }) as unknown as PostgresPoolClient;

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its query; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({
    pool: {
      connect: async () => withNamedStatements(await pool.connect()),
      end: () => pool.end(),
    },
  });
}
