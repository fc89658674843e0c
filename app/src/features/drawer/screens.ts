import type { ScreenList } from '@app/navigation/screen-list';

export const drawerScreens: ScreenList = [
  {
    name: 'CloseRegister',
    path: 'close-register',
    title: 'Close register',
    keepsDraft: true,
    load: () =>
      import('./screens/CloseRegisterScreen').then(
        file => file.CloseRegisterScreen,
      ),
  },
  {
    name: 'PastCloses',
    path: 'closes',
    title: 'Past closes',
    load: () =>
      import('./screens/PastClosesScreen').then(file => file.PastClosesScreen),
  },
  {
    name: 'DayReport',
    path: 'closes/:id',
    title: 'Day report',
    load: () =>
      import('./screens/DayReportScreen').then(file => file.DayReportScreen),
  },
];
