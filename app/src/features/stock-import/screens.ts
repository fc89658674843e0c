import type { ScreenList } from '@app/navigation/screen-list';

export const stockImportScreens: ScreenList = [
  {
    name: 'ImportStock',
    path: 'import',
    title: 'Import stock',
    load: () =>
      import('./screens/ImportStockScreen').then(
        file => file.ImportStockScreen,
      ),
  },
];
