import type { Insertable } from 'kysely';

import { batches } from './batches';
import { preparedWrite } from './prepared';
import type { Db, Tables } from './tables';

type Insert = (db: Db, rows: never[]) => Promise<unknown>;

/** Few enough that every length of batch stays prepared. */
const AT_ONCE = 10;

const inserts = new Map<keyof Tables, Insert>();

function insertInto(table: keyof Tables): Insert {
  const insert: Insert =
    inserts.get(table) ??
    preparedWrite((db, rows) => db.insertInto(table).values(rows));
  inserts.set(table, insert);
  return insert;
}

/** Adds any number of rows of text and numbers, without building their SQL again. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const insert = insertInto(table);
  for (const batch of batches(rows, AT_ONCE))
    await insert(db, batch as never[]);
}
