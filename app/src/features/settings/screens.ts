import { i18n } from '@app/language/i18n';
import type { ScreenList } from '@app/navigation/screen-list';

export const settingsScreens: ScreenList = [
  {
    name: 'Settings',
    path: 'settings',
    title: () => i18n.t('Settings'),
    load: () =>
      import('./screens/SettingsScreen').then(file => file.SettingsScreen),
  },
  {
    name: 'ShopDetails',
    path: 'settings/shop',
    title: () => i18n.t('Shop details'),
    modal: true,
    load: () =>
      import('./screens/ShopDetailsScreen').then(
        file => file.ShopDetailsScreen,
      ),
  },
  {
    name: 'MoneyRules',
    path: 'settings/money',
    title: () => i18n.t('VAT and payouts'),
    modal: true,
    load: () =>
      import('./screens/MoneyRulesScreen').then(file => file.MoneyRulesScreen),
  },
  {
    name: 'Plan',
    path: 'settings/plan',
    title: () => i18n.t('Plan'),
    modal: true,
    load: () => import('./screens/PlanScreen').then(file => file.PlanScreen),
  },
  {
    name: 'Users',
    path: 'settings/users',
    title: () => i18n.t('Users'),
    load: () => import('./screens/UsersScreen').then(file => file.UsersScreen),
  },
  {
    name: 'Support',
    path: 'settings/support',
    title: () => i18n.t('Support'),
    load: () =>
      import('./screens/SupportScreen').then(file => file.SupportScreen),
  },
  {
    name: 'Server',
    path: 'settings/server',
    title: () => i18n.t('Server and backups'),
    load: () =>
      import('./screens/ServerScreen').then(file => file.ServerScreen),
  },
  {
    name: 'ConfirmEmail',
    path: 'settings/confirm-email',
    title: () => i18n.t('Your e-mail'),
    modal: true,
    load: () =>
      import('./screens/ConfirmEmailScreen').then(
        file => file.ConfirmEmailScreen,
      ),
  },
];
