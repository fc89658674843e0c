import type { Reason } from '@consign/domain/language/reason';
import { type Look, lookOf } from '@consign/domain/stock-import/look-alikes';
import { stockImportReasons as reasons } from '@consign/domain/stock-import/reasons';

import { pages } from '../../db/pages';
import type { Db } from '../../db/tables';

export interface KnownPiece extends Look {
  sku: string;
  shownTitle: string;
  isHere: boolean;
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
    .select(['createdAt', 'sku', 'id', 'status', 'salePrice'])
    .select(['code', 'title', 'brand', 'size', 'consignorId'])
    .where('shopId', '=', shopId);
  const pieces: KnownPiece[] = [];
  for await (const rows of pages(query, ['createdAt', 'sku'])) {
    for (const row of rows) {
      if (listedIds.has(row.id) || !(wasImported(row.id) || row.code)) continue;
      const isHere = row.status === 'in_stock' || row.status === 'reserved';
      pieces.push({
        sku: row.sku,
        shownTitle: row.title,
        isHere,
        ...lookOf(row),
      });
    }
  }
  return pieces;
}

export const mayBe = ({
  sku,
  shownTitle: title,
  price,
  isHere,
}: KnownPiece): Reason =>
  isHere
    ? reasons.mayBeHere({ sku, title, price })
    : reasons.mayHaveLeft({ sku, title });
