import type { ScreenList } from '@app/navigation/screen-list';

export const payoutsScreens: ScreenList = [
  {
    name: 'NewPayout',
    path: 'consignors/:consignorId/payout',
    title: 'Pay out',
    modal: true,
    load: () =>
      import('./screens/NewPayoutScreen').then(file => file.NewPayoutScreen),
  },
  {
    name: 'Payout',
    path: 'payouts/:id',
    title: 'Payout',
    load: () =>
      import('./screens/PayoutScreen').then(file => file.PayoutScreen),
  },
];
