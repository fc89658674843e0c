import type { ScreenList } from '@app/navigation/screen-list';

export const journalScreens: ScreenList = [
  {
    name: 'Journal',
    path: 'journal',
    title: 'Sales journal',
    load: () =>
      import('./screens/JournalScreen').then(file => file.JournalScreen),
  },
];
