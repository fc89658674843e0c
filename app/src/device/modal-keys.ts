import type { ViewProps } from 'react-native';

/** Phones have a back button instead of Escape, and no page to reload. */
export const useModalKeys = (_modal: {
  onEscape?: () => unknown;
  unsaved: boolean;
}): ViewProps => ({});
