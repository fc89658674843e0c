import { conflict } from '@consign/domain/api/refusal';
import type { Item } from '@consign/domain/items/schemas';
import { lotsReasons } from '@consign/domain/lots/reasons';
import type { Lot, LotDraft } from '@consign/domain/lots/schemas';
import { lotItemDrafts, newLot } from '@consign/domain/lots/split';

import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import { toItem } from '../items/rows';
import { saveItems } from '../items/save-items';
import { updateItem } from '../items/store';

import { toLot } from './rows';

export async function saveLot(
  write: ShopWrite,
  draft: LotDraft,
): Promise<Lot & { items: Item[] }> {
  const { db, shopId } = write;
  const known = await findRow(db, 'lots', shopId, draft.id);
  if (known) {
    const rows = await db
      .selectFrom('items')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('lotId', '=', known.id)
      .execute();
    return { ...toLot(known), items: rows.map(toItem) };
  }

  const lot = newLot(draft, write.now);
  await db
    .insertInto('lots')
    .values({ ...lot, shopId, version: write.nextVersion() })
    .execute();
  const items = await saveItems(write, lotItemDrafts(draft), {
    createOnly: true,
  });
  for (const [index, item] of items.entries()) {
    if (item.lotId === lot.id) continue;
    // A sale enters a piece by itself while the plan's limit holds its lot back.
    if (item.source !== 'lot' || item.lotId) {
      throw conflict(
        'id_taken',
        lotsReasons.pieceInStock({ title: item.title }),
      );
    }
    const joined = { ...item, lotId: lot.id, updatedAt: write.now };
    await updateItem(write, item, joined);
    items[index] = joined;
  }
  return { ...lot, items };
}
