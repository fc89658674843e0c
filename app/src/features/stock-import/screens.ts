import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const stockImportScreens: ScreenList = [
  {
    name: 'ImportStock',
    path: 'import',
    title: () => i18n.t('Import stock'),
    load: () =>
      import('./screens/ImportStockScreen').then(
        file => file.ImportStockScreen,
      ),
  },
];
