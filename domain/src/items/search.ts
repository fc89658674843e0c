import { indexWords } from '../text/search-terms';
import { searchWords } from '../text/words';

import type { Item } from './schemas';

const MOST_REMEMBERED = 5000;

/** A first sync meets each brand and size hundreds of times. */
function remembering(wordsOf: (text: string) => string[]) {
  const known = new Map<string, string[]>();
  return (text: string) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    const words = known.get(text) ?? wordsOf(text);
    known.set(text, words);
    return words;
  };
}

const brandWords = remembering(brand =>
  [...indexWords(brand), searchWords(brand).join('')].filter(Boolean),
);
const sizeWords = remembering(searchWords);

/** The words by which a piece is found, each once. A change here needs both stored indexes rebuilt. */
export const itemWords = ({
  title,
  brand,
  size,
}: Pick<Item, 'title' | 'brand' | 'size'>): string[] => [
  ...new Set([...indexWords(title), ...brandWords(brand), ...sizeWords(size)]),
];
