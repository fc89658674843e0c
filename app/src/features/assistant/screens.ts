import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const assistantScreens: ScreenList = [
  {
    name: 'Answer',
    path: 'answers/:id',
    title: () => i18n.t('Behind the figure'),
    load: () =>
      import('./screens/AnswerScreen').then(file => file.AnswerScreen),
  },
];
