import { type ComponentRef, createContext } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

export type InputHandle = ComponentRef<typeof TextInput>;

/** What Enter does in a field that has no `onSubmitEditing` of its own. */
export const EnterContext = createContext<(() => unknown) | undefined>(
  undefined,
);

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
