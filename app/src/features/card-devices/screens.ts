import type { ScreenList } from '@app/navigation/screen-list';

export const cardDevicesScreens: ScreenList = [
  {
    name: 'CardDevices',
    path: 'settings/card-devices',
    title: 'Card devices',
    load: () =>
      import('./screens/CardDevicesScreen').then(
        file => file.CardDevicesScreen,
      ),
  },
  {
    name: 'CardDevice',
    path: 'settings/card-devices/:id',
    title: 'Card device',
    load: () =>
      import('./screens/CardDeviceScreen').then(file => file.CardDeviceScreen),
  },
  {
    name: 'CardDeviceForm',
    path: 'settings/card-device-form',
    title: 'Card device',
    modal: true,
    load: () =>
      import('./screens/CardDeviceFormScreen').then(
        file => file.CardDeviceFormScreen,
      ),
  },
];
