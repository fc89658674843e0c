import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const receiptsScreens: ScreenList = [
  {
    name: 'Printer',
    path: 'settings/printer',
    title: () => i18n.t('Printer'),
    load: () =>
      import('./screens/PrinterScreen').then(file => file.PrinterScreen),
  },
];
