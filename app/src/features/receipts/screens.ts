import type { ScreenList } from '@app/navigation/screen-list';

export const receiptsScreens: ScreenList = [
  {
    name: 'Printer',
    path: 'settings/printer',
    title: 'Printer',
    load: () =>
      import('./screens/PrinterScreen').then(file => file.PrinterScreen),
  },
];
