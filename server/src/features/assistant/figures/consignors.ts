import { type Expression, sql, type SqlBool } from 'kysely';

import type { Grouping, Query } from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';

import { balancesByConsignor, totalBalance } from '../../consignors/balances';
import { inDays } from '../../sales/reports';
import type { Scope } from '../scope';

/** By consignor, as the Consignors screen adds them up. */
export async function ledgerTallies(
  { db, shop, today }: Scope,
  { measure, filters }: Query,
): Promise<Tally[]> {
  const [first, second] = filters.consignor ?? [];
  const balances = await balancesByConsignor(
    db,
    shop.id,
    today,
    second ? undefined : first?.id,
  );
  return [...balances]
    .filter(([id]) => filters.consignor?.some(named => named.id === id) ?? true)
    .map(([key, balance]) => {
      const { dueLater, toPay } =
        first && !second ? balance : totalBalance([balance]);
      return {
        key,
        label: '',
        top:
          (measure === 'toPay' ? 0 : dueLater) +
          (measure === 'dueLater' ? 0 : toPay),
        per: 0,
      };
    });
}

/** The payouts that a query is about. One that the bank rejected was never paid. */
export function payoutsIn(
  { shop }: Scope,
  { period, filters: { consignor, method } }: Query,
): Expression<SqlBool> {
  const conditions = [
    sql`shop_id = ${shop.id} and reopened_at is null`,
    inDays({ ...period }),
    consignor &&
      sql`consignor_id in (${sql.join(consignor.map(({ id }) => id))})`,
    method && sql`method in (${sql.join(method)})`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

const payoutKeys: Partial<Record<Grouping, string>> = {
  consignor: 'consignor_id',
  method: 'method',
  day: 'day',
};

export async function payoutTallies(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  const key = (by && payoutKeys[by]) ?? `''`;
  const top = query.measure === 'payoutCount' ? 'count(*)' : 'sum(amount)';
  const { rows } = await sql<Tally>`
    select ${sql.raw(key)} as key, '' as label, ${sql.raw(top)} as top, 0 as per
    from payouts where ${payoutsIn(scope, query)} group by 1`.execute(scope.db);
  return rows;
}
