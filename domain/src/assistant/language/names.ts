import { searchWords } from '../../text/words';
import { type Named, type NameKind, type ShopNames, Unclear } from '../query';
import { unclear } from '../unclear';
import { colorWords } from '../vocabulary/pieces';

import { normalize } from './normalize';
import type { Sentence } from './sentence';

export interface NameMatch extends Named {
  kind: NameKind;
}

const people: NameKind[] = ['consignor', 'staff', 'customer'];
const LONGEST_NAME = 12;

/** The ways in which a name may be typed, whole. */
function spellings(name: string): string[] {
  const plain = normalize(name);
  return [
    plain,
    normalize(name.replace(/['’]/g, '')),
    normalize(name.replace(/[&+]/g, ' and ')),
    normalize(name.replace(/[&+]/g, ' et ')),
    plain.replace(/ /g, ''),
  ];
}

/** False for a name that shares nothing with a normalized question. */
export const mayBeNamed = (name: string, text: string): boolean =>
  searchWords(name).some(word => text.includes(word.slice(0, 3)));

/** The shop's names that share a word with the question, by each spelling. */
function indexNames(
  names: ShopNames,
  text: string,
  isVocabulary: (word: string) => boolean,
): Map<string, NameMatch[]> {
  const whole = new Map<string, NameMatch[]>();
  const partial = new Map<string, NameMatch[]>();
  const add = (index: typeof whole, keys: string[], match: NameMatch) => {
    for (const key of new Set(keys))
      index.set(key, [...(index.get(key) ?? []), match]);
  };
  for (const [kind, list] of Object.entries(names) as [NameKind, Named[]][]) {
    for (const named of list) {
      const { name, tag } = named;
      if (!mayBeNamed(`${name} ${tag ?? ''}`, text)) continue;
      const tagged = tag
        ? [
            `${name} ${tag}`,
            `${name} no ${tag}`,
            `${name} n ${tag}`,
            ...(tag.includes('@') ? [tag] : []),
          ]
        : [];
      add(whole, [...spellings(name), ...tagged.map(normalize)], {
        ...named,
        kind,
      });
      if (named.name.includes('@')) continue;
      // "Kooples" is The Kooples, but "Vintage" is not American Vintage.
      const parts = normalize(named.name)
        .split(' ')
        .filter(part =>
          people.includes(kind)
            ? part.length > 2
            : part.length > 4 && !isVocabulary(part),
        );
      add(partial, parts, { ...named, kind });
    }
  }
  for (const [key, matches] of partial) {
    const exact = whole.get(key) ?? [];
    whole.set(key, [
      ...exact,
      ...matches.filter(
        match => !exact.some(other => other.kind === match.kind),
      ),
    ]);
  }
  return whole;
}

/** The words written with a capital, other than the first. */
function capitalized(question: string): Set<string> {
  if (question === question.toUpperCase()) return new Set();
  const found =
    question.trim().match(/(?<=[\s'’"“«])\p{Lu}[\p{L}\p{N}]*/gu) ?? [];
  return new Set(found.map(normalize));
}

/**
 * Takes the shop's own names out of a sentence. Each gives everything that it
 * may mean. A name made of everyday words, such as the brand Only, counts when
 * it has a capital or follows "brand".
 */
export function takeNames(
  sentence: Sentence,
  question: string,
  names: ShopNames,
  isVocabulary: (phrase: string) => boolean,
  isCalendarWord: (word: string) => boolean,
): NameMatch[][] {
  const index = indexNames(names, sentence.text, isVocabulary);
  const capitals = capitalized(question);
  const found: NameMatch[][] = [];

  for (let at = 0; at < sentence.text.length; at = sentence.nextWord(at)) {
    const ahead = sentence.text.slice(at).split(' ', LONGEST_NAME);
    const behind = sentence.text.slice(0, at);
    for (let length = ahead.length; length > 0; length--) {
      const phrase = ahead.slice(0, length).join(' ');
      const matches =
        index.get(phrase) ?? index.get(phrase.replace(/(?<=\p{L}{3})s$/u, ''));
      if (!matches || /^[\d ]*$/.test(phrase)) continue;
      const isDate =
        isCalendarWord(phrase) &&
        /(?:^| )(?:in|en|on|for|from|to|during|sur|since|depuis|last|this|of|de|d|\d+\w*) $/.test(
          behind,
        );
      const marked =
        capitals.has(ahead[0] ?? '') || /(?:brand|marque) $/.test(behind);
      const person = matches.find(match => people.includes(match.kind));
      if (person && !marked && colorWords.flat().includes(phrase))
        throw new Unclear(unclear.colourOrName({ name: person.name }));
      if (isDate || (isVocabulary(phrase) && !marked)) continue;
      // "Marie Martin" is someone else than Marie Dupont and Paul Martin.
      if (
        found.length > 0 &&
        behind.endsWith('_ ') &&
        [matches, found.at(-1) ?? []].every(list =>
          list.every(match => people.includes(match.kind)),
        )
      ) {
        throw new Unclear(unclear.nobody());
      }
      found.push(matches);
      sentence.cut(at, phrase.length);
      break;
    }
  }
  return found;
}

/** The one meaning of a name, given the kinds that the question points to. */
export function chooseName(
  matches: NameMatch[],
  likely: NameKind[],
): NameMatch {
  const kind = likely.find(wanted =>
    matches.some(match => match.kind === wanted),
  );
  // Customers are many, and are meant only when the question says so or nobody else fits.
  const others = matches.filter(match => match.kind !== 'customer');
  const left = kind
    ? matches.filter(match => match.kind === kind)
    : others.length > 0
      ? others
      : matches;
  const [only] = left;
  if (only && left.length === 1) return only;
  const choices = left.slice(0, 4).map(({ kind: role, name, tag }) => {
    const namesakes = left.filter(
      other => other.kind === role && normalize(other.name) === normalize(name),
    );
    return {
      kind: role,
      name: tag && namesakes.length > 1 ? `${name} (${tag})` : name,
    };
  });
  throw new Unclear(unclear.whichOne({ choices }));
}
