import { createContext, type JSX, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { searchReadings } from '@consign/domain/text/search-terms';
import { fold } from '@consign/domain/text/words';

import { Span } from '@app/device/bare-views';

let last = { query: '', readings: searchReadings('').flat() };

/** Every row of a list asks about the same search. */
function readingsOf(query: string) {
  if (query === '') return [];
  if (query !== last.query)
    last = { query, readings: searchReadings(query).flat() };
  return last.readings;
}

/** The search of a whole list. A key then redraws the words of a row that stays, and not the row. */
export const ListQuery = createContext('');

/** Goes inside a Text, and sets in bold the word starts that a search matched. */
export function Highlight({
  text,
  query,
}: {
  text: string;
  query?: string;
}): JSX.Element {
  const wanted = readingsOf(query ?? use(ListQuery));
  if (wanted.length === 0) return <>{text}</>;
  const parts: ReactNode[] = [];
  let plain = '';
  for (const word of text.split(/([\s|/,()-]+|\b[dl]['’])/i)) {
    const folded = fold(word);
    const match = wanted.some(({ others }) => others.includes(folded))
      ? word
      : wanted.find(({ start }) => folded.startsWith(start))?.start;
    if (!match) {
      plain += word;
      continue;
    }
    parts.push(
      plain,
      <Span key={parts.length} style={styles.match}>
        {word.slice(0, match.length)}
      </Span>,
    );
    plain = word.slice(match.length);
  }
  return <>{[...parts, plain]}</>;
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
