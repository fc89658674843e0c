import type { ScreenList } from '@app/navigation/screen-list';

export const accountingScreens: ScreenList = [
  {
    name: 'Accounting',
    path: 'accounting',
    title: 'Accounting',
    load: () =>
      import('./screens/AccountingScreen').then(file => file.AccountingScreen),
  },
];
