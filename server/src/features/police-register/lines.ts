import { conflict, notFound } from '@consign/domain/api/refusal';
import { nextLink } from '@consign/domain/chain/hash-chain';
import {
  correctionLine,
  hashedText,
} from '@consign/domain/police-register/lines';
import type {
  Correction,
  RegisterContent,
  RegisterLine,
} from '@consign/domain/police-register/schemas';

import { batches } from '../../db/batches';
import { findRow } from '../../db/find-row';
import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { toRegisterLine } from './rows';
import type { RegisterLineRow } from './tables';

/** Numbers the lines and chains each to the one before. */
export async function appendLines(
  write: ShopWrite,
  contents: readonly RegisterContent[],
): Promise<void> {
  const rows = contents.map(content => {
    const link = nextLink(
      { seq: write.shop.registerSeq, hash: write.shop.registerHash },
      hashedText(content),
    );
    write.setShop({ registerSeq: link.seq, registerHash: link.hash });
    return {
      shopId: write.shopId,
      version: write.nextVersion(),
      ...content,
      ...link,
      seller: JSON.stringify(content.seller),
    };
  });
  for (const batch of batches(rows)) {
    const clash = await write.db
      .selectFrom('registerLines')
      .select('id')
      .where('shopId', '=', write.shopId)
      .where(
        'id',
        'in',
        batch.map(row => row.id),
      )
      .executeTakeFirst();
    if (clash)
      throw conflict('id_taken', 'A register line has this id already.');
  }
  await insertRows(write.db, 'registerLines', rows);
}

async function findLine(
  db: Db,
  shopId: string,
  id: string,
): Promise<RegisterLine | undefined> {
  const row = await findRow(db, 'registerLines', shopId, id);
  return row && toRegisterLine(row);
}

export async function readLine(
  db: Db,
  shopId: string,
  id: string,
): Promise<RegisterLine> {
  const line = await findLine(db, shopId, id);
  if (!line) throw notFound('register line');
  return line;
}

export async function correctLine(
  write: ShopWrite,
  fix: Correction,
): Promise<RegisterLine> {
  const { db, shopId } = write;
  const known = await findLine(db, shopId, fix.id);
  if (known) return known;
  const corrected = await readLine(db, shopId, fix.correctsId);
  await appendLines(write, [correctionLine(corrected, fix, write.now)]);
  return readLine(db, shopId, fix.id);
}

export const lineRowsAfter = (
  db: Db,
  shopId: string,
  { after, limit }: { after: number; limit: number },
): Promise<RegisterLineRow[]> =>
  db
    .selectFrom('registerLines')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(limit)
    .execute();
