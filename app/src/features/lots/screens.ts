import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const lotsScreens: ScreenList = [
  {
    name: 'Lots',
    path: 'lots',
    title: () => i18n.t('Purchase lots'),
    load: () => import('./screens/LotsScreen').then(file => file.LotsScreen),
  },
  {
    name: 'Lot',
    path: 'lots/:id',
    title: () => i18n.t('Purchase lot'),
    load: () => import('./screens/LotScreen').then(file => file.LotScreen),
  },
  {
    name: 'LotForm',
    path: 'lots/new',
    title: () => i18n.t('New lot'),
    modal: true,
    load: () =>
      import('./screens/LotFormScreen').then(file => file.LotFormScreen),
  },
];
