import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const tillScreens: ScreenList = [
  {
    name: 'Till',
    path: 'till',
    title: () => i18n.t('Till'),
    load: () => import('./screens/TillScreen').then(file => file.TillScreen),
  },
];
