import { base64 } from '@scure/base';

import { describePhoto } from '@consign/domain/photos/describe';
import {
  getPhoto,
  putLargePhoto,
  putPhoto,
} from '@consign/domain/photos/routes';
import type { PhotoSize } from '@consign/domain/photos/schemas';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { localDb } from '@app/db/current';
import type { Sql } from '@app/db/database';
import { queueWrite } from '@app/db/writes';
import type { TakenPhoto } from '@app/device/camera/types';

interface PhotoFile {
  type: string;
  bytes: Uint8Array;
}

/** How many pictures the device keeps: about 100 MB of thumbnails and 60 MB of large ones. */
const KEPT: Record<PhotoSize, number> = { small: 20_000, large: 200 };

/** Dropping the oldest loses nothing: the outbox holds its own copy until it is sent. */
async function keep(
  db: Sql,
  id: string,
  size: PhotoSize,
  { type, bytes }: PhotoFile,
): Promise<void> {
  await db.run(
    'INSERT OR REPLACE INTO photo_files (id, size, type, bytes, saved_at) VALUES (?, ?, ?, ?, ?)',
    [id, size, type, bytes, Date.now()],
  );
  await db.run(
    `DELETE FROM photo_files WHERE size = ? AND saved_at < (
       SELECT saved_at FROM photo_files WHERE size = ?
       ORDER BY saved_at DESC LIMIT 1 OFFSET ?)`,
    [size, size, KEPT[size]],
  );
}

/** Keeps a photo on the device and queues its upload. Gives its id. */
export async function savePhoto(photo: TakenPhoto): Promise<string> {
  const id = newId();
  const descriptor = describePhoto(photo.pixels);
  const large = await photo.large();
  const db = await localDb();
  await db.transaction(async tx => {
    await tx.run('INSERT INTO photos (id, descriptor) VALUES (?, ?)', [
      id,
      descriptor,
    ]);
    await keep(tx, id, 'small', { type: 'image/jpeg', bytes: photo.small });
    await keep(tx, id, 'large', { type: 'image/jpeg', bytes: large });
  });
  const params = { id };
  await queueWrite(
    putPhoto,
    { params, query: { descriptor }, body: photo.small },
    { label: 'Send a photo’s thumbnail' },
  );
  await queueWrite(
    putLargePhoto,
    { params, body: large },
    { label: 'Send a photo' },
  );
  return id;
}

export const pictureUri = ({ type, bytes }: PhotoFile): string =>
  `data:${type};base64,${base64.encode(bytes)}`;

/** From the device if it has the picture, else from the server. */
export async function loadPhoto(id: string, size: PhotoSize): Promise<string> {
  const db = await localDb();
  const kept = await db.first<{ type: string; bytes: ArrayBuffer }>(
    'SELECT type, bytes FROM photo_files WHERE id = ? AND size = ?',
    [id, size],
  );
  if (kept) return pictureUri({ ...kept, bytes: new Uint8Array(kept.bytes) });
  const file = await call(getPhoto, { params: { id }, query: { size } });
  // A thumbnail that stands in for the large picture is not kept as one.
  if (file.name.startsWith(size)) keep(db, id, size, file).catch(console.warn);
  return pictureUri(file);
}
