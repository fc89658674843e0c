import { statSync } from 'node:fs';

import type Sqlite from 'better-sqlite3';
import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
} from 'kysely';
import pLimit from 'p-limit';

const CACHED_STATEMENTS = 500;
const LONGEST_CACHED_SQL = 8000;

/** Transactions that go to disk together. */
class Batch {
  members = 0;
  succeed = (): void => {};
  fail = (_error: unknown): void => {};
  readonly durable = new Promise<void>((resolve, reject) => {
    this.succeed = resolve;
    this.fail = reject;
  });
}

/**
 * Kysely's own driver prepares every statement anew and syncs the disk for
 * each transaction. Here, those that arrive in one turn of the event loop are
 * savepoints of one real transaction. Nobody, not even a reader, gets a result
 * before what it rests on is on disk.
 */
export class SqliteDriver implements DatabaseConnection, Driver {
  readonly #statements = new Map<string, Sqlite.Statement>();
  readonly #inode: number;
  readonly #oneAtATime = pLimit(1);
  #release = (): void => {};
  #batch: Batch | undefined;

  constructor(private readonly file: Sqlite.Database) {
    this.#inode = statSync(file.name).ino;
  }

  #prepare(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (statement) return statement;
    statement = this.file.prepare(sql);
    if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear();
    if (sql.length <= LONGEST_CACHED_SQL) this.#statements.set(sql, statement);
    return statement;
  }

  #run(sql: string): void {
    this.#prepare(sql).run();
  }

  async executeQuery<R>({
    sql,
    parameters,
  }: CompiledQuery): Promise<QueryResult<R>> {
    try {
      const statement = this.#prepare(sql);
      if (statement.reader) return { rows: statement.all(parameters) as R[] };
      const { changes } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    } catch (error) {
      // After a full disk or an I/O error, SQLite rolls everything back by itself.
      if (!this.file.inTransaction) this.#abandonBatch(error);
      throw error;
    }
  }

  streamQuery(): never {
    throw new Error('A stream would hold the only connection: read in pages');
  }

  async init(): Promise<void> {}

  /** There is one connection, so its users take turns. */
  acquireConnection(): Promise<DatabaseConnection> {
    return new Promise(acquired => {
      void this.#oneAtATime(
        () =>
          new Promise<void>(release => {
            this.#release = release;
            acquired(this);
          }),
      );
    });
  }

  async releaseConnection(): Promise<void> {
    this.#release();
    await this.#batch?.durable;
  }

  async beginTransaction(): Promise<void> {
    if (this.#batch) {
      this.#run('savepoint member');
    } else {
      this.#run('begin immediate');
      this.#batch = new Batch();
      // Its first member may be gone, and leave nobody to hear of a failure.
      this.#batch.durable.catch(() => {});
    }
    this.#batch.members += 1;
  }

  async commitTransaction(): Promise<void> {
    if (!this.#batch) throw new Error('The transaction was rolled back');
    if (this.#batch.members > 1) this.#run('release member');
    else setImmediate(() => void this.#commitBatch());
  }

  async rollbackTransaction(): Promise<void> {
    if (this.#batch?.members === 1) {
      this.#abandonBatch(undefined);
    } else if (this.#batch) {
      this.#run('rollback to member');
      this.#run('release member');
    }
  }

  #abandonBatch(error: unknown): void {
    this.#batch?.fail(error);
    this.#batch = undefined;
    if (this.file.inTransaction) this.#run('rollback');
  }

  async #commitBatch(): Promise<void> {
    await this.acquireConnection();
    try {
      if (!this.#batch) return;
      // SQLite would go on writing to a deleted file, and lose it all at the next start.
      if (
        statSync(this.file.name, { throwIfNoEntry: false })?.ino !== this.#inode
      ) {
        throw Object.assign(
          new Error('The database file was moved or deleted'),
          { code: 'SQLITE_CANTOPEN' },
        );
      }
      this.#run('commit');
      this.#batch.succeed();
      this.#batch = undefined;
    } catch (error) {
      this.#abandonBatch(error);
    } finally {
      this.#release();
    }
  }

  async destroy(): Promise<void> {
    await this.#commitBatch();
    this.file.close();
  }
}
