import { type JSX, useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useShared } from '@app/components/KitProvider/shared-value';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { closeFind, findIsOpen } from '@app/navigation/navigate';

import { openCode } from '../open-code';

import type { FindSheet } from './FindSheet';

/** The sheet's animation library is large, so it is loaded when first opened. */
let loaded: typeof FindSheet | undefined;

function OpenFind(): JSX.Element {
  const [Sheet, setSheet] = useState(() => loaded);
  const [typed, setTyped] = useState('');
  useEffect(() => {
    import('./FindSheet').then(
      file => setSheet(() => (loaded = file.FindSheet)),
      error => {
        closeFind();
        toastError(error);
      },
    );
  }, []);
  if (Sheet) return <Sheet typed={typed} onType={setTyped} />;
  // Keeps what is typed or scanned before the sheet is there.
  return (
    <TextInput
      aria-label={i18n.t('Search the shop')}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      value={typed}
      onChangeText={setTyped}
      submitBehavior="submit"
      onSubmitEditing={() => openCode(typed.trim()).catch(toastError)}
      onKeyPress={({ nativeEvent }) =>
        nativeEvent.key === 'Escape' && closeFind()
      }
      style={styles.unseen}
    />
  );
}

export function FindHost(): JSX.Element | null {
  useEffect(() => closeFind, []);
  return useShared(findIsOpen) ? <OpenFind /> : null;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
