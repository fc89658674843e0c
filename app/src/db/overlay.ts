import { editFromBase } from '@consign/domain/items/concurrent-edits';
import type { Item, ItemFields } from '@consign/domain/items/schemas';

import { LIST, type Sql } from './database';
import { removeItems, storeItems } from './store-records';

// A piece on screen is the server's copy with the outbox's writes laid over it.

/** With `base`, it is an edit, which leaves alone what others have changed since. */
export type ItemChange = Partial<Item> & { base?: Partial<ItemFields> };

interface Effect {
  item_id: string;
  added: string | null;
  changed: string | null;
  state: string;
}

function withEffect(item: Item | null, effect: Effect): Item | null {
  // A refused piece stays on the device; a refused edit shows no longer.
  if (effect.added) return item ?? JSON.parse(effect.added);
  if (!item || !effect.changed || effect.state === 'refused') return item;
  const { base, ...changed }: ItemChange = JSON.parse(effect.changed);
  if (base)
    return editFromBase(
      item,
      changed,
      base,
      changed.updatedAt ?? item.updatedAt,
    ).item;
  // The server will refuse to move a piece that was sold meanwhile.
  const from =
    changed.status === 'in_stock' ? ['returned', 'written_off'] : ['in_stock'];
  if (changed.status && !from.includes(item.status)) return item;
  return { ...item, ...changed };
}

/** Works these pieces out again, after the outbox or the server's copy changed. */
export async function rebuildItems(
  tx: Sql,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const list = [JSON.stringify(ids)];
  const copies = await tx.all<{ id: string; data: string | null }>(
    `SELECT id, data FROM server_items WHERE id IN ${LIST}`,
    list,
  );
  const effects = await tx.all<Effect>(
    `SELECT item_id, added, changed, state FROM outbox_items
     JOIN outbox ON outbox.id = write_id
     WHERE item_id IN ${LIST} ORDER BY write_id`,
    list,
  );
  const items = new Map<string, Item | null>(
    copies.map(({ id, data }) => [id, data && JSON.parse(data)]),
  );
  for (const effect of effects) {
    items.set(
      effect.item_id,
      withEffect(items.get(effect.item_id) ?? null, effect),
    );
  }
  await storeItems(
    tx,
    [...items.values()].filter(item => item !== null),
  );
  await removeItems(
    tx,
    [...items.keys()].filter(id => !items.get(id)),
  );
  await tx.run(
    `DELETE FROM server_items WHERE id IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM outbox_items WHERE item_id = server_items.id)`,
    list,
  );
}

/** Sets the server's copies aside, before a first write touches these pieces. */
export const keepServerCopies = (
  tx: Sql,
  ids: readonly string[],
): Promise<void> =>
  tx.run(
    `INSERT OR IGNORE INTO server_items
     SELECT value, (SELECT data FROM items WHERE items.id = value) FROM json_each(?)`,
    [JSON.stringify(ids)],
  );

/** Stores pieces from the server without hiding this device's unsent edits. */
export async function storeServerItems(
  tx: Sql,
  items: readonly Item[],
  firstN?: number,
): Promise<void> {
  const rows = await tx.all<{ id: string }>('SELECT id FROM server_items');
  const touched = new Set(rows.map(row => row.id));
  await storeItems(
    tx,
    items.filter(item => !touched.has(item.id)),
    firstN,
  );

  const edited = items.filter(item => touched.has(item.id));
  if (edited.length === 0) return;
  const ids = edited.map(item => item.id);
  // A refused piece that a sale has entered since no longer holds its edits up.
  await tx.run(
    `UPDATE outbox SET state = 'waiting' WHERE state = 'refused' AND id IN (
       SELECT write_id FROM outbox_items JOIN server_items ON id = item_id
       WHERE added IS NOT NULL AND data IS NULL AND item_id IN ${LIST})`,
    [JSON.stringify(ids)],
  );
  await tx.run(
    `INSERT OR REPLACE INTO server_items SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(edited)],
  );
  await rebuildItems(tx, ids);
}
