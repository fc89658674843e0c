import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import type { FileReply } from '@consign/domain/api/route';
import { sum } from '@consign/domain/money/arithmetic';
import { photosReasons } from '@consign/domain/photos/reasons';
import type { Photo, PhotoSize } from '@consign/domain/photos/schemas';

import { batches } from '../../db/batches';
import { findRow } from '../../db/find-row';
import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { addUsage, checkQuota } from './usage';

export interface NewPhoto extends Photo {
  type: 'image/jpeg' | 'image/png';
  bytes: Uint8Array;
}

/** A picture that is stored already stays as it is. */
async function insertFile(
  write: ShopWrite,
  file: Omit<NewPhoto, 'descriptor'> & { size: PhotoSize },
): Promise<void> {
  const inserted = await write.db
    .insertInto('photoFiles')
    .values({ ...file, shopId: write.shopId, bytes: Buffer.from(file.bytes) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) checkQuota(write, await addUsage(write, file.bytes.length));
}

/** Stores a photo's descriptor and thumbnail. A known id changes nothing. */
export async function insertPhoto(
  write: ShopWrite,
  { descriptor, ...file }: NewPhoto,
): Promise<void> {
  if (await findRow(write.db, 'photos', write.shopId, file.id)) return;
  await write.db
    .insertInto('photos')
    .values({
      shopId: write.shopId,
      id: file.id,
      descriptor,
      createdAt: write.now,
      version: write.nextVersion(),
    })
    .execute();
  await insertFile(write, { ...file, size: 'small' });
}

export async function addLargePicture(
  write: ShopWrite,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  if (!(await findRow(write.db, 'photos', write.shopId, id)))
    throw notFound(photosReasons.notFound());
  await insertFile(write, { id, size: 'large', type: 'image/jpeg', bytes });
}

/** A picture is served only to the shop that holds it, so a pop-up's host gets copies. */
export async function copyPhotos(
  host: ShopWrite,
  lenderId: string,
  photoIds: readonly string[],
): Promise<void> {
  const { db, shopId } = host;
  for (const ids of batches(photoIds, 100)) {
    const lent = sql`where shop_id = ${lenderId} and id in (${sql.join(ids)}) on conflict do nothing`;
    await sql`insert into photos (shop_id, id, descriptor, created_at, version)
      select ${shopId}, id, descriptor, created_at, cast(${host.nextVersion()} as bigint)
      from photos ${lent}`.execute(db);
    const { rows } = await sql<{ bytes: number }>`
      insert into photo_files (shop_id, id, size, type, bytes)
      select ${shopId}, id, size, type, bytes from photo_files ${lent}
      returning length(bytes) as bytes`.execute(db);
    // Counted but never refused: the pieces must reach the host's till.
    await addUsage(host, sum(rows.map(row => row.bytes)));
  }
}

/** The file's name says which size it is. */
export async function readPhoto(
  db: Db,
  shopId: string,
  id: string,
  wanted: PhotoSize,
): Promise<FileReply> {
  const file = await db
    .selectFrom('photoFiles')
    .select(['size', 'type', 'bytes'])
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .where('size', 'in', [wanted, 'small'])
    // "large" sorts before "small".
    .orderBy('size')
    .limit(1)
    .executeTakeFirst();
  if (!file) throw notFound(photosReasons.notFound());
  const { size, type, bytes } = file;
  return { name: `${size}.${type.split('/')[1]}`, type, bytes };
}
