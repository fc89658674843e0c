import type { Clash, Item, ItemFields } from '@consign/domain/items/schemas';

import { LIST, selectRecords, type Sql } from './database';

/** One value of one of this device's edits, beside the piece that did not take it. */
export interface HeldClash {
  id: number;
  item: Item;
  field: keyof ItemFields;
  /** That field alone. */
  own: Partial<ItemFields>;
}

export async function storeClashes(
  tx: Sql,
  clashes: readonly Clash[],
): Promise<void> {
  for (const { itemId, fields } of clashes) {
    for (const [field, value] of Object.entries(fields)) {
      await tx.run('INSERT OR IGNORE INTO clashes VALUES (?, ?, ?)', [
        itemId,
        field,
        JSON.stringify(value),
      ]);
    }
  }
}

/** Of one piece, or of all. */
export const listClashes = (db: Sql, itemId?: string): Promise<HeldClash[]> =>
  selectRecords(
    db,
    `SELECT json_object('id', clashes.rowid, 'item', json(data), 'field', field,
       'own', json_object(field, json(value))) AS data
     FROM clashes CROSS JOIN items ON items.id = item_id
     WHERE item_id = coalesce(?, item_id) ORDER BY clashes.rowid LIMIT 50`,
    [itemId ?? null],
  );

export const dropClash = (tx: Sql, id: number): Promise<void> =>
  tx.run('DELETE FROM clashes WHERE rowid = ?', [id]);

/** A new edit of these fields settles what was listed for them. */
export const settleClashes = (
  tx: Sql,
  itemId: string,
  fields: readonly string[],
): Promise<void> =>
  tx.run(`DELETE FROM clashes WHERE item_id = ? AND field IN ${LIST}`, [
    itemId,
    JSON.stringify(fields),
  ]);
