import type { Compilable, CompiledQuery, QueryResult } from 'kysely';

import type { Db } from './tables';

const MOST_SHAPES = 100;

/** Stands for the nth value of the input while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/** One step in a tree of the shapes seen so far. A whole shape ends at its query. */
class Shape<Row> {
  query?: CompiledQuery<Row>;
  readonly #next = new Map<unknown, Shape<Row>>();

  after(step: unknown): Shape<Row> {
    let next = this.#next.get(step);
    if (!next) this.#next.set(step, (next = new Shape()));
    return next;
  }

  /** Follows all of the input but its values, which it collects. */
  follow(input: unknown, values: unknown[]): Shape<Row> {
    if (input === undefined) return this.after(undefined);
    if (typeof input !== 'object' || input === null) {
      values.push(input);
      return this.after(Slot);
    }
    const fields = input as Record<string, unknown>;
    let shape = this.after('{');
    for (const key of Object.keys(fields))
      shape = shape.after(key).follow(fields[key], values);
    return shape.after('}');
  }
}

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

/**
 * A query of a sale's path, where building it costs more than running it. It
 * is built once for each shape of input (its fields and its lists' lengths),
 * so `build` must only pass the input's values on, never test or compute them.
 */
export function prepared<Input, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<QueryResult<Row>> {
  let shapes = new Shape<Row>();
  let count = 0;
  return (db, input) => {
    const values: unknown[] = [];
    const engine = db.getExecutor().adapter.constructor;
    const shape = shapes.after(engine).follow(input, values);
    if (!shape.query) {
      let place = 0;
      shape.query = build(
        db,
        withSlots(input, () => new Slot(place++)) as Input,
      ).compile();
      if (++count % MOST_SHAPES === 0) shapes = new Shape();
    }
    const { query } = shape;
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? values[value.place] : value,
    );
    return db.executeQuery({ ...query, parameters });
  };
}
