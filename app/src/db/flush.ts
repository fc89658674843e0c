import type { Item, ItemDraft } from '@consign/domain/items/schemas';
import type { RegisterContent } from '@consign/domain/police-register/schemas';

import { LIST } from './database';
import { entryDraft } from './item-writes';
import { push } from './push';
import type { Replica } from './replica';

/**
 * Sends what is queued for these pieces. Gives the drafts of those that the
 * server would not enter, which the sale then carries as `newItems`.
 */
export async function flushWritesFor(
  replica: Replica,
  itemIds: readonly string[],
): Promise<ItemDraft[]> {
  const { db } = replica;
  const list = [JSON.stringify(itemIds)];
  const last = await db.first<{ id: number | null }>(
    `SELECT max(write_id) AS id FROM outbox_items
     CROSS JOIN outbox ON outbox.id = write_id
     WHERE item_id IN ${LIST} AND state <> 'sent'`,
    list,
  );
  if (!last?.id) return [];
  await push(replica, { upTo: last.id, quiet: true });

  const refused = await db.all<{ item: string; line: string }>(
    `SELECT items.data AS item, register_lines.data AS line
     FROM outbox_items entry
     CROSS JOIN outbox ON outbox.id = entry.write_id
     CROSS JOIN items ON items.id = entry.item_id
     CROSS JOIN register_lines ON register_lines.id = entry.item_id
     WHERE entry.item_id IN ${LIST} AND added IS NOT NULL AND state = 'refused'`,
    list,
  );
  return refused.map(row =>
    entryDraft(
      JSON.parse(row.item) as Item,
      JSON.parse(row.line) as RegisterContent,
    ),
  );
}
