import { conflict } from '@consign/domain/api/refusal';
import { itemsReasons } from '@consign/domain/items/reasons';
import type { ItemDraft } from '@consign/domain/items/schemas';
import { lastCounterAmong, makeSku } from '@consign/domain/items/sku';

import { batches } from '../../db/batches';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

export async function takenSkus(
  { db, shopId }: { db: Db; shopId: string },
  skus: readonly string[],
): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const batch of batches(skus)) {
    const rows = await db
      .selectFrom('items')
      .select('sku')
      .where('shopId', '=', shopId)
      .where('sku', 'in', batch)
      .execute();
    for (const { sku } of rows) taken.add(sku);
  }
  return taken;
}

/** The server's next SKUs, stepping over any that a caller chose before. */
export async function nextSkus(
  write: ShopWrite,
  count: number,
  avoid: ReadonlySet<string> = new Set(),
): Promise<string[]> {
  const skus: string[] = [];
  while (skus.length < count) {
    const last = write.shop.lastSkuCounter;
    const next = Array.from({ length: count - skus.length }, (_, index) =>
      makeSku(write.shop.firstDeviceNumber, last + index + 1),
    );
    write.setShop({ lastSkuCounter: last + next.length });
    const taken = await takenSkus(write, next);
    skus.push(...next.filter(sku => !taken.has(sku) && !avoid.has(sku)));
  }
  return skus;
}

/** Keeps the server from making a SKU that one of these pieces wears as its code. */
export function passCodes(
  write: ShopWrite,
  drafts: readonly Pick<ItemDraft, 'code'>[],
): void {
  const last = lastCounterAmong(
    drafts.map(draft => draft.code),
    write.shop.firstDeviceNumber,
  );
  if (last > write.shop.lastSkuCounter) write.setShop({ lastSkuCounter: last });
}

/** One SKU for each new piece, in order: its own if it is free, or the next. */
export async function chooseSkus(
  write: ShopWrite,
  drafts: readonly ItemDraft[],
): Promise<string[]> {
  const sent = drafts.flatMap(draft => draft.sku ?? []);
  const taken = await takenSkus(write, sent);
  for (const sku of sent) {
    if (taken.has(sku)) {
      throw conflict('sku_taken', itemsReasons.skuTaken({ sku }), { sku });
    }
    taken.add(sku);
  }
  const made = await nextSkus(write, drafts.length - sent.length, taken);
  return drafts.map(draft => draft.sku ?? made.shift() ?? '');
}
