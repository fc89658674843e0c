import type { TextInputProps } from 'react-native';

/** Props that select a field's text as it gets the focus, so that typing replaces it. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
