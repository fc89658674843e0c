import AsyncStorage from '@react-native-async-storage/async-storage';

import { conflict } from '@consign/domain/api/refusal';
import { syncReasons } from '@consign/domain/sync/reasons';

import { hasFileStorage, openSqlite } from '@app/device/sqlite';
import { lastUnsentCount, noteUnsentCount } from '@app/device/storage';

import { createLocalDb, type LocalDb } from './database';
import { erase, migrate, schemaVersion } from './migrations';
import { countOnlyHere } from './outbox';

// Each shop has its own database file. A browser's SQLite holds only a few files
// and cannot delete one, so the device reuses a fixed set.
const FILES = ['shop-1.db', 'shop-2.db', 'shop-3.db', 'shop-4.db'];
const KEY = 'shop-files';

interface ShopFile {
  file: string;
  shopId: string;
}

/** The most recently opened first. */
const readIndex = async (): Promise<ShopFile[]> =>
  JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]');

const writeIndex = (index: ShopFile[]) =>
  AsyncStorage.setItem(KEY, JSON.stringify(index));

async function withFile<T>(file: string, work: (db: LocalDb) => Promise<T>) {
  const db = createLocalDb(await openSqlite(file));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

const unsentIn = (file: string) =>
  withFile(file, async db => {
    await migrate(db);
    return countOnlyHere(db);
  });

async function spareFile(index: ShopFile[]): Promise<string> {
  const free = FILES.find(file => !index.some(used => used.file === file));
  if (free) return free;
  for (const { file } of [...index].reverse()) {
    if ((await unsentIn(file)) === 0) return file;
  }
  throw conflict(
    'no_free_file',
    syncReasons.tooManyShops({ count: FILES.length }),
  );
}

interface OpenedShop {
  db: LocalDb;
  inMemory: boolean;
  /** If the shop's file was removed behind the app's back: how many unsent changes it held. */
  lostChanges: number | null;
}

export async function openShopFile(shopId: string): Promise<OpenedShop> {
  if (!(await hasFileStorage())) {
    const db = createLocalDb(await openSqlite(':memory:'));
    await migrate(db);
    return { db, inMemory: true, lostChanges: null };
  }
  const index = await readIndex();
  const known = index.find(used => used.shopId === shopId)?.file;
  const file = known ?? (await spareFile(index));
  const others = index.filter(used => used.file !== file);
  const db = createLocalDb(await openSqlite(file));
  try {
    if (!known) await writeIndex(others);
    const isEmpty = !known || (await schemaVersion(db)) === 0;
    const unsent = lastUnsentCount(shopId);
    const wasRemoved = isEmpty && (known !== undefined || unsent > 0);
    if (isEmpty) await erase(db);
    await migrate(db);
    await writeIndex([{ file, shopId }, ...others]);
    return { db, inMemory: false, lostChanges: wasRemoved ? unsent : null };
  } catch (error) {
    await db.close();
    throw error;
  }
}

export const shopsOnDevice = async (): Promise<string[]> =>
  (await readIndex()).map(used => used.shopId);

/** Unsent changes outside the open database: in other shops, or in files that the browser now withholds. */
export async function unsentElsewhere(openShopId: string): Promise<number> {
  const canRead = await hasFileStorage();
  let count = 0;
  for (const { file, shopId } of await readIndex()) {
    if (!canRead) count += lastUnsentCount(shopId);
    else if (shopId !== openShopId) count += await unsentIn(file);
  }
  return count;
}

/** The shop's database must be closed. */
export async function eraseShopFile(shopId: string): Promise<void> {
  const index = await readIndex();
  const file = index.find(used => used.shopId === shopId)?.file;
  noteUnsentCount(shopId, 0);
  if (!file) return;
  await withFile(file, erase);
  await writeIndex(index.filter(used => used.file !== file));
}
