import type { Hold } from '@consign/domain/holds/schemas';
import type { Promotion } from '@consign/domain/promotions/schemas';

import { selectRecords, type Sql } from './database';

/** Ended ones too, which reference prices need. */
export const selectPromotions = (db: Sql): Promise<Promotion[]> =>
  selectRecords(db, 'SELECT data FROM promotions ORDER BY id');

async function holdWith(db: Sql, column: 'id' | 'code', value: string) {
  const query = `SELECT data FROM holds WHERE ${column} = ?`;
  return (await selectRecords<Hold>(db, query, [value]))[0] ?? null;
}

export const getHold = (db: Sql, id: string): Promise<Hold | null> =>
  holdWith(db, 'id', id);

export const findHoldByCode = (db: Sql, code: string): Promise<Hold | null> =>
  holdWith(db, 'code', code);
