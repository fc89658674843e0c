import { badInput, notFound } from '@consign/domain/api/refusal';
import { newItem } from '@consign/domain/items/drafts';
import { itemsReasons } from '@consign/domain/items/reasons';
import type { Clash, Item, ItemDraft } from '@consign/domain/items/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { lotsReasons } from '@consign/domain/lots/reasons';
import { entryLine } from '@consign/domain/police-register/lines';
import type { Seller } from '@consign/domain/police-register/schemas';

import { batches } from '../../db/batches';
import type { ShopWrite } from '../../db/shop-write';
import { appendLines } from '../police-register/lines';

import { saveDraft } from './edits';
import { checkItemLimit } from './item-limit';
import { readItem, readItems } from './rows';
import { chooseSkus, passCodes } from './skus';
import { insertItems } from './store';
import { suggestedPrices } from './suggested-prices';

export interface SaveOptions {
  /** For a sale, which no plan limit may block. */
  waiveLimit?: boolean;
  /** Leaves pieces that exist already as they are. */
  createOnly?: boolean;
  /** Receives what edits with a `base` could not change. */
  clashes?: Clash[];
}

const distinct = (ids: (string | null | undefined)[]) => [
  ...new Set(ids.flatMap(id => id ?? [])),
];

async function readSellers(write: ShopWrite, drafts: readonly ItemDraft[]) {
  const ids = distinct(drafts.map(draft => draft.consignorId));
  const sellers = new Map<string | null, Seller>();
  for (const batch of batches(ids)) {
    const rows = await write.db
      .selectFrom('consignors')
      .selectAll()
      .where('shopId', '=', write.shopId)
      .where('id', 'in', batch)
      .execute();
    for (const row of rows) sellers.set(row.id, row);
  }
  if (sellers.size < ids.length)
    throw notFound(itemsReasons.consignorNotFound());
  return sellers;
}

async function checkLots(write: ShopWrite, drafts: readonly ItemDraft[]) {
  for (const batch of batches(distinct(drafts.map(draft => draft.lotId)))) {
    const rows = await write.db
      .selectFrom('lots')
      .select('id')
      .where('shopId', '=', write.shopId)
      .where('id', 'in', batch)
      .execute();
    if (rows.length < batch.length) throw notFound(lotsReasons.notFound());
  }
}

async function createItems(
  write: ShopWrite,
  drafts: readonly ItemDraft[],
  sellers: Map<string | null, Seller>,
): Promise<Item[]> {
  const { db, shopId, now } = write;
  await checkLots(write, drafts);
  const skus = await chooseSkus(write, drafts);
  const suggested = await suggestedPrices(db, shopId, drafts);
  const items = drafts.map((draft, index) =>
    newItem(draft, {
      shopId,
      now,
      sku: skus[index] ?? '',
      suggestedPrice: suggested[index],
    }),
  );
  await insertItems(write, items);
  const i18n = translatorFor(write.shop.language);
  await appendLines(
    write,
    items.map((item, index) =>
      entryLine(
        item,
        drafts[index]?.entry,
        sellers.get(item.consignorId),
        i18n,
      ),
    ),
  );
  return items;
}

/**
 * Adds the new pieces, each with its police register line, and edits the known
 * ones. Gives the pieces as they now are, in the order of the drafts.
 */
export async function saveItems(
  write: ShopWrite,
  drafts: readonly ItemDraft[],
  options: SaveOptions = {},
): Promise<Item[]> {
  const ids = drafts.map(draft => draft.id);
  if (new Set(ids).size < ids.length) {
    throw badInput(itemsReasons.listedTwice());
  }
  const items = await readItems(write.db, write.shopId, ids);
  const fresh = drafts.filter(draft => !items.has(draft.id));
  if (fresh.some(draft => draft.base && !draft.sku))
    throw notFound(itemsReasons.notFound());
  const edits = options.createOnly
    ? []
    : drafts.filter(draft => items.has(draft.id));
  if (!options.waiveLimit) {
    const now = new Date(write.now);
    await checkItemLimit(write.db, write.shop, now, fresh.length);
  }
  passCodes(write, drafts);
  const sellers = await readSellers(write, [...fresh, ...edits]);
  for (const draft of edits) {
    const item = await readItem(write.db, write.shopId, draft.id);
    const clashes = await saveDraft(write, draft, item);
    options.clashes?.push(...clashes);
  }
  const editedIds = edits.map(draft => draft.id);
  for (const [id, item] of await readItems(write.db, write.shopId, editedIds)) {
    items.set(id, item);
  }
  for (const item of await createItems(write, fresh, sellers)) {
    items.set(item.id, item);
  }
  return ids.flatMap(id => items.get(id) ?? []);
}
