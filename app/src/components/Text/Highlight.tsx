import { Fragment, type JSX } from 'react';
import { StyleSheet, Text } from 'react-native';

import { searchReadings } from '@consign/domain/text/search-terms';
import { fold } from '@consign/domain/text/words';

let last = { query: '', readings: searchReadings('').flat() };

/** Every row of a list asks about the same search. */
function readingsOf(query: string) {
  if (query === '') return [];
  if (query !== last.query)
    last = { query, readings: searchReadings(query).flat() };
  return last.readings;
}

/** Goes inside a Text, and sets in bold the word starts that a search matched. */
export function Highlight({
  text,
  query = '',
}: {
  text: string;
  query?: string;
}): JSX.Element {
  const wanted = readingsOf(query);
  if (wanted.length === 0) return <>{text}</>;
  const parts = text.split(/([\s|/,()-]+|\b[dl]['’])/i).map((word, place) => {
    const folded = fold(word);
    const match = wanted.some(({ others }) => others.includes(folded))
      ? word
      : wanted.find(({ start }) => folded.startsWith(start))?.start;
    if (!match) return word;
    return (
      <Fragment key={place}>
        <Text style={styles.match}>{word.slice(0, match.length)}</Text>
        {word.slice(match.length)}
      </Fragment>
    );
  });
  return <>{parts}</>;
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
