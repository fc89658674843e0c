import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const holdsScreens: ScreenList = [
  {
    name: 'Holds',
    path: 'holds',
    title: () => i18n.t('Holds'),
    load: () => import('./screens/HoldsScreen').then(file => file.HoldsScreen),
  },
  {
    name: 'Hold',
    path: 'holds/:id',
    title: () => i18n.t({ id: 'Hold (noun)', message: 'Hold' }),
    load: () => import('./screens/HoldScreen').then(file => file.HoldScreen),
  },
];
