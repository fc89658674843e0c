import type { Db, Tables } from './tables';

type Keyed = {
  [Name in keyof Tables]: Tables[Name] extends { shopId: string; id: string }
    ? Name
    : never;
}[keyof Tables];

/** A shop's whole row, by its id. */
export const findRow = <Table extends Keyed>(
  db: Db,
  table: Table,
  shopId: string,
  id: string,
): Promise<Tables[Table] | undefined> =>
  db
    // Kysely cannot check a query on a table that is a type parameter.
    .selectFrom(table as 'lots')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .$castTo<Tables[Table]>()
    .executeTakeFirst() as Promise<Tables[Table] | undefined>;
