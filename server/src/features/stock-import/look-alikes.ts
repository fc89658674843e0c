import type { ItemDraft } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { fold } from '@consign/domain/text/words';

import { pages } from '../../db/pages';
import type { Db } from '../../db/tables';
import type { ItemRow } from '../items/tables';

type LookAlike = Pick<ItemRow, 'sku' | 'salePrice'>;

/** What stays the same when a row's price is changed, or a cell of it mended. */
export const lookOf = ({
  code,
  title,
  brand,
  size,
  consignorId,
}: Omit<ItemDraft, 'id'>): string =>
  fold(JSON.stringify(code ? [code, size] : [title, brand, size, consignorId]));

/** An import makes its ids from names, which is UUID version 5. Devices draw theirs. */
const wasImported = (id: string) => id[14] === '5';

/**
 * By look, the pieces that earlier files brought in and that are still in the
 * shop, or have gone. Those that this file lists as they were are passed over.
 */
export async function findLookAlikes(
  db: Db,
  shopId: string,
  listedIds: ReadonlySet<string>,
): Promise<Map<string, Record<'here' | 'gone', LookAlike[]>>> {
  const found = new Map<string, Record<'here' | 'gone', LookAlike[]>>();
  const earlierImport = await db
    .selectFrom('importedRows')
    .select('fileRow')
    .where('shopId', '=', shopId)
    .limit(1)
    .executeTakeFirst();
  if (!earlierImport) return found;

  const pieces = db
    .selectFrom('items')
    .select(['createdAt', 'sku', 'id', 'status', 'salePrice'])
    .select(['code', 'title', 'brand', 'size', 'consignorId'])
    .where('shopId', '=', shopId);
  for await (const rows of pages(pieces, ['createdAt', 'sku'])) {
    for (const { id, status, sku, salePrice, ...piece } of rows) {
      if (!wasImported(id) || listedIds.has(id)) continue;
      const look = lookOf(piece);
      const alike = found.get(look) ?? { here: [], gone: [] };
      const isHere = status === 'in_stock' || status === 'reserved';
      alike[isHere ? 'here' : 'gone'].push({ sku, salePrice });
      found.set(look, alike);
    }
  }
  return found;
}

export const stillHere = ({ sku, salePrice }: LookAlike): string =>
  `It looks like piece ${sku} from an earlier file, in stock at ${formatMoney(salePrice)}. An import changes no piece: edit that one in Stock or, if this is another, add repeated rows too.`;

export const sinceGone = ({ sku }: LookAlike): string =>
  `It looks like piece ${sku} from an earlier file, which has left the stock. It is taken for a new piece.`;
