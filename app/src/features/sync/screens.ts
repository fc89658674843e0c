import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const syncScreens: ScreenList = [
  {
    name: 'Sync',
    path: 'sync',
    title: () => i18n.t('Sync'),
    load: () => import('./screens/SyncScreen').then(file => file.SyncScreen),
  },
];
