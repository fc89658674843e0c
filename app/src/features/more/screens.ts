import type { ScreenList } from '@app/navigation/screen-list';

export const moreScreens: ScreenList = [
  {
    name: 'More',
    path: 'more',
    title: 'More',
    load: () => import('./screens/MoreScreen').then(file => file.MoreScreen),
  },
];
