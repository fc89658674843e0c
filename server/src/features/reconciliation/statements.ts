import { createHash, randomUUID } from 'node:crypto';

import { badInput, notFound } from '@consign/domain/api/refusal';
import { maskCardNumbers } from '@consign/domain/card-devices/card-numbers';
import { reconciliationReasons as reasons } from '@consign/domain/reconciliation/reasons';
import type { StatementRow } from '@consign/domain/reconciliation/schemas';
import { eachInSteps } from '@consign/domain/reconciliation/steps';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';
import { letOthersRun } from '../../let-others-run';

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
  const statements: Statement[] = [];
  for (const { id, name, entries } of saved) {
    await letOthersRun();
    statements.push({ id, name, rows: JSON.parse(entries) as StatementRow[] });
  }
  await letOthersRun();
  return statements;
}

/** Of what the rows say, so that a file that was sorted or saved again is known. */
async function hashOf(rows: readonly StatementRow[]): Promise<string> {
  const lines: string[] = [];
  await eachInSteps(
    rows,
    letOthersRun,
    ({ day, time, amount, reference, fee }) =>
      lines.push(JSON.stringify([day, time, amount, reference, fee])),
  );
  lines.sort();
  await letOthersRun();
  return createHash('sha256').update(lines.join()).digest('hex');
}

interface NewStatement {
  period: string;
  name: string;
  entries: string;
  hash: string;
}

/** The long part of saving, done before the shop is locked. Gives nothing if the month has these rows. */
export async function prepareStatement(
  db: Db,
  shopId: string,
  { period, name, rows }: Omit<Statement, 'id'> & { period: string },
): Promise<NewStatement | undefined> {
  const hash = await hashOf(rows);
  // An earlier release stored another kind of hash.
  for (const other of await readStatements(db, shopId, period)) {
    if (other.rows.length !== rows.length) continue;
    if ((await hashOf(other.rows)) === hash) return undefined;
  }
  await letOthersRun();
  return { period, name, entries: JSON.stringify(rows), hash };
}

export async function saveStatement(
  { db, shopId, now }: ShopWrite,
  { period, name, entries, hash }: NewStatement,
): Promise<void> {
  const loaded = await ofMonth(db, shopId, period).select('hash').execute();
  if (loaded.some(other => other.hash === hash)) return;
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
      entries,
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
