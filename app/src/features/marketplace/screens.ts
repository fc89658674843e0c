import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const marketplaceScreens: ScreenList = [
  {
    name: 'ToReceive',
    path: 'to-receive',
    title: () => i18n.t('To receive'),
    load: () =>
      import('./screens/ToReceiveScreen').then(file => file.ToReceiveScreen),
  },
  {
    name: 'OrderForm',
    path: 'new-order',
    title: () => i18n.t('New order'),
    modal: true,
    load: () =>
      import('./screens/OrderFormScreen').then(file => file.OrderFormScreen),
  },
  {
    name: 'Order',
    path: 'to-receive/:id',
    title: () => i18n.t('Order'),
    load: () => import('./screens/OrderScreen').then(file => file.OrderScreen),
  },
  {
    name: 'Messages',
    path: 'messages',
    title: () => i18n.t('Messages'),
    load: () =>
      import('./screens/MessagesScreen').then(file => file.MessagesScreen),
  },
  {
    name: 'Conversation',
    path: 'messages/:id',
    title: () => i18n.t('Conversation'),
    load: () =>
      import('./screens/ConversationScreen').then(
        file => file.ConversationScreen,
      ),
  },
  {
    name: 'MarketplaceLink',
    path: 'settings/marketplace',
    title: () => i18n.t('Marketplace link'),
    load: () =>
      import('./screens/MarketplaceLinkScreen').then(
        file => file.MarketplaceLinkScreen,
      ),
  },
];
