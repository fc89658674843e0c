import type { ScreenList } from '@app/navigation/screen-list';

export const tillScreens: ScreenList = [
  {
    name: 'Till',
    path: 'till',
    title: 'Till',
    load: () => import('./screens/TillScreen').then(file => file.TillScreen),
  },
];
