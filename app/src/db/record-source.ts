import { selectRecords, type Sql, type SqlValue } from './database';

/** A filtered, sorted list of one of the device's tables. */
export interface RecordSource {
  table: 'items' | 'register_lines';
  where: string;
  params: SqlValue[];
  orderBy: string;
  /** The record as JSON, if it is more than the `data` column. */
  record?: string;
}

export type Clause = [sql: string, ...params: SqlValue[]];

export const itemsWhere = (
  ...clauses: (Clause | false | '' | undefined)[]
): RecordSource => {
  const given = clauses.filter(clause => Array.isArray(clause));
  return {
    table: 'items',
    where: given.map(([sql]) => sql).join(' AND ') || 'true',
    params: given.flatMap(([, ...params]) => params),
    orderBy: 'created_at DESC, n DESC',
  };
};

export async function countRecords(
  db: Sql,
  { table, where, params }: RecordSource,
): Promise<number> {
  const row = await db.first<{ count: number }>(
    `SELECT count(*) AS count FROM ${table} WHERE ${where}`,
    params,
  );
  return row?.count ?? 0;
}

/** Skips through an index alone, and reads only the records that it keeps. */
export const readRecords = <T>(
  db: Sql,
  { table, where, params, orderBy, record = 'data' }: RecordSource,
  limit: number,
  offset = 0,
): Promise<T[]> =>
  selectRecords<T>(
    db,
    `SELECT ${record} AS data FROM ${table} WHERE n IN
       (SELECT n FROM ${table} WHERE ${where} ORDER BY ${orderBy} LIMIT ? OFFSET ?)
     ORDER BY ${orderBy}`,
    [...params, limit, offset],
  );
