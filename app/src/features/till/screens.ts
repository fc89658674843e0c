import type { ScreenList } from '@app/navigation/screen-list';

export const tillScreens: ScreenList = [];
