import type { ScreenList } from '@app/navigation/screen-list';

export const accountingScreens: ScreenList = [];
