import { randomUUID } from 'node:crypto';

import { isOnShelf } from '@consign/domain/items/give-back';
import type { Item } from '@consign/domain/items/schemas';
import {
  entryLine,
  unknownSeller,
} from '@consign/domain/police-register/lines';
import { isBorrowed } from '@consign/domain/pop-ups/rules';

import { batches } from '../../db/batches';
import type { ShopWrite } from '../../db/shop-write';
import { readItems } from '../items/rows';
import { nextSkus } from '../items/skus';
import { insertItems, updateItem } from '../items/store';
import { copyPhotos } from '../photos/store';
import { appendLines } from '../police-register/lines';

import { isKeptForDevices } from './owned-shops';
import type { PopUpRow } from './tables';

const piecesOf = (write: ShopWrite, popUp: PopUpRow) =>
  readItems(write.db, write.shopId, JSON.parse(popUp.itemIds) as string[]);

/** SKUs that would scan as one of the host's own pieces, now or later. */
async function clashingSkus(
  host: ShopWrite,
  pieces: Item[],
): Promise<Set<string>> {
  const clashing = new Set<string>();
  for (const batch of batches(pieces)) {
    const rows = await host.db
      .selectFrom('items')
      .select(['id', 'sku'])
      .where('shopId', '=', host.shopId)
      .where(
        'sku',
        'in',
        batch.map(piece => piece.sku),
      )
      .execute();
    const owners = new Map(rows.map(row => [row.sku, row.id]));
    for (const { id, sku } of batch)
      if ((owners.get(sku) ?? id) !== id || isKeptForDevices(host.shop, sku))
        clashing.add(sku);
  }
  return clashing;
}

/** The host's register names the lending shop as the seller. */
function hostLine(copy: Item, { shop }: ShopWrite) {
  const seller = { ...unknownSeller, name: shop.name, address: shop.address };
  const entry = {
    seller,
    paidBy: 'deposit' as const,
    estimatedValue: copy.salePrice,
  };
  // A piece may visit twice, and each visit has its own line.
  return {
    ...entryLine({ ...copy, purchasePrice: null }, entry),
    id: randomUUID(),
    note: 'Pop-up',
  };
}

/**
 * Holds the pieces that are still on sale at the lender, and puts a copy of
 * each, under the same id, on sale at the host.
 */
export async function lendPieces(
  host: ShopWrite,
  popUp: PopUpRow,
): Promise<Pick<PopUpRow, 'piecesOut' | 'relabelled'>> {
  const lender = host.other(popUp.lenderId);
  const earlier = await piecesOf(host, popUp);
  const pieces = [...(await piecesOf(lender, popUp)).values()].filter(piece => {
    // Callers choose ids, so the host may have a piece of its own under this one.
    const there = earlier.get(piece.id);
    const isFree = !there || (isBorrowed(there) && there.status === 'returned');
    return isOnShelf(piece) && isFree;
  });
  const clashing = await clashingSkus(host, pieces);
  const freshSkus = await nextSkus(
    host,
    clashing.size,
    new Set(pieces.map(piece => piece.sku)),
  );
  const copies: Item[] = [];
  for (const piece of pieces) {
    const lent = { ...piece, popUpId: popUp.id, updatedAt: host.now };
    await updateItem(lender, piece, {
      ...lent,
      status: 'reserved',
      offSaleReason: 'lent',
    });
    const copy: Item = {
      ...lent,
      ...(clashing.has(piece.sku) && {
        sku: freshSkus.pop(),
        labelPrintedPrice: null,
      }),
      shopId: host.shopId,
      vatScheme: piece.vatScheme ?? lender.shop.vatMode,
      lotId: null,
      createdAt: host.now,
    };
    const before = earlier.get(copy.id);
    if (before) await updateItem(host, before, copy);
    copies.push(copy);
  }
  await insertItems(
    host,
    copies.filter(copy => !earlier.has(copy.id)),
  );
  await copyPhotos(
    host,
    lender.shopId,
    copies.flatMap(copy => copy.photos),
  );
  await appendLines(
    host,
    copies.map(copy => hostLine(copy, lender)),
  );
  return { piecesOut: copies.length, relabelled: clashing.size };
}

/** Brings home what is on sale at the host. A piece in a pending sale waits. */
export async function takeBackPieces(
  host: ShopWrite,
  popUp: PopUpRow,
): Promise<Pick<PopUpRow, 'piecesOut'>> {
  const lender = host.other(popUp.lenderId);
  const originals = await piecesOf(lender, popUp);
  let { piecesOut } = popUp;
  for (const copy of (await piecesOf(host, popUp)).values()) {
    const original = originals.get(copy.id);
    if (copy.status !== 'in_stock' || copy.popUpId !== popUp.id || !original)
      continue;
    await updateItem(host, copy, {
      ...copy,
      status: 'returned',
      updatedAt: host.now,
    });
    await updateItem(lender, original, {
      ...original,
      status: 'in_stock',
      offSaleReason: null,
      popUpId: null,
      // The label that it wears now may have been printed at the host.
      labelPrintedPrice:
        copy.sku === original.sku ? copy.labelPrintedPrice : null,
      labelPrintedSize: copy.labelPrintedSize ?? copy.size,
      updatedAt: host.now,
    });
    piecesOut -= 1;
  }
  return { piecesOut };
}
