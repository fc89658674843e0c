import type { ScreenList } from '@app/navigation/screen-list';

export const homeScreens: ScreenList = [
  {
    name: 'Home',
    path: 'home',
    title: 'Home',
    load: () => import('./screens/HomeScreen').then(file => file.HomeScreen),
  },
];
