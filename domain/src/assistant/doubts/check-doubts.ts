import type { Clues } from '../language/clues';
import { type Query, Unclear } from '../query';

import { figureDoubts } from './figures';
import { looseWord } from './loose-words';
import { wordingDoubts } from './wording';

/** Refuses a query that uses every word, yet may not be what the words ask for. */
export function checkDoubts(clues: Clues, query: Query): void {
  for (const doubt of [...wordingDoubts, ...figureDoubts, looseWord]) {
    const reason = doubt(clues, query);
    if (reason) throw new Unclear(reason);
  }
}
