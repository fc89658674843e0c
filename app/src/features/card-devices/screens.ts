import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const cardDevicesScreens: ScreenList = [
  {
    name: 'CardDevices',
    path: 'settings/card-devices',
    title: () => i18n.t('Card devices'),
    load: () =>
      import('./screens/CardDevicesScreen').then(
        file => file.CardDevicesScreen,
      ),
  },
  {
    name: 'CardDevice',
    path: 'settings/card-devices/:id',
    title: () => i18n.t('Card device'),
    load: () =>
      import('./screens/CardDeviceScreen').then(file => file.CardDeviceScreen),
  },
  {
    name: 'UnmatchedApprovals',
    path: 'unmatched-approvals',
    title: () => i18n.t('Approvals with no sale'),
    load: () =>
      import('./screens/UnmatchedApprovalsScreen').then(
        file => file.UnmatchedApprovalsScreen,
      ),
  },
  {
    name: 'CardDeviceForm',
    path: 'settings/card-device-form',
    title: () => i18n.t('Card device'),
    modal: true,
    load: () =>
      import('./screens/CardDeviceFormScreen').then(
        file => file.CardDeviceFormScreen,
      ),
  },
];
