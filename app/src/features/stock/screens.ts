import type { ScreenList } from '@app/navigation/screen-list';

export const stockScreens: ScreenList = [];
