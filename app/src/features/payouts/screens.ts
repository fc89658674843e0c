import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const payoutsScreens: ScreenList = [
  {
    name: 'NewPayout',
    path: 'consignors/:consignorId/payout',
    title: () => i18n.t('Pay out'),
    modal: true,
    load: () =>
      import('./screens/NewPayoutScreen').then(file => file.NewPayoutScreen),
  },
  {
    name: 'Payout',
    path: 'payouts/:id',
    title: () => i18n.t('Payout'),
    load: () =>
      import('./screens/PayoutScreen').then(file => file.PayoutScreen),
  },
  {
    name: 'PayEveryone',
    path: 'pay-everyone',
    title: () => i18n.t('Pay everyone who is due'),
    modal: true,
    load: () =>
      import('./screens/PayEveryoneScreen').then(
        file => file.PayEveryoneScreen,
      ),
  },
  {
    name: 'PayoutRun',
    path: 'payout-runs/:id',
    title: () => i18n.t('Payouts'),
    load: () =>
      import('./screens/PayoutRunScreen').then(file => file.PayoutRunScreen),
  },
];
