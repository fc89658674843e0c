import type { Plan } from '@consign/domain/plans/plans';

import type { Sql } from './database';

interface Meta {
  deviceId: string;
  deviceNumber: number;
  skuCounter: number;
  cursor: number;
  /** After a restore: the time of the backup. */
  lostSince: string;
  /** How far the download of what is in stock has come. It ends when `after` is null. */
  stock: { stockAt: number; after: string | null };
  /** Set once the first sync has reached its last page. */
  filled: true;
  plan: Plan;
  /** What to add to the device's clock to get the server's. */
  clockOffset: number;
  /** The server's time when it last sent a change. */
  heardAt: number;
  /** Register lines up to this `n` can be searched. */
  linesIndexed: number;
}

export async function readMeta<Name extends keyof Meta>(
  db: Sql,
  name: Name,
): Promise<Meta[Name] | null> {
  const row = await db.first<{ value: string }>(
    'SELECT value FROM meta WHERE name = ?',
    [name],
  );
  return row && JSON.parse(row.value);
}

export const writeMeta = <Name extends keyof Meta>(
  db: Sql,
  name: Name,
  value: Meta[Name],
): Promise<void> =>
  db.run('INSERT OR REPLACE INTO meta VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
