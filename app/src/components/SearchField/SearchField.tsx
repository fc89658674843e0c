import { type JSX, type Ref, useCallback, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { radius, space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { type IconAction, IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { bareInput, type InputHandle } from '../Input/input';

interface Props extends Omit<TextInputProps, 'onChange' | 'style'> {
  /** Its name, and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  actions?: IconAction[];
  ref?: Ref<InputHandle>;
}

export function SearchField({ label, actions, ...input }: Props): JSX.Element {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { onChangeText } = input;
  const clear = useCallback(() => onChangeText(''), [onChangeText]);
  const borderColor = focused ? palette.tint : palette.fill;
  return (
    <Box style={[styles.field, { backgroundColor: palette.fill, borderColor }]}>
      <Icon name="find" size={22} color="onFill" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.onFill}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        {...input}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[bareInput, styles.input, { color: palette.text }]}
      />
      {input.value !== '' && (
        <IconButton
          icon="remove"
          label={i18n.t('Clear text')}
          color="onFill"
          size={18}
          onPress={clear}
        />
      )}
      {actions?.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.l,
    marginBottom: space.s,
    paddingLeft: space.m,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  input: { flex: 1, minHeight: TARGET, marginLeft: space.s },
});
