import type { Clues } from '../language/clues';
import type { Query } from '../query';

/** Gives the reason to refuse, if its kind of misreading may have happened. */
export type Doubt = (clues: Clues, query: Query) => string | false;
