import pLimit from 'p-limit';

export type SqlValue = string | number | null | Uint8Array;

/** What a SQLite binding must offer. One statement a call. */
export interface SqlDriver {
  execute(sql: string, params: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
}

export interface LocalDb extends Sql {
  /** Inside, use only `tx`: the database itself waits for the commit. */
  transaction<T>(
    work: (tx: Sql) => Promise<T>,
    /** `readsJoin` is for long work whose every step is fit to be seen: reads do not wait for it. */
    options?: { readsJoin?: boolean },
  ): Promise<T>;
  close(): Promise<void>;
}

const sqlOver = (execute: SqlDriver['execute']): Sql => ({
  all: async (sql, params = []) => (await execute(sql, params)) as never,
  first: async (sql, params = []) =>
    ((await execute(sql, params))[0] ?? null) as never,
  run: async (sql, params = []) => void (await execute(sql, params)),
});

/** Queues all access, or a statement would join someone else's transaction. */
export function createLocalDb(driver: SqlDriver): LocalDb {
  const inTurn = pLimit(1);
  const tx = sqlOver(driver.execute);
  const queued = sqlOver((sql, params) =>
    inTurn(() => driver.execute(sql, params)),
  );
  let reader = queued;
  return {
    all: (sql, params) => reader.all(sql, params),
    first: (sql, params) => reader.first(sql, params),
    run: queued.run,
    transaction: (work, { readsJoin } = {}) =>
      inTurn(async () => {
        await tx.run('BEGIN IMMEDIATE');
        if (readsJoin) reader = tx;
        try {
          const result = await work(tx);
          await tx.run('COMMIT');
          return result;
        } catch (error) {
          // After some faults, such as a full disk, SQLite has already rolled back.
          await tx.run('ROLLBACK').catch(() => {});
          throw error;
        } finally {
          reader = queued;
        }
      }),
    close: () => inTurn(driver.close),
  };
}

/** The records in the `data` column of a query's rows. */
export async function selectRecords<T>(
  db: Sql,
  sql: string,
  params?: SqlValue[],
): Promise<T[]> {
  const rows = await db.all<{ data: string }>(sql, params);
  return rows.map(row => JSON.parse(row.data) as T);
}

/** Stands for a list in a query; its parameter is the list as JSON. */
export const LIST = '(SELECT value FROM json_each(?))';
