import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const paymentScreens: ScreenList = [
  {
    name: 'Payment',
    path: 'payment/:saleId',
    title: () => i18n.t('Payment'),
    modal: true,
    load: () =>
      import('./screens/PaymentScreen').then(file => file.PaymentScreen),
  },
];
