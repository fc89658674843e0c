import type { NewPiece } from '@consign/domain/items/drafts';
import type { Item } from '@consign/domain/items/schemas';
import { unknownSeller } from '@consign/domain/police-register/lines';

import type { ShopWrite } from '../../db/shop-write';
import { saveItems } from '../items/save-items';

import type { PlannedRow } from './plan-import';
import type { Tally } from './tables';

export function draftsOf(planned: PlannedRow, importId: string): NewPiece[] {
  const {
    row,
    ids,
    quantity,
    sellerName,
    depositedOn,
    commissionPct,
    ...fields
  } = planned;
  return ids.map(id => ({
    id,
    ...fields,
    // Its code is on the label that it wears, beside this price.
    labelPrintedPrice: fields.code ? fields.salePrice : null,
    entry: { seller: { ...unknownSeller, name: sellerName } },
    imported: { importId, depositedOn, commissionPct },
  }));
}

export function tallyOf(rows: readonly PlannedRow[]): Tally {
  const tally = { count: 0, total: 0, consigned: 0 };
  for (const { ids, salePrice, consignorId } of rows) {
    tally.count += ids.length;
    tally.total += ids.length * salePrice;
    if (consignorId) tally.consigned += ids.length;
  }
  return tally;
}

export async function saveRows(
  write: ShopWrite,
  { fileHash, importId }: { fileHash: string; importId: string },
  rows: PlannedRow[],
): Promise<Item[]> {
  const { db, shopId } = write;
  // Another server may have taken some rows of this file since the plan was made.
  const claimed = await db
    .insertInto('importedRows')
    .values(rows.map(({ row }) => ({ shopId, fileHash, fileRow: row })))
    .onConflict(clash => clash.doNothing())
    .returning('fileRow')
    .execute();
  const ours = new Set(claimed.map(({ fileRow }) => fileRow));
  const fresh = rows.filter(({ row }) => ours.has(row));
  const drafts = fresh.flatMap(row => draftsOf(row, importId));
  const items = await saveItems(write, drafts, { createOnly: true });
  const added = tallyOf(fresh);
  await db
    .insertInto('stockImports')
    .values({ shopId, id: importId, ...added })
    .onConflict(clash =>
      clash.columns(['shopId', 'id']).doUpdateSet(eb => ({
        count: eb('stockImports.count', '+', added.count),
        total: eb('stockImports.total', '+', added.total),
        consigned: eb('stockImports.consigned', '+', added.consigned),
      })),
    )
    .execute();
  return items;
}
