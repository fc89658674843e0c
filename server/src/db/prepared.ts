import type { Compilable, CompiledQuery, QueryResult } from 'kysely';

import type { Db } from './tables';

const MOST_SHAPES = 100;

/** Stands for the nth value of the input while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

/** Collects the input's values, and describes all else about it. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (input === undefined) return '-';
  if (typeof input !== 'object' || input === null) {
    values.push(input);
    return ',';
  }
  let shape = '{';
  for (const [key, inner] of Object.entries(input))
    shape += key + shapeOf(inner, values);
  return `${shape}}`;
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
  const compiled = new Map<string, CompiledQuery<Row>>();
  return (db, input) => {
    const values: unknown[] = [];
    const shape =
      db.getExecutor().adapter.constructor.name + shapeOf(input, values);
    let query = compiled.get(shape);
    if (!query) {
      let place = 0;
      query = build(
        db,
        withSlots(input, () => new Slot(place++)) as Input,
      ).compile();
      if (compiled.size >= MOST_SHAPES) compiled.clear();
      compiled.set(shape, query);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? values[value.place] : value,
    );
    return db.executeQuery({ ...query, parameters });
  };
}
