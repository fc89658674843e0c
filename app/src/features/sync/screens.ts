import type { ScreenList } from '@app/navigation/screen-list';

export const syncScreens: ScreenList = [
  {
    name: 'Sync',
    path: 'sync',
    title: 'Sync',
    load: () => import('./screens/SyncScreen').then(file => file.SyncScreen),
  },
];
