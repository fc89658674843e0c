import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const consignorImportScreens: ScreenList = [
  {
    name: 'ImportConsignors',
    path: 'import/consignors',
    title: () => i18n.t('Import consignors'),
    load: () =>
      import('./screens/ImportConsignorsScreen').then(
        file => file.ImportConsignorsScreen,
      ),
  },
];
