import type { NavigationAction } from '@react-navigation/native';

/** Marks a move that the app makes itself, so that no form asks about its draft. */
export const deliberate = (action: NavigationAction): NavigationAction =>
  Object.assign({ deliberate: true }, action);

export const isDeliberate = (action: NavigationAction): boolean =>
  'deliberate' in action;
