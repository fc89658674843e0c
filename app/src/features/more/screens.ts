import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const moreScreens: ScreenList = [
  {
    name: 'More',
    path: 'more',
    title: () => i18n.t('More'),
    load: () => import('./screens/MoreScreen').then(file => file.MoreScreen),
  },
];
