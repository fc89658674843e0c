import type { Reason } from '../../language/reason';
import { monthIndex } from '../../time/month-names';
import {
  type Filters,
  type NameKind,
  type Period,
  type Query,
  type ShopNames,
  Unclear,
} from '../query';
import { unclear } from '../unclear';
import {
  type Concept,
  conceptPatterns,
  patternsOf,
} from '../vocabulary/concepts';
import {
  fillerPhrases,
  fillerWords,
  misleadingPhrases,
} from '../vocabulary/fillers';
import { rewrites } from '../vocabulary/rewrites';
import { weekdayIndex } from '../vocabulary/time';

import { dateAt } from './dates';
import { filterNames, takeNumberFilters, takeWordFilters } from './filters';
import { chooseName, type NameMatch, takeNames } from './names';
import { takePeriods } from './periods';
import { Sentence, words } from './sentence';

export interface ShopContext {
  today: string;
  names: ShopNames;
}

const whole = (pattern: string) => new RegExp(`(?:${pattern})(?= |$)`, 'y');
const lexicon = [
  ...conceptPatterns.map(({ concept, pattern }) => ({
    concept,
    pattern: whole(pattern),
  })),
  ...patternsOf(fillerPhrases).map(pattern => ({
    concept: null,
    pattern: whole(pattern),
  })),
];
const misleading = words(patternsOf(misleadingPhrases).join('|'));

const rewriting = rewrites.map(([pattern, replacement]) => ({
  pattern: words(pattern),
  replacement,
}));

function conceptAt(text: string, position: number) {
  let best: { concept: Concept | null; end: number } | null = null;
  for (const { concept, pattern } of lexicon) {
    pattern.lastIndex = position;
    if (pattern.test(text) && pattern.lastIndex > (best?.end ?? 0))
      best = { concept, end: pattern.lastIndex };
  }
  return best;
}

const isCalendarWord = (word: string) =>
  monthIndex(word) >= 0 || weekdayIndex(word) >= 0;

/** Whether every word of a phrase has a meaning of its own, whatever the shop. */
export function isVocabulary(phrase: string): boolean {
  const sentence = new Sentence(phrase);
  takeWordFilters(sentence);
  return sentence.left.every(
    word =>
      fillerWords.has(word) ||
      /^(?:only|not|no|new|next|good|other|more|less|how|much|many|than|over|under|ever|since|depuis|plus|moins)$/.test(
        word,
      ) ||
      dateAt(word, 0) ||
      isCalendarWord(word) ||
      conceptAt(word, 0),
  );
}

/** All that was recognized in a question, with a note of what has been used. */
export class Clues {
  readonly periods: Period[];
  readonly filters: Filters;
  /** In the order said. */
  readonly concepts: Concept[] = [];
  readonly numbers: number[] = [];
  readonly unknown: string[] = [];
  readonly passedOver: string[] = [];
  private readonly text: string;
  private readonly used = new Set<Concept>();

  constructor(text: string, question: string, { today, names }: ShopContext) {
    const sentence = new Sentence(text);
    const named = takeNames(
      sentence,
      question,
      names,
      isVocabulary,
      isCalendarWord,
    );
    for (const { pattern, replacement } of rewriting)
      sentence.text = sentence.text
        .replace(pattern, replacement)
        .replace('  ', ' ');
    this.text = sentence.text;
    const trap = misleading.exec(sentence.text);
    if (trap) throw new Unclear(unclear.noFigure({ words: trap[0] }));

    const numberFilters = takeNumberFilters(sentence, today);
    this.periods = takePeriods(sentence, today);
    this.filters = { ...numberFilters, ...takeWordFilters(sentence) };
    this.readConcepts(sentence.text);
    if (this.take('marketplace')) this.filters.marketplace = true;
    for (const matches of named) this.addName(matches);
  }

  has(...concepts: Concept[]): boolean {
    return concepts.some(concept => this.concepts.includes(concept));
  }

  /** Like `has`, and marks them as accounted for. */
  take(...concepts: Concept[]): boolean {
    for (const concept of concepts) this.used.add(concept);
    return this.has(...concepts);
  }

  /** Whether the question has these very words, given as a pattern. A name reads as `_`. */
  says(pattern: string): boolean {
    return words(pattern).test(this.text);
  }

  /** Whether `second` comes straight after `first`, leaving out filler. */
  follows(first: Concept, second: Concept): boolean {
    return this.concepts.some(
      (concept, at) => concept === first && this.concepts[at + 1] === second,
    );
  }

  hasFilter(...names: (keyof Filters)[]): boolean {
    return filterNames(this.filters).some(name => names.includes(name));
  }

  get unused(): Concept[] {
    return this.concepts.filter(concept => !this.used.has(concept));
  }

  private readConcepts(text: string): void {
    for (let at = 0; at < text.length;) {
      const found = conceptAt(text, at);
      const [word = ''] = text.slice(at).split(' ', 1);
      if (found?.concept) this.concepts.push(found.concept);
      else if (!found && /^\d{1,3}$/.test(word))
        this.numbers.push(Number(word));
      else if (!found && word !== '_')
        (fillerWords.has(word) ? this.passedOver : this.unknown).push(word);
      at = (found?.end ?? at + word.length) + 1;
    }
  }

  private addName(matches: NameMatch[]): void {
    const kinds: NameKind[] = [
      'consignor',
      'staff',
      'customer',
      'supplier',
      'brand',
    ];
    const said = kinds.filter(kind => this.has(kind));
    const implied: NameKind[] = this.has(
      'owe',
      'toPay',
      'dueLater',
      'payout',
      'commission',
    )
      ? ['consignor']
      : [];
    if (this.has('buy', 'spend')) implied.push('supplier', 'brand', 'customer');
    const { kind, ...named } = chooseName(matches, [...said, ...implied]);
    this.filters[kind] = [
      ...(this.filters[kind] ?? []).filter(other => other.id !== named.id),
      named,
    ];
  }
}

/** Gives the reason to refuse, if its kind of misreading may have happened. */
export type Doubt = (clues: Clues, query: Query) => Reason | false;
