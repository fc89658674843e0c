import type { ScreenList } from '@app/navigation/screen-list';

export const parcelsScreens: ScreenList = [
  {
    name: 'Parcels',
    path: 'parcels',
    title: 'My parcels',
    load: () =>
      import('./screens/ParcelsScreen').then(file => file.ParcelsScreen),
  },
  {
    name: 'MailboxLink',
    path: 'settings/mailbox',
    title: 'Mailbox link',
    load: () =>
      import('./screens/MailboxLinkScreen').then(
        file => file.MailboxLinkScreen,
      ),
  },
];
