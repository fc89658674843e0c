import { StyleSheet, type TextInput } from 'react-native';
import type { ComponentRef } from 'react';

export type InputHandle = ComponentRef<typeof TextInput>;

/** A borderless input. Its frame or label shows the focus instead of a ring. */
export const { bareInput } = StyleSheet.create({
  bareInput: {
    fontSize: 17,
    padding: 0,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
