import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

const CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 8000;

/** Kysely's own driver prepares every statement anew and begins deferred. */
class SqliteConnection implements DatabaseConnection, Driver {
  readonly #statements = new Map<string, Sqlite.Statement>();
  #queue: Promise<void> = Promise.resolve();
  #release = (): void => {};

  constructor(private readonly file: Sqlite.Database) {}

  #prepare(sql: string): Sqlite.Statement {
    const statement = this.#statements.get(sql) ?? this.file.prepare(sql);
    if (sql.length > LONGEST_CACHED_SQL) return statement;
    if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear();
    this.#statements.set(sql, statement);
    return statement;
  }

  async executeQuery<R>({
    sql,
    parameters,
  }: CompiledQuery): Promise<QueryResult<R>> {
    const statement = this.#prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as R[] };
    const { changes } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes) };
  }

  streamQuery(): never {
    throw new Error('A stream would hold the only connection: read in pages');
  }

  async init(): Promise<void> {}

  /** There is one connection, so its users take turns. */
  async acquireConnection(): Promise<DatabaseConnection> {
    const ahead = this.#queue;
    let release = (): void => {};
    this.#queue = new Promise(resolve => (release = resolve));
    await ahead;
    this.#release = release;
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.#release();
  }

  async beginTransaction(): Promise<void> {
    this.#prepare('begin immediate').run();
  }

  async commitTransaction(): Promise<void> {
    this.#prepare('commit').run();
  }

  async rollbackTransaction(): Promise<void> {
    // After a full disk or an I/O error, SQLite has rolled back by itself.
    if (this.file.inTransaction) this.#prepare('rollback').run();
  }

  async destroy(): Promise<void> {
    this.file.close();
  }
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  return {
    createDriver: () => new SqliteConnection(file),
    createAdapter: () => new AtomicMigrationsAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
