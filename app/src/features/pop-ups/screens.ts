import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const popUpsScreens: ScreenList = [
  {
    name: 'Shops',
    path: 'shops',
    title: () => i18n.t('Shops and pop-ups'),
    load: () => import('./screens/ShopsScreen').then(file => file.ShopsScreen),
  },
  {
    name: 'NewShop',
    path: 'shops/new',
    title: () => i18n.t('New shop'),
    modal: true,
    load: () =>
      import('./screens/NewShopScreen').then(file => file.NewShopScreen),
  },
  {
    name: 'NewPopUp',
    path: 'shops/pop-up',
    title: () => i18n.t('New pop-up'),
    modal: true,
    load: () =>
      import('./screens/NewPopUpScreen').then(file => file.NewPopUpScreen),
  },
  {
    name: 'PopUpPieces',
    path: 'pop-ups/:id/pieces',
    title: () => i18n.t('Pieces of the pop-up'),
    load: () =>
      import('./screens/PopUpPiecesScreen').then(
        file => file.PopUpPiecesScreen,
      ),
  },
];
