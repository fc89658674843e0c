import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const salesScreens: ScreenList = [
  {
    name: 'Sales',
    path: 'sales',
    title: () => i18n.t('Sales'),
    load: () => import('./screens/SalesScreen').then(file => file.SalesScreen),
  },
  {
    name: 'Sale',
    path: 'sales/:id',
    title: () => i18n.t('Sale'),
    load: () => import('./screens/SaleScreen').then(file => file.SaleScreen),
  },
  {
    name: 'Refund',
    path: 'sales/:id/refund',
    title: () => i18n.t('Refund'),
    modal: true,
    load: () =>
      import('./screens/RefundScreen').then(file => file.RefundScreen),
  },
  {
    name: 'Exchange',
    path: 'sales/:id/exchange',
    title: () => i18n.t('Exchange'),
    modal: true,
    load: () =>
      import('./screens/ExchangeScreen').then(file => file.ExchangeScreen),
  },
  {
    name: 'PutRight',
    path: 'sales/:id/put-right',
    title: () => i18n.t('Put right'),
    modal: true,
    load: () =>
      import('./screens/PutRightScreen').then(file => file.PutRightScreen),
  },
];
