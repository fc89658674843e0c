import { Fragment, type JSX } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fold, searchWords } from '@consign/domain/text/words';

/** Goes inside a Text, and sets in bold the word starts that a search matched. */
export function Highlight({
  text,
  query = '',
}: {
  text: string;
  query?: string;
}): JSX.Element {
  const wanted = searchWords(query);
  if (wanted.length === 0) return <>{text}</>;
  const parts = text.split(/([\s|/,()-]+)/).map((word, place) => {
    const match = wanted.find(start => fold(word).startsWith(start));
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
