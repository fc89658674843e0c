import { searchWords } from '../text/words';

import type { Item } from './schemas';

/** The words by which a piece is found, each once. */
export const itemWords = (
  item: Pick<Item, 'title' | 'brand' | 'size'>,
): string[] => [
  ...new Set(searchWords(`${item.title} ${item.brand} ${item.size}`)),
];
