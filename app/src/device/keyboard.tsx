import { type JSX, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import {
  codeReadings,
  isOwnCode,
  SCAN_OVER_MS,
} from '@consign/domain/till/scanner';

import type { InputHandle } from '@app/components/Input/input';

import type { ScannerProps, Shortcuts } from './keyboard-props';

export const hasKeyboard: boolean = false;

export function useShortcuts(_shortcuts: Shortcuts): void {}

/** Scrolls to what the arrow keys have reached, which only the web hears. */
export function reveal(_view: unknown): void {}

/** A phone's buttons do not answer to Enter. */
export function useScanShield(): void {}

const RETAKE_MS = 400;

/**
 * A phone gives a scanner's keys only to a text field. This unseen one takes
 * the focus whenever no other has it, without raising the on-screen keyboard.
 */
export function KeyboardScanner({ onScan }: ScannerProps): JSX.Element | null {
  const input = useRef<InputHandle>(null);
  const onTop = useIsFocused();

  useEffect(() => {
    if (!onTop) return;
    const retake = () => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    };
    retake();
    const timer = setInterval(retake, RETAKE_MS);
    return () => clearInterval(timer);
  }, [onTop]);

  const quiet = useRef<ReturnType<typeof setTimeout>>(undefined);
  function take(text: string) {
    clearTimeout(quiet.current);
    input.current?.clear();
    if (text) onScan({ typed: text, readings: codeReadings(text) });
  }

  if (!onTop) return null;
  return (
    <TextInput
      ref={input}
      testID="keyboard-scanner"
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => take(nativeEvent.text)}
      onChangeText={text => {
        // Some scanners end with no Enter.
        clearTimeout(quiet.current);
        if (isOwnCode(text))
          quiet.current = setTimeout(take, SCAN_OVER_MS, text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
