import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const reconciliationScreens: ScreenList = [
  {
    name: 'Reconciliation',
    path: 'accounting/cards',
    title: () => i18n.t('Card reconciliation'),
    load: () =>
      import('./screens/ReconciliationScreen').then(
        file => file.ReconciliationScreen,
      ),
  },
  {
    name: 'CardDay',
    path: 'accounting/cards/:day',
    title: () => i18n.t('Card payments'),
    load: () =>
      import('./screens/CardDayScreen').then(file => file.CardDayScreen),
  },
];
