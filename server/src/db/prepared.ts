import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  PostgresAdapter,
  type QueryResult,
  sql,
  type SqlBool,
} from 'kysely';

import type { Db } from './tables';

type Values = Record<string, string | number | null | readonly string[]>;

/** Holds the place of a named value in a query that is built once. */
class Placeholder {
  constructor(
    readonly name: string | number,
    readonly isList = false,
  ) {}
}

/** What a prepared query is built from. It never sees the values themselves. */
export interface Params<Input> {
  value<Name extends keyof Input & (string | number)>(
    name: Name,
  ): Expression<Input[Name]>;
  /** The column is one of the values in this list. */
  among(column: string, list: keyof Input & string): Expression<SqlBool>;
}

const notText = () => {
  throw new TypeError('A placeholder is not its value: pass the text whole');
};

const paramsFor = <Input>(postgres: boolean): Params<Input> => ({
  value: name =>
    Object.assign(sql.val(new Placeholder(name)).$castTo<never>(), {
      [Symbol.toPrimitive]: notText,
    }),
  among(column, name) {
    const list = new Placeholder(name, !postgres);
    return postgres
      ? sql`${sql.ref(column)} = any(${list})`
      : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
  },
});

/** The names under which PostgreSQL keeps each statement's plan, by its SQL. */
export const statementNames = new Map<string, string>();

function nameStatement(text: string) {
  // Every connection holds each plan for good, so rare long ones go without.
  if (text.length > 2500 || statementNames.size >= 200) return;
  if (!statementNames.has(text)) {
    statementNames.set(text, `prepared_${statementNames.size}`);
  }
}

export type Prepared<Input, Row> = (
  db: Db,
  input: Input,
) => Promise<QueryResult<Row>>;

/** A query of a sale's path, where building it would cost more than running it. */
export function prepared<Input extends Values, Row>(
  build: (db: Db, params: Params<Input>) => Compilable<Row>,
): Prepared<Input, Row> {
  const byEngine = new Map<boolean, CompiledQuery<Row>>();
  return (db, input) => {
    const executor = db.getExecutor();
    const postgres = executor.adapter instanceof PostgresAdapter;
    let built = byEngine.get(postgres);
    if (!built) {
      built = build(db, paramsFor(postgres)).compile();
      byEngine.set(postgres, built);
      if (postgres) nameStatement(built.sql);
    }
    const parameters = built.parameters.map(each => {
      if (!(each instanceof Placeholder)) return each;
      const value = input[each.name];
      if (value === undefined) throw new Error(`No value for ${each.name}`);
      return each.isList ? JSON.stringify(value) : value;
    });
    const { query, queryId } = built;
    return executor.executeQuery({
      sql: built.sql,
      query,
      queryId,
      parameters,
    });
  };
}
