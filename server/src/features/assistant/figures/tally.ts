import { methodName } from '@consign/domain/assistant/names';
import {
  type Grouping,
  measures,
  type Method,
  type Named,
  type Query,
} from '@consign/domain/assistant/query';
import { mergeTallies, type Tally } from '@consign/domain/assistant/tallies';
import { conditionNames } from '@consign/domain/items/names';

import type { Scope } from '../scope';
import { brandNames } from '../shop-names';

import { ledgerTallies, payoutTallies } from './consignors';
import { pieceTallies } from './pieces';
import { salesTallies } from './sales';
import { shopTallies } from './shop';

const sources = {
  sales: salesTallies,
  stock: pieceTallies,
  entries: pieceTallies,
  ledger: ledgerTallies,
  payouts: payoutTallies,
  shop: shopTallies,
};

/** A query's sums: one tally for each group. Of the groupings in time, only `day` is taken. */
export async function tally(
  scope: Scope,
  query: Query,
  by?: Grouping,
): Promise<Tally[]> {
  return mergeTallies(
    await sources[measures[query.measure].source](scope, query, by),
  );
}

const byId = (list: Named[]) =>
  Object.fromEntries(list.map(({ id, name }) => [id, name]));

async function labelsFor(
  { db, shop, names, i18n }: Scope,
  by: Grouping,
  keys: string[],
): Promise<Record<string, string>> {
  if (by === 'customer') {
    const rows = await db
      .selectFrom('customers')
      .select(['key', 'name', 'email'])
      .where('shopId', '=', shop.id)
      .where('key', 'in', ['', ...keys])
      .execute();
    return byId(
      rows.map(({ key, name, email }) => ({ id: key, name: name || email })),
    );
  }
  if (by === 'brand') return byId(await brandNames(db, shop.id, keys));
  if (by === 'method')
    return byId(keys.map(id => ({ id, name: methodName(i18n, id as Method) })));
  if (by === 'condition') return conditionNames(i18n);
  if (by === 'ownership')
    return { own: i18n.t('Own'), consigned: i18n.t('Consigned') };
  if (by === 'hour')
    return byId(
      keys.map(hour => ({
        id: hour,
        name: i18n.t('{hour}:00 to {hour}:59', { hour }),
      })),
    );
  return by === 'consignor' || by === 'staff' || by === 'supplier'
    ? byId(names[by])
    : {};
}

const unknownLabels = ({ i18n }: Scope): Partial<Record<Grouping, string>> => ({
  staff: i18n.t('Former staff'),
  consignor: i18n.t('Another shop’s consignor'),
});

/** Names the groups that will be shown. */
export async function labelled(
  scope: Scope,
  by: Grouping,
  tallies: Tally[],
): Promise<Tally[]> {
  const labels = new Map(
    Object.entries(
      await labelsFor(
        scope,
        by,
        tallies.map(({ key }) => key),
      ),
    ),
  );
  return tallies.map(found => ({
    ...found,
    label:
      found.label ||
      (labels.get(found.key) ?? unknownLabels(scope)[by] ?? found.key),
  }));
}
