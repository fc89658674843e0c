import type { ComponentRef } from 'react';
import type { TextInput, TextStyle } from 'react-native';

export type InputHandle = ComponentRef<typeof TextInput>;

/** A borderless input. Its frame or label shows the focus instead of a ring. */
export const bareInput = {
  fontSize: 17,
  padding: 0,
  minWidth: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
