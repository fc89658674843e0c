import type { ScreenList } from '@app/navigation/screen-list';

export const paymentScreens: ScreenList = [
  {
    name: 'Payment',
    path: 'payment/:saleId',
    title: 'Payment',
    modal: true,
    load: () =>
      import('./screens/PaymentScreen').then(file => file.PaymentScreen),
  },
];
