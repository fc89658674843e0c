import { indexWords } from '../text/search-terms';
import { searchWords } from '../text/words';

import type { Item } from './schemas';

/** The words by which a piece is found, each once. A change here needs both stored indexes rebuilt. */
export const itemWords = ({
  title,
  brand,
  size,
}: Pick<Item, 'title' | 'brand' | 'size'>): string[] =>
  [
    ...new Set([
      ...indexWords(title),
      ...indexWords(brand),
      searchWords(brand).join(''),
      ...searchWords(size),
    ]),
  ].filter(Boolean);
