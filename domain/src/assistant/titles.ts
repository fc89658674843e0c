import { searchWords } from '../text/words';

import { withPlurals } from './vocabulary/pieces';

/** Phrases that hold the name of another kind of piece: a T-shirt is not a shirt. */
const phrases: [RegExp, string][] = [
  [/ (?:t|tee) shirt/g, ' tshirt'],
  [/ sweat shirt/g, ' sweatshirt'],
  [/ en jeans?(?= )| jean(?= (?:jacket|skirt|shorts|shirt) )/g, ' denim'],
  [/ short(?= sleeve)| tie(?= (?:dye|neck|waist|front) )| jean(?= paul )/g, ''],
  [/ (?:shirt|jumper|sweater)(?= dress )| dress(?= (?:shirt|shoes) )/g, ''],
  [/(?<= robe) (?:chemise|pull)(?= )/g, ''],
];

/** A title's words, with a space on both sides of each. */
export const titleWords = (title: string): string =>
  phrases.reduce(
    (words, [phrase, meaning]) => words.replace(phrase, meaning),
    ` ${searchWords(title).join(' ')} `,
  );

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
