import type { ScreenList } from '@app/navigation/screen-list';

export const sessionScreens: ScreenList = [];

/** Shown while nobody is signed in, the first by default. */
export const signedOutScreens: ScreenList = [];
