import { sql } from 'kysely';

import type { ConsignorSummary } from '@consign/domain/consignors/schemas';
import type { Balance } from '@consign/domain/ledger/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { fold } from '@consign/domain/text/words';

import type { Db } from '../../db/tables';

const nothing: Balance = { dueLater: 0, toPay: 0 };

/** Of those who have unpaid entries. It reads only the index of these. */
export async function balancesByConsignor(
  db: Db,
  shopId: string,
  today: string,
  onlyId?: string,
): Promise<Map<string, Balance>> {
  const rows = await db
    .selectFrom('ledgerEntries')
    .select([
      'consignorId',
      sql<number>`sum(amount)`.as('owed'),
      sql<number>`sum(case when due_date <= ${today} then amount else 0 end)`.as(
        'toPay',
      ),
    ])
    .where('shopId', '=', shopId)
    .where('payoutId', 'is', null)
    .$if(onlyId !== undefined, query =>
      query.where('consignorId', '=', onlyId ?? ''),
    )
    .groupBy('consignorId')
    .execute();
  return new Map(
    rows.map(({ consignorId, owed, toPay }) => [
      consignorId,
      { dueLater: owed - toPay, toPay },
    ]),
  );
}

export async function balanceOf(
  db: Db,
  shopId: string,
  today: string,
  consignorId: string,
): Promise<Balance> {
  const balances = await balancesByConsignor(db, shopId, today, consignorId);
  return balances.get(consignorId) ?? nothing;
}

/** One consignor's debt does not lessen what the others are to be paid. */
export const totalBalance = (balances: readonly Balance[]): Balance => ({
  dueLater: sum(balances.map(balance => balance.dueLater)),
  toPay: sum(balances.map(balance => Math.max(balance.toPay, 0))),
});

/** Every consignor, by name. */
export async function consignorSummaries(
  db: Db,
  shopId: string,
  today: string,
): Promise<ConsignorSummary[]> {
  const balances = await balancesByConsignor(db, shopId, today);
  const people = await db
    .selectFrom('consignors')
    .select(['id', 'number', 'name'])
    .where('shopId', '=', shopId)
    .execute();
  return people
    .map(person => ({ key: `${fold(person.name)} ${person.id}`, person }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ person }) => ({
      ...person,
      ...(balances.get(person.id) ?? nothing),
    }));
}
