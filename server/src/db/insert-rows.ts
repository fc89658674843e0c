import type { Insertable, Updateable } from 'kysely';

import { batches } from './batches';
import { type Params, type Prepared, prepared } from './prepared';
import type { Db, Tables } from './tables';

type Row = Record<string | number, string | number | null>;

/** Few enough that every length of batch stays prepared. */
const AT_ONCE = 10;

const statements = new Map<string, Prepared<Row, unknown>>();

/** One statement for each table and set of columns, whose values go by position. */
function run(
  db: Db,
  shape: string,
  values: unknown[],
  build: Parameters<typeof prepared<Row, unknown>>[0],
) {
  let statement = statements.get(shape);
  if (!statement) statements.set(shape, (statement = prepared(build)));
  return statement(db, values as unknown as Row);
}

/** The columns that a row sets, and their values in the same order. */
function given(row: object) {
  const [columns, values]: [string[], unknown[]] = [
    Object.keys(row),
    Object.values(row),
  ];
  if (!values.includes(undefined)) return { columns, values };
  const isGiven = (_: unknown, at: number) => values[at] !== undefined;
  return { columns: columns.filter(isGiven), values: values.filter(isGiven) };
}

const placed = (params: Params<Row>, columns: string[], first = 0) =>
  Object.fromEntries(
    columns.map((name, at) => [name, params.value(first + at)]),
  );

/**
 * Adds any number of rows of text and numbers, without building their SQL
 * again. Gives how many went in, which is all unless `skipKnown` is set.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  { skipKnown = false } = {},
): Promise<number> {
  let added = 0;
  for (const batch of batches(rows as readonly object[] as Row[], AT_ONCE)) {
    const [first = {}, ...others] = batch;
    const { columns, values } = given(first);
    for (const row of others) {
      for (const name in row) {
        if (first[name] === undefined && row[name] !== undefined) {
          throw new Error(`Only some rows of ${table} have ${name}`);
        }
      }
      for (const name of columns) values.push(row[name]);
    }
    const shape = `insert ${table} ${batch.length} ${skipKnown} ${columns.join()}`;
    const result = await run(db, shape, values, (on, params) => {
      const insert = on
        .insertInto(table)
        .values(
          batch.map((_, n) =>
            placed(params, columns, n * columns.length),
          ) as [],
        );
      return skipKnown ? insert.onConflict(clash => clash.doNothing()) : insert;
    });
    added += Number(result.numAffectedRows);
  }
  return added;
}

/** Changes the rows whose columns equal `where`, and gives how many there were. */
export async function updateRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  where: Partial<Tables[Table]>,
  changes: Updateable<Tables[Table]>,
): Promise<number> {
  const keys = Object.keys(where);
  const { columns, values: changed } = given(changes);
  const values = [...Object.values(where), ...changed];
  const shape = `update ${table} ${keys.join()} ${columns.join()}`;
  const result = await run(db, shape, values, (on, params) =>
    on
      // Kysely cannot check a query on a table that is a type parameter.
      .updateTable(table as 'lots')
      .set(placed(params, columns, keys.length))
      .where(({ and }) => and(placed(params, keys))),
  );
  return Number(result.numAffectedRows);
}
