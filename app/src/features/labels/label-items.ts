import type { LabelItem } from '@consign/documents/labels/layout';
import { entryDay } from '@consign/domain/items/entry-day';
import type { Item } from '@consign/domain/items/schemas';

import type { Sql } from '@app/db/database';

/** The pieces with what their labels say of their origin. */
export async function labelItems(
  db: Sql,
  items: readonly Item[],
  timeZone: string,
): Promise<LabelItem[]> {
  const origins = await db.all<
    Pick<LabelItem, 'registerSeq' | 'consignorNumber'>
  >(
    `SELECT (SELECT seq FROM register_lines WHERE id = piece.value ->> 0) AS registerSeq,
       (SELECT data ->> 'number' FROM consignors WHERE id = piece.value ->> 1) AS consignorNumber
     FROM json_each(?) AS piece ORDER BY piece.key`,
    [JSON.stringify(items.map(item => [item.id, item.consignorId]))],
  );
  return items.map((item, place) => ({
    ...item,
    ...origins[place],
    enteredOn: entryDay(item, timeZone),
  }));
}
