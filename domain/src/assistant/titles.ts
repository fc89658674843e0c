import { searchWords } from '../text/words';

import { withPlurals } from './vocabulary/pieces';

/** A title's words, with a space on both sides of each. A T-shirt is not a shirt. */
export const titleWords = (title: string): string =>
  ` ${searchWords(title).join(' ')} `
    .replace(/ (?:t|tee) shirt/g, ' tshirt')
    .replace(/ sweat shirt/g, ' sweatshirt');

/** Whether `titleWords` hold a word of each group, or its plural. */
export function hasWords(groups: string[][]): (words: string) => boolean {
  const patterns = groups.map(
    group =>
      new RegExp(
        ` (?:${group
          .map(word => titleWords(word).trim())
          .flatMap(withPlurals)
          .join('|')}) `,
      ),
  );
  return words => patterns.every(pattern => pattern.test(words));
}
