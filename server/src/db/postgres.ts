import {
  type Dialect,
  type IdentifierNode,
  PostgresDialect,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';

import { borrowed } from './postgres-client';
import { names } from './snake-case';

// Cents, counts and their sums all fit in a number, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

class Compiler extends PostgresQueryCompiler {
  protected override visitIdentifier(node: IdentifierNode): void {
    super.visitIdentifier(names.inSql(node));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): Compiler {
    return new Compiler();
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
  // A dropped connection fails its query; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new SnakeCaseDialect({
    pool: {
      connect: async () => borrowed(await pool.connect()),
      end: () => pool.end(),
    },
  });
}
