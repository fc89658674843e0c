import type { Reason } from '@consign/domain/language/reason';
import { type Look, lookOf } from '@consign/domain/stock-import/look-alikes';
import { stockImportReasons as reasons } from '@consign/domain/stock-import/reasons';

import { pages } from '../../db/pages';
import type { Db } from '../../db/tables';

export interface KnownPiece extends Look {
  sku: string;
}

/** An import makes its ids from names, which is UUID version 5. Devices draw theirs. */
const wasImported = (id: string) => id[14] === '5';

/** The pieces that a row may be: imported ones and those with a code, unless the file lists them as they were. */
export async function readKnownPieces(
  db: Db,
  shopId: string,
  listedIds: ReadonlySet<string>,
): Promise<KnownPiece[]> {
  const query = db
    .selectFrom('items')
    .select(['createdAt', 'sku', 'id', 'salePrice', 'depositedOn'])
    .select(['code', 'title', 'brand', 'size', 'consignorId'])
    .where('shopId', '=', shopId);
  const pieces: KnownPiece[] = [];
  for await (const rows of pages(query, ['createdAt', 'sku'])) {
    for (const row of rows) {
      if (listedIds.has(row.id) || !(wasImported(row.id) || row.code)) continue;
      const { code, title, brand, size, price, owner, day } = lookOf(row);
      pieces.push({
        sku: row.sku,
        code,
        title,
        brand,
        size,
        price,
        owner,
        day,
      });
    }
  }
  return pieces;
}

/** For each of these SKUs, the reason that names its piece. */
export async function namePieces(
  db: Db,
  shopId: string,
  skus: string[],
): Promise<Map<string, Reason>> {
  if (skus.length === 0) return new Map();
  const pieces = await db
    .selectFrom('items')
    .select(['sku', 'title', 'salePrice as price', 'status'])
    .where('shopId', '=', shopId)
    .where('sku', 'in', skus)
    .execute();
  return new Map(
    pieces.map(({ sku, title, price, status }) => [
      sku,
      status === 'in_stock' || status === 'reserved'
        ? reasons.mayBeHere({ sku, title, price })
        : reasons.mayHaveLeft({ sku, title }),
    ]),
  );
}
