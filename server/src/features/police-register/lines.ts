import { randomUUID } from 'node:crypto';

import { conflict, notFound } from '@consign/domain/api/refusal';
import { nextLink } from '@consign/domain/chain/hash-chain';
import { translatorFor } from '@consign/domain/language/translators';
import {
  completedSeller,
  correctionOfLatest,
} from '@consign/domain/police-register/corrections';
import {
  correctionLine,
  hashedText,
} from '@consign/domain/police-register/lines';
import { policeRegisterReasons } from '@consign/domain/police-register/reasons';
import type {
  Correction,
  RegisterContent,
  RegisterLine,
  StockEntry,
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
    if (clash) throw conflict('id_taken', policeRegisterReasons.idTaken());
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
  if (!line) throw notFound(policeRegisterReasons.notFound());
  return line;
}

/** The last line among this one's corrections and theirs, or else itself. */
async function latestOf({ db, shopId }: ShopWrite, line: RegisterLine) {
  let latest = line;
  for (let ids = [line.id]; ids.length > 0;) {
    const rows = await db
      .selectFrom('registerLines')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('correctsId', 'in', ids)
      .execute();
    for (const row of rows)
      if (row.seq > latest.seq) latest = toRegisterLine(row);
    ids = rows.map(row => row.id);
  }
  return latest;
}

/** A correction always follows the latest one, so that one line holds them all. */
export async function correctLine(
  write: ShopWrite,
  fix: Correction,
): Promise<RegisterLine> {
  const { db, shopId } = write;
  const known = await findLine(db, shopId, fix.id);
  if (known) return known;
  const corrected = await readLine(db, shopId, fix.correctsId);
  const latest = await latestOf(write, corrected);
  const own =
    latest === corrected ? fix : correctionOfLatest(corrected, latest, fix);
  await appendLines(write, [correctionLine(latest, own, write.now)]);
  return readLine(db, shopId, fix.id);
}

/** Adds to a piece's line what only a second entry of that piece knew. */
export async function completeEntry(
  write: ShopWrite,
  itemId: string,
  entry: StockEntry,
): Promise<void> {
  const first = await findLine(write.db, write.shopId, itemId);
  if (!first) return;
  const line = await latestOf(write, first);
  const seller = completedSeller(line.seller, entry.seller) ?? undefined;
  const paidBy = (!line.paidBy && entry.paidBy) || undefined;
  if (!seller && !paidBy) return;
  const i18n = translatorFor(write.shop.language);
  await correctLine(write, {
    id: randomUUID(),
    correctsId: line.id,
    note: i18n.t('Completed from a second entry of this piece'),
    seller,
    paidBy,
    estimatedValue: paidBy && entry.estimatedValue,
  });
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
