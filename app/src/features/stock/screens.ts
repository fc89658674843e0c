import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const stockScreens: ScreenList = [
  {
    name: 'Stock',
    path: 'stock',
    title: () => i18n.t('Stock'),
    load: () => import('./screens/StockScreen').then(file => file.StockScreen),
  },
  {
    name: 'Item',
    path: 'stock/:id',
    title: () => i18n.t('Piece'),
    load: () => import('./screens/ItemScreen').then(file => file.ItemScreen),
  },
  {
    name: 'ItemForm',
    path: 'stock/form',
    title: () => i18n.t('New piece'),
    modal: true,
    load: () =>
      import('./screens/ItemFormScreen').then(file => file.ItemFormScreen),
  },
  {
    name: 'MergeItems',
    path: 'stock/:id/merge',
    title: () => i18n.t('Merge'),
    modal: true,
    load: () =>
      import('./screens/MergeItemsScreen').then(file => file.MergeItemsScreen),
  },
  {
    name: 'BatchDone',
    path: 'batch',
    title: () => i18n.t('Batch finished'),
    modal: true,
    load: () =>
      import('./screens/BatchDoneScreen').then(file => file.BatchDoneScreen),
  },
];
