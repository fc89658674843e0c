import type { ScreenList } from '@app/navigation/screen-list';

export const marketplaceScreens: ScreenList = [
  {
    name: 'ToReceive',
    path: 'to-receive',
    title: 'To receive',
    load: () =>
      import('./screens/ToReceiveScreen').then(file => file.ToReceiveScreen),
  },
  {
    name: 'OrderForm',
    path: 'new-order',
    title: 'New order',
    modal: true,
    load: () =>
      import('./screens/OrderFormScreen').then(file => file.OrderFormScreen),
  },
  {
    name: 'Order',
    path: 'to-receive/:id',
    title: 'Order',
    load: () => import('./screens/OrderScreen').then(file => file.OrderScreen),
  },
  {
    name: 'Messages',
    path: 'messages',
    title: 'Messages',
    load: () =>
      import('./screens/MessagesScreen').then(file => file.MessagesScreen),
  },
  {
    name: 'Conversation',
    path: 'messages/:id',
    title: 'Conversation',
    load: () =>
      import('./screens/ConversationScreen').then(
        file => file.ConversationScreen,
      ),
  },
  {
    name: 'MarketplaceLink',
    path: 'settings/marketplace',
    title: 'Marketplace link',
    load: () =>
      import('./screens/MarketplaceLinkScreen').then(
        file => file.MarketplaceLinkScreen,
      ),
  },
];
