import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const journalScreens: ScreenList = [
  {
    name: 'Journal',
    path: 'journal',
    title: () => i18n.t('Sales journal'),
    load: () =>
      import('./screens/JournalScreen').then(file => file.JournalScreen),
  },
];
