import type Sqlite from 'better-sqlite3';

import { names } from './snake-case';

type Row = Record<string, unknown>;

const blankRows = new WeakMap<
  Sqlite.Statement,
  { keys: string[]; blank: Row }
>();

/**
 * A statement's rows, with camelCase names. Copying a blank row and filling it
 * from an array is far faster than the library's own objects, renamed.
 */
export function rowsOf(
  statement: Sqlite.Statement,
  parameters: readonly unknown[],
): Row[] {
  let shape = blankRows.get(statement);
  if (!shape) {
    const keys = statement
      .raw()
      .columns()
      .map(column => names.inCode(column.name));
    shape = { keys, blank: Object.fromEntries(keys.map(key => [key, null])) };
    blankRows.set(statement, shape);
  }
  const { keys, blank } = shape;
  return (statement.all(parameters) as unknown[][]).map(values => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
