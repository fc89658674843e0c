import { shopDay } from '../time/shop-time';

import type { Item } from './schemas';

/** The day from which a piece's age counts: that of its record, or of an earlier deposit. */
export function entryDay(
  { createdAt, depositedOn }: Pick<Item, 'createdAt' | 'depositedOn'>,
  timeZone: string,
): string {
  const recordedOn = shopDay(createdAt, timeZone);
  return depositedOn && depositedOn < recordedOn ? depositedOn : recordedOn;
}
