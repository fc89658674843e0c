import type { ScreenList } from '@app/navigation/screen-list';

export const stockScreens: ScreenList = [
  {
    name: 'Stock',
    path: 'stock',
    title: 'Stock',
    load: () => import('./screens/StockScreen').then(file => file.StockScreen),
  },
  {
    name: 'Item',
    path: 'stock/:id',
    title: 'Piece',
    load: () => import('./screens/ItemScreen').then(file => file.ItemScreen),
  },
  {
    name: 'ItemForm',
    path: 'stock/form',
    title: 'New piece',
    modal: true,
    load: () =>
      import('./screens/ItemFormScreen').then(file => file.ItemFormScreen),
  },
  {
    name: 'MergeItems',
    path: 'stock/:id/merge',
    title: 'Merge',
    modal: true,
    load: () =>
      import('./screens/MergeItemsScreen').then(file => file.MergeItemsScreen),
  },
];
