import type { TextInputProps } from 'react-native';

// React Native Web's `selectTextOnFocus` selects a moment later, and so can
// swallow the first key: 12,50 would become 2,50.
export const selectOnFocus: TextInputProps = {
  onFocus: event => (event.target as unknown as HTMLInputElement).select(),
};
