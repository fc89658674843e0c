import { createHash } from 'node:crypto';
import { setImmediate as otherWork } from 'node:timers/promises';

import type { RouteParsed } from '@consign/domain/api/route';
import { newItem } from '@consign/domain/items/drafts';
import type { Item } from '@consign/domain/items/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import {
  importItems,
  type ImportResult,
} from '@consign/domain/stock-import/routes';
import { readStockFile } from '@consign/domain/stock-import/stock-file';

import type { Context } from '../../context';
import { type ShopWrite, type Writer, writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import { readShop } from '../accounts/shops';
import { checkItemLimit } from '../items/item-limit';
import { saveItems } from '../items/save-items';
import { passCodes } from '../items/skus';

import { draftsOf, pagesOf, planImport, type PlannedRow } from './plan-import';

async function saveRows(
  write: ShopWrite,
  fileHash: string,
  rows: PlannedRow[],
): Promise<Item[]> {
  const { db, shopId } = write;
  // Another upload of this file may have taken some rows since the plan was made.
  const claimed = await db
    .insertInto('importedRows')
    .values(
      rows.map(({ source }) => ({ shopId, fileHash, fileRow: source.row })),
    )
    .onConflict(clash => clash.doNothing())
    .returning('fileRow')
    .execute();
  const ours = new Set(claimed.map(({ fileRow }) => fileRow));
  const drafts = rows.filter(row => ours.has(row.source.row)).flatMap(draftsOf);
  return saveItems(write, drafts, { createOnly: true });
}

async function importStock(
  ctx: Context,
  writer: Writer,
  { body, query }: RouteParsed<typeof importItems>,
): Promise<ImportResult> {
  const { shopId } = writer;
  const consignors = await ctx.db
    .selectFrom('consignors')
    .select(['id', 'name', 'email'])
    .where('shopId', '=', shopId)
    .execute();
  const { rows, ...report } = await readStockFile(
    body,
    consignors,
    query,
    otherWork,
  );
  const fileHash = createHash('sha256').update(body).digest('hex');
  const { rows: planned, ...skipped } = await planImport(
    ctx.db,
    { shopId, fileHash, addRepeats: query.addRepeats },
    rows,
  );
  const size = (row: PlannedRow) => row.ids.length;
  if (!query.preview) {
    const shop = await readShop(ctx.db, shopId);
    await checkItemLimit(ctx.db, shop, ctx.now(), sum(planned.map(size)));
    const pieces = planned.map(row => row.source.fields);
    await writeShop(ctx, writer, async write => passCodes(write, pieces));
  }

  const facts = { shopId, sku: '', now: ctx.now().toISOString() };
  const made = { items: [] as Item[], count: 0, total: 0 };
  // One transaction a page, so tills carry on. Sent again, a cut import resumes.
  for (const page of pagesOf(planned, size)) {
    const items = query.preview
      ? page.flatMap(draftsOf).map(draft => newItem(draft, facts))
      : await writeShop(ctx, writer, write => saveRows(write, fileHash, page));
    const room = (query.limit ?? Infinity) - made.items.length;
    made.items.push(...items.slice(0, room));
    made.count += items.length;
    made.total += sum(items.map(item => item.salePrice));
    await otherWork();
  }
  const inOrder = (name: 'problems' | 'notes') =>
    [...report[name], ...skipped[name]].sort((a, b) => a.row - b.row);
  return {
    ...made,
    ...report,
    ...skipped,
    problems: inOrder('problems'),
    notes: inOrder('notes'),
  };
}

export const stockImportFeature: Feature = {
  routes(api, ctx) {
    api.handle(importItems, call => importStock(ctx, call.session, call));
  },
};
