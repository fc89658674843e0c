import {
  methodNames,
  ownershipNames,
} from '@consign/domain/assistant/describe';
import {
  type Grouping,
  measures,
  type Named,
  type Query,
} from '@consign/domain/assistant/query';
import { mergeTallies, type Tally } from '@consign/domain/assistant/tallies';
import { conditionNames } from '@consign/domain/items/names';
import { english } from '@consign/domain/language/translator';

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
  { db, shop, names }: Scope,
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
  if (by === 'method') return methodNames;
  if (by === 'condition') return conditionNames(english);
  if (by === 'ownership') return ownershipNames;
  if (by === 'hour')
    return byId(
      keys.map(hour => ({ id: hour, name: `${hour}:00 to ${hour}:59` })),
    );
  return by === 'consignor' || by === 'staff' || by === 'supplier'
    ? byId(names[by])
    : {};
}

const unknownLabels: Partial<Record<Grouping, string>> = {
  staff: 'Former staff',
  consignor: 'Another shop’s consignor',
};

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
      found.label || (labels.get(found.key) ?? unknownLabels[by] ?? found.key),
  }));
}
