import { fromByteArray } from 'base64-js';

import { describePhoto } from '@consign/domain/photos/describe';
import { getPhoto } from '@consign/domain/photos/routes';
import { type PhotoSize, photoSize } from '@consign/domain/photos/schemas';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { localDb } from '@app/db/current';
import type { LocalDb, Sql } from '@app/db/database';
import { photoWrites } from '@app/db/item-writes';
import { queueWrites } from '@app/db/writes';
import type { TakenPhoto } from '@app/device/camera/types';

interface PhotoFile {
  type: string;
  bytes: Uint8Array;
}

interface KeptPhoto extends PhotoFile {
  id: string;
  size: PhotoSize;
}

/** How many pictures the device keeps: about 100 MB of thumbnails and 60 MB of large ones. */
const KEPT: Record<PhotoSize, number> = { small: 20_000, large: 200 };

/** Dropping the oldest loses nothing: the outbox holds its own copy until it is sent. */
async function keep(tx: Sql, photos: KeptPhoto[]): Promise<void> {
  for (const { id, size, type, bytes } of photos) {
    await tx.run(
      'INSERT OR REPLACE INTO photo_files (id, size, type, bytes, saved_at) VALUES (?, ?, ?, ?, ?)',
      [id, size, type, bytes, Date.now()],
    );
  }
  for (const size of photoSize.options) {
    await tx.run(
      `DELETE FROM photo_files WHERE size = ? AND saved_at < (
         SELECT saved_at FROM photo_files WHERE size = ?
         ORDER BY saved_at DESC LIMIT 1 OFFSET ?)`,
      [size, size, KEPT[size]],
    );
  }
}

const downloaded = new WeakMap<LocalDb, KeptPhoto[]>();

/** A list's thumbnails share commits: with one each, a scan would wait behind them all. */
function keepInTurn(db: LocalDb, photo: KeptPhoto): void {
  const batch = downloaded.get(db) ?? [];
  downloaded.set(db, batch);
  if (batch.push(photo) > 1) return;
  // What could not be kept is downloaded again next time.
  db.transaction(tx => keep(tx, batch.splice(0))).catch(() => batch.splice(0));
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
    await keep(tx, [
      { id, size: 'small', type: 'image/jpeg', bytes: photo.small },
      { id, size: 'large', type: 'image/jpeg', bytes: large },
    ]);
  });
  await queueWrites(photoWrites(id, descriptor, { small: photo.small, large }));
  return id;
}

export const pictureUri = ({ type, bytes }: PhotoFile): string =>
  `data:${type};base64,${fromByteArray(bytes)}`;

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
  if (file.name.startsWith(size)) keepInTurn(db, { ...file, id, size });
  return pictureUri(file);
}
