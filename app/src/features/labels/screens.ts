import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const labelsScreens: ScreenList = [
  {
    name: 'Labels',
    path: 'labels',
    title: () => i18n.t('Labels'),
    load: () =>
      import('./screens/LabelsScreen').then(file => file.LabelsScreen),
  },
  {
    name: 'PrintLabels',
    path: 'labels/print',
    title: () => i18n.t('Print labels'),
    modal: true,
    load: () =>
      import('./screens/PrintLabelsScreen').then(
        file => file.PrintLabelsScreen,
      ),
  },
];
