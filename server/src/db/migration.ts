import type { Engine } from '../context';

/**
 * SQL statements for both engines, in snake_case. Use `text` (also for ids,
 * ISO instants, days and JSON), `integer` (also for 0 or 1), `bigint` (sums,
 * versions), `double precision` (percentages) and `bytea`.
 */
export type Migration = (engine: Engine) => string[];

/**
 * Triggers that refuse every update and delete. Rows can go only after their
 * shop has, and only a practice shop can go.
 */
export function appendOnly(engine: Engine, table: string): string[] {
  const shopExists = 'exists (select 1 from shops where id = old.shop_id)';
  const statements = [
    ...refuse(engine, table, 'update', 'true'),
    ...refuse(engine, table, 'delete', shopExists),
  ];
  if (engine === 'sqlite') return statements;
  return [...statements, ...refuse(engine, table, 'truncate', 'true')];
}

/** A trigger that refuses a kind of change whenever a condition holds. */
export function refuse(
  engine: Engine,
  table: string,
  change: 'update' | 'delete' | 'truncate',
  condition: string,
): string[] {
  const name = `${table}_no_${change}`;
  const message = `${table} is append-only`;
  if (engine === 'sqlite') {
    return [
      `create trigger ${name} before ${change} on ${table} when ${condition}
       begin select raise(abort, '${message}'); end`,
    ];
  }
  return [
    `create function ${name}() returns trigger language plpgsql as $$
     begin
       if ${condition} then raise exception '${message}'; end if;
       return ${change === 'update' ? 'new' : 'old'};
     end $$`,
    `create trigger ${name} before ${change} on ${table}
     for each ${change === 'truncate' ? 'statement' : 'row'} execute function ${name}()`,
  ];
}
