import type { ScreenList } from '@app/navigation/screen-list';

export const policeRegisterScreens: ScreenList = [
  {
    name: 'PoliceRegister',
    path: 'police-register',
    title: 'Police register',
    load: () =>
      import('./screens/PoliceRegisterScreen').then(
        file => file.PoliceRegisterScreen,
      ),
  },
  {
    name: 'RegisterLine',
    path: 'police-register/:id',
    title: 'Register line',
    load: () =>
      import('./screens/RegisterLineScreen').then(
        file => file.RegisterLineScreen,
      ),
  },
  {
    name: 'Correction',
    path: 'police-register/:id/correct',
    title: 'Correction',
    modal: true,
    load: () =>
      import('./screens/CorrectionScreen').then(file => file.CorrectionScreen),
  },
];
