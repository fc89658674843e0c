import {
  type JSX,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { watchForStrayScans } from '@consign/domain/till/stray-scan';

import { Box } from '@app/device/bare-views';
import { haptic } from '@app/device/haptics';
import { hasKeyboard } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Text } from '../Text/Text';

import { FieldFrame, type FieldText } from './FieldFrame';
import { bareInput, EnterContext, type InputHandle } from './input';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: {
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextRowProps
  extends
    FieldText,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => unknown;
  /** Picks the keypad and turns off corrections that would get in the way. */
  kind?: keyof typeof kinds;
  /** Undoes a barcode that is scanned into it. Text is never undone, since people type as fast. */
  refusesScans?: boolean;
  prefix?: string;
  /** A unit, or a small control such as a suggestion. */
  suffix?: ReactNode;
  ref?: Ref<InputHandle>;
}

export function TextRow({
  label,
  hint,
  error,
  kind = 'text',
  refusesScans,
  prefix,
  suffix,
  onChange,
  ...input
}: TextRowProps): JSX.Element {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [scans] = useState(watchForStrayScans);
  const [stray, setStray] = useState(false);
  const onEnter = useContext(EnterContext);

  function change(text: string) {
    if (refusesScans) scans.changed(input.value, text, Date.now());
    setStray(false);
    onChange(text);
  }

  function undoScan(): boolean {
    const before = scans.ended(Date.now());
    if (before === null) return false;
    haptic('error');
    setStray(true);
    onChange(before);
    return true;
  }

  const color = input.readOnly ? palette.secondary : palette.text;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={
        stray ? i18n.t('A scan does not go here, so it was left out') : error
      }
      focused={focused}
    >
      <Box style={styles.line}>
        {prefix ? (
          <Text aria-hidden color="secondary" style={styles.affix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.secondary}
          // At a desk there is no keyboard to put away, so Enter keeps the focus.
          submitBehavior={
            hasKeyboard && !input.multiline ? 'submit' : undefined
          }
          {...kinds[kind]}
          {...input}
          onChangeText={change}
          onSubmitEditing={event => {
            if (undoScan()) return;
            if (input.onSubmitEditing) input.onSubmitEditing(event);
            else if (!input.multiline) onEnter?.();
          }}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            undoScan();
            input.onBlur?.(event);
          }}
          style={[
            bareInput,
            styles.input,
            input.multiline && styles.tall,
            { color },
          ]}
        />
        {typeof suffix === 'string' ? (
          <Text color="secondary" style={styles.affix}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </Box>
    </FieldFrame>
  );
}

const LABEL_HEIGHT = 24;

const styles = StyleSheet.create({
  // The input reaches up over its label, so that a tap there focuses it too.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -LABEL_HEIGHT,
  },
  input: {
    flex: 1,
    minHeight: 58,
    paddingTop: LABEL_HEIGHT + 2,
    paddingBottom: 10,
  },
  affix: { paddingTop: LABEL_HEIGHT + 2, paddingBottom: 10 },
  tall: {
    minHeight: 88,
    marginTop: LABEL_HEIGHT,
    paddingTop: 2,
    textAlignVertical: 'top',
  },
});
