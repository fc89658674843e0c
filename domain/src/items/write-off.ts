import { z } from 'zod';

import { id } from '../api/fields';

import { isOnShelf, notOnShelf } from './give-back';
import { type Item, type WriteOffReason, writeOffReason } from './schemas';

export const writeOffRequest = z.object({
  /** Null puts a piece that was written off back in stock. */
  reason: writeOffReason.nullable(),
  /** A request that is sent again under this id changes nothing. */
  editId: id.optional(),
});

/** Asked again, it gives the piece back unchanged. */
export function writeOff(
  item: Item,
  reason: WriteOffReason | null,
  now: string,
): Item {
  if ((item.status === 'written_off') === (reason !== null)) return item;
  if (reason && !isOnShelf(item)) throw notOnShelf(item);
  return {
    ...item,
    status: reason ? 'written_off' : 'in_stock',
    writeOffReason: reason,
    writtenOffAt: reason && now,
    updatedAt: now,
  };
}
