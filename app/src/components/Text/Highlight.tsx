import { Fragment, type JSX } from 'react';
import { StyleSheet, Text } from 'react-native';

import { searchReadings } from '@consign/domain/text/search-terms';
import { fold } from '@consign/domain/text/words';

/** Goes inside a Text, and sets in bold the word starts that a search matched. */
export function Highlight({
  text,
  query = '',
}: {
  text: string;
  query?: string;
}): JSX.Element {
  const wanted = searchReadings(query).flat();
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
