import type { ShopWrite } from '../../db/shop-write';

import { linkEntry, type NewEntry } from './link-entry';
import { sealPastPeriods } from './seals';

/** Gives the entry's `seq`. A month's first entry comes after the seal of the one before. */
export async function appendToJournal(
  write: ShopWrite,
  entry: NewEntry,
): Promise<number> {
  await sealPastPeriods(write);
  return linkEntry(write, entry);
}
