import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const promotionsScreens: ScreenList = [
  {
    name: 'Promotions',
    path: 'promotions',
    title: () => i18n.t('Promotions'),
    load: () =>
      import('./screens/PromotionsScreen').then(file => file.PromotionsScreen),
  },
  {
    name: 'NewPromotion',
    path: 'promotions/new',
    title: () => i18n.t('New promotion'),
    modal: true,
    load: () =>
      import('./screens/NewPromotionScreen').then(
        file => file.NewPromotionScreen,
      ),
  },
];
