import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const homeScreens: ScreenList = [
  {
    name: 'Home',
    path: 'home',
    title: () => i18n.t('Home'),
    load: () => import('./screens/HomeScreen').then(file => file.HomeScreen),
  },
];
