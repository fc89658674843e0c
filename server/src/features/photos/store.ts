import { notFound } from '@consign/domain/api/refusal';
import type { FileReply } from '@consign/domain/api/route';
import type { Photo, PhotoSize } from '@consign/domain/photos/schemas';

import type { ShopWrite } from '../../db/shop-write';
import type { Db } from '../../db/tables';

export interface NewPhoto extends Photo {
  type: 'image/jpeg' | 'image/png';
  bytes: Uint8Array;
}

async function insertFile(
  { db, shopId }: ShopWrite,
  file: Omit<NewPhoto, 'descriptor'> & { size: PhotoSize },
): Promise<void> {
  await db
    .insertInto('photoFiles')
    .values({ ...file, shopId, bytes: Buffer.from(file.bytes) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function hasPhoto(
  { db, shopId }: ShopWrite,
  id: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('photos')
    .select('id')
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Stores a new photo's descriptor and thumbnail. */
export async function insertPhoto(
  write: ShopWrite,
  { descriptor, ...file }: NewPhoto,
): Promise<void> {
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
  if (!(await hasPhoto(write, id))) throw notFound('photo');
  await insertFile(write, { id, size: 'large', type: 'image/jpeg', bytes });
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
  if (!file) throw notFound('photo');
  const { size, type, bytes } = file;
  return { name: `${size}.${type.split('/')[1]}`, type, bytes };
}
