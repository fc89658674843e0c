import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const policeRegisterScreens: ScreenList = [
  {
    name: 'PoliceRegister',
    path: 'police-register',
    title: () => i18n.t('Police register'),
    load: () =>
      import('./screens/PoliceRegisterScreen').then(
        file => file.PoliceRegisterScreen,
      ),
  },
  {
    name: 'RegisterLine',
    path: 'police-register/:id',
    title: () => i18n.t('Register line'),
    load: () =>
      import('./screens/RegisterLineScreen').then(
        file => file.RegisterLineScreen,
      ),
  },
  {
    name: 'Correction',
    path: 'police-register/:id/correct',
    title: () => i18n.t({ id: 'Correction (register)', message: 'Correction' }),
    modal: true,
    load: () =>
      import('./screens/CorrectionScreen').then(file => file.CorrectionScreen),
  },
];
