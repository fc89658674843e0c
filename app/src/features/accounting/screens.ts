import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const accountingScreens: ScreenList = [
  {
    name: 'Accounting',
    path: 'accounting',
    title: () => i18n.t('Accounting'),
    load: () =>
      import('./screens/AccountingScreen').then(file => file.AccountingScreen),
  },
];
