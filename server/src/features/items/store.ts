import { bookedFields } from '@consign/domain/accounting/booked-pieces';
import {
  beforeStaffEdits,
  type PriceFacts,
  withPastPrice,
} from '@consign/domain/items/past-prices';
import type { Item } from '@consign/domain/items/schemas';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';

import { toItemRow } from './rows';
import type { ItemRow } from './tables';

const wordsOf = (row: ItemRow) => row.words.split(' ').slice(1);

async function indexWords(write: ShopWrite, items: readonly ItemRow[]) {
  const rows = items.flatMap(item => {
    const { shopId, sku, words } = item;
    return wordsOf(item).map(word => ({ shopId, word, sku, words }));
  });
  await insertRows(write.db, 'itemWords', rows);
}

/** Stores new pieces as they are: no limit, SKU or register line. */
export async function insertItems(
  write: ShopWrite,
  items: readonly Item[],
): Promise<void> {
  const rows = items.map(item => toItemRow(item, write.nextVersion()));
  await insertRows(write.db, 'items', rows);
  await indexWords(write, rows);
}

const isSameKind = (a: PriceFacts, b: PriceFacts) =>
  a.brand === b.brand &&
  a.consignorId === b.consignorId &&
  a.depositedOn === b.depositedOn;

/** Reference prices and the staff ceiling both rest on these. */
async function withPriceRemembered(
  write: ShopWrite,
  before: Item,
  after: Item,
  absorbed: Item | undefined,
) {
  const repriced = after.salePrice !== before.salePrice;
  if (!repriced && !absorbed && isSameKind(before, after)) return after;
  const member = await write.db
    .selectFrom('members')
    .select('role')
    .where('shopId', '=', write.shopId)
    .where('userId', '=', write.userId ?? '')
    .executeTakeFirst();
  const byStaff = member?.role === 'staff';
  if (!byStaff && !repriced) return after;

  const remember = (earlier: Item['pastPrices'], former: PriceFacts) => {
    const { salePrice: price, brand, consignorId, depositedOn } = former;
    const changed = byStaff && !isSameKind(former, after);
    const was = changed ? { brand, consignorId, depositedOn } : undefined;
    return withPastPrice(earlier, { price, until: write.today, byStaff, was });
  };
  const pastPrices = remember(before.pastPrices, before);
  if (!byStaff || !absorbed) return { ...after, pastPrices };
  // Merging a piece into a cheaper record lowers its price too.
  const twin = beforeStaffEdits(absorbed, write.today);
  const salePrice = Math.max(twin.salePrice, before.salePrice);
  return { ...after, pastPrices: remember(pastPrices, { ...twin, salePrice }) };
}

async function keepFormerlyBooked(
  write: ShopWrite,
  old: ItemRow,
  row: ItemRow,
) {
  if (bookedFields.every(name => row[name] === old[name])) return;
  await insertRows(write.db, 'formerlyBooked', [
    {
      shopId: write.shopId,
      itemId: row.id,
      version: row.version,
      changedAt: write.now,
      sku: old.sku,
      title: old.title,
      ownership: old.ownership,
      purchasePrice: old.purchasePrice,
      writeOffReason: old.writeOffReason,
      mergedIntoId: old.mergedIntoId,
    },
  ]);
}

/** Stores a changed piece, with its search words and the former values that the accounts need. */
export async function updateItem(
  write: ShopWrite,
  before: Item,
  after: Item,
  /** The other record, where the change is a merge. */
  absorbed?: Item,
): Promise<void> {
  if (after === before) return;
  const { db, shopId } = write;
  const old = toItemRow(before, 0);
  const row = toItemRow(
    await withPriceRemembered(write, before, after, absorbed),
    write.nextVersion(),
  );
  // An unchanged column left out is an index left alone.
  const changes = Object.entries(row).filter(
    ([name, value]) => value !== old[name as keyof ItemRow],
  );
  await db
    .updateTable('items')
    .set(Object.fromEntries(changes))
    .where('shopId', '=', shopId)
    .where('id', '=', row.id)
    .execute();
  if (row.words !== old.words || row.sku !== old.sku) {
    await db
      .deleteFrom('itemWords')
      .where('shopId', '=', shopId)
      .where('word', 'in', old.words.split(' '))
      .where('sku', '=', old.sku)
      .execute();
    await indexWords(write, [row]);
  }
  await keepFormerlyBooked(write, old, row);
  if (row.salePrice === old.salePrice) return;
  await db
    .insertInto('priceChanges')
    .values({
      shopId,
      itemId: row.id,
      version: row.version,
      oldPrice: old.salePrice,
      newPrice: row.salePrice,
      userId: write.userId,
      changedAt: write.now,
    })
    .execute();
}
