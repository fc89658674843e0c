import { Platform } from 'react-native';

/** Props that tell a screen reader which entry of a menu is the open one. */
export const current = (selected: boolean): object =>
  Platform.OS === 'web'
    ? { 'aria-current': selected ? 'page' : undefined }
    : { 'aria-selected': selected };
