import type { ScreenList } from '@app/navigation/screen-list';

export const labelsScreens: ScreenList = [
  {
    name: 'Labels',
    path: 'labels',
    title: 'Labels',
    load: () =>
      import('./screens/LabelsScreen').then(file => file.LabelsScreen),
  },
  {
    name: 'PrintLabels',
    path: 'labels/print',
    title: 'Print labels',
    modal: true,
    load: () =>
      import('./screens/PrintLabelsScreen').then(
        file => file.PrintLabelsScreen,
      ),
  },
];
