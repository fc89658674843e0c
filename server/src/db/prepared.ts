import type {
  Compilable,
  CompiledQuery,
  DatabaseConnection,
  QueryResult,
} from 'kysely';

import type { Db } from './tables';

const MOST_SHAPES = 50;

/** Stands for the nth value of the input while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/** Lists an input's values, and apart from them its shape: all the rest. */
function takeApart(input: unknown, shape: unknown[], values: unknown[]): void {
  if (typeof input !== 'object' || input === null) {
    if (input === undefined) shape.push(undefined);
    else values.push(input);
    return;
  }
  shape.push('{');
  for (const key in input) {
    shape.push(key);
    takeApart(input[key as keyof object], shape, values);
  }
  shape.push('}');
}

const sameShape = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((step, index) => step === b[index]);

function withSlots(input: unknown, nextSlot: () => Slot): unknown {
  if (input === undefined) return undefined;
  if (typeof input !== 'object' || input === null) return nextSlot();
  if (Array.isArray(input))
    return input.map(inner => withSlots(inner, nextSlot));
  return Object.fromEntries(
    Object.entries(input).map(([key, inner]) => [
      key,
      withSlots(inner, nextSlot),
    ]),
  );
}

/** The short SQL built here, for PostgreSQL: see `borrowed`. */
export const keptStatements = new Map<
  string,
  { name: string; unread: boolean }
>();

function keep({ sql }: CompiledQuery, unread: boolean): void {
  // Every connection holds each plan for good, so rare long ones go without.
  if (sql.length > 2500 || keptStatements.size >= 200) return;
  const known = keptStatements.get(sql);
  if (known) known.unread &&= unread;
  else keptStatements.set(sql, { name: `kept_${keptStatements.size}`, unread });
}

const held = new WeakMap<Db, DatabaseConnection>();

/**
 * During `work`, a SQLite transaction's prepared queries go straight to its
 * connection. Kysely's queue and checks take longer than most of them do.
 */
export async function goingDirect<T>(
  transaction: Db,
  work: () => Promise<T>,
): Promise<T> {
  await transaction
    .getExecutor()
    .provideConnection(async connection => held.set(transaction, connection));
  return work().finally(() => held.delete(transaction));
}

type Build<Input, Row> = (db: Db, input: Input) => Compilable<Row>;

/**
 * A query of a sale's path, where building it costs more than running it. It
 * is built once for each shape of input (its fields and its lists' lengths),
 * so `build` must only pass the input's values on, never test or compute them.
 */
export function prepared<Input, Row>(
  build: Build<Input, Row>,
  unread = false,
): (db: Db, input: Input) => Promise<QueryResult<Row>> {
  const built: { shape: unknown[]; query: CompiledQuery<Row> }[] = [];

  function queryFor(db: Db, input: Input, shape: unknown[]) {
    const known = built.find(each => sameShape(each.shape, shape));
    if (known) return known.query;
    let place = 0;
    const slots = withSlots(input, () => new Slot(place++)) as Input;
    const query = build(db, slots).compile();
    keep(query, unread);
    if (built.push({ shape, query }) > MOST_SHAPES) built.shift();
    return query;
  }

  return (db, input) => {
    const executor = db.getExecutor();
    const shape: unknown[] = [executor.adapter.constructor];
    const values: unknown[] = [];
    takeApart(input, shape, values);
    const { sql, query, queryId, parameters } = queryFor(db, input, shape);
    return (held.get(db) ?? executor).executeQuery({
      sql,
      query,
      queryId,
      parameters: parameters.map(value =>
        value instanceof Slot ? values[value.place] : value,
      ),
    });
  };
}

/** A prepared statement whose result nobody reads, so that nobody need wait for it. */
export const preparedWrite = <Input, Row>(
  build: Build<Input, Row>,
): ((db: Db, input: Input) => Promise<unknown>) => prepared(build, true);
