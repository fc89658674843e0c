import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const drawerScreens: ScreenList = [
  {
    name: 'CloseRegister',
    path: 'close-register',
    title: () => i18n.t('Close register'),
    load: () =>
      import('./screens/CloseRegisterScreen').then(
        file => file.CloseRegisterScreen,
      ),
  },
  {
    name: 'PastCloses',
    path: 'closes',
    title: () => i18n.t('Past closes'),
    load: () =>
      import('./screens/PastClosesScreen').then(file => file.PastClosesScreen),
  },
  {
    name: 'DayReport',
    path: 'closes/:id',
    title: () => i18n.t('Day report'),
    load: () =>
      import('./screens/DayReportScreen').then(file => file.DayReportScreen),
  },
];
