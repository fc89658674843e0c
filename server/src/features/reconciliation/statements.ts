import { createHash, randomUUID } from 'node:crypto';

import { badInput, notFound } from '@consign/domain/api/refusal';
import { maskCardNumbers } from '@consign/domain/card-devices/card-numbers';
import { reconciliationReasons as reasons } from '@consign/domain/reconciliation/reasons';
import type { StatementRow } from '@consign/domain/reconciliation/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

const MAX_STATEMENTS = 40;

export interface Statement {
  id: string;
  name: string;
  rows: StatementRow[];
}

const ofMonth = (db: Db, shopId: string, period: string) =>
  db
    .selectFrom('cardStatements')
    .where('shopId', '=', shopId)
    .where('period', '=', period);

export async function readStatements(
  db: Db,
  shopId: string,
  period: string,
): Promise<Statement[]> {
  const saved = await ofMonth(db, shopId, period)
    .select(['id', 'name', 'entries'])
    .orderBy('createdAt')
    .execute();
  return saved.map(({ id, name, entries }) => ({
    id,
    name,
    rows: JSON.parse(entries) as StatementRow[],
  }));
}

/** Of what the rows say, so that a file that was sorted or saved again is known. */
function hashOf(rows: readonly StatementRow[]): string {
  const lines = rows.map(({ day, time, amount, reference, fee }) =>
    JSON.stringify([day, time, amount, reference, fee]),
  );
  return createHash('sha256').update(lines.sort().join()).digest('hex');
}

export async function saveStatement(
  { db, shopId, now }: ShopWrite,
  { period, name, rows }: Omit<Statement, 'id'> & { period: string },
): Promise<void> {
  const hash = hashOf(rows);
  const loaded = await readStatements(db, shopId, period);
  const isSame = (other: Statement) =>
    other.rows.length === rows.length && hashOf(other.rows) === hash;
  if (loaded.some(isSame)) return;
  if (loaded.length >= MAX_STATEMENTS) {
    throw badInput(reasons.tooManyStatements({ most: MAX_STATEMENTS }));
  }
  await db
    .insertInto('cardStatements')
    .values({
      shopId,
      id: randomUUID(),
      period,
      name: maskCardNumbers(name),
      entries: JSON.stringify(rows),
      hash,
      createdAt: now,
    })
    .execute();
}

export async function deleteStatement(
  { db, shopId }: ShopWrite,
  id: string,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('cardStatements')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw notFound(reasons.statementNotFound());
}
