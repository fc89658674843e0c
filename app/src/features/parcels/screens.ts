import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const parcelsScreens: ScreenList = [
  {
    name: 'Parcels',
    path: 'parcels',
    title: () => i18n.t('My parcels'),
    load: () =>
      import('./screens/ParcelsScreen').then(file => file.ParcelsScreen),
  },
  {
    name: 'MailboxLink',
    path: 'settings/mailbox',
    title: () => i18n.t('Mailbox link'),
    load: () =>
      import('./screens/MailboxLinkScreen').then(
        file => file.MailboxLinkScreen,
      ),
  },
];
