import { sql } from 'kysely';

import type { Grouping, Query } from '@consign/domain/assistant/query';
import type { Tally } from '@consign/domain/assistant/tallies';

import { balancesByConsignor, totalBalance } from '../../consignors/balances';
import { inDays } from '../../sales/reports';
import type { Scope } from '../scope';

import { allOf, type Condition, oneOf, tallyRows } from './sql-parts';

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

/** A payout that the bank rejected was never paid. */
export const payoutConditions = ({ period, filters }: Query): Condition =>
  allOf([
    sql`reopened_at is null`,
    inDays({ ...period }),
    oneOf('consignor_id', filters.consignor),
    oneOf('method', filters.method),
  ]);

const payoutKeys: Partial<Record<Grouping, string>> = {
  consignor: 'consignor_id',
  method: 'method',
  day: 'day',
};

export const payoutTallies = (
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> =>
  tallyRows(scope, {
    table: 'payouts',
    where: payoutConditions(query),
    top: query.measure === 'payoutCount' ? 'count(*)' : 'sum(amount)',
    per: '0',
    key: by && payoutKeys[by],
  });
