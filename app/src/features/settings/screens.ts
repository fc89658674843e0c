import type { ScreenList } from '@app/navigation/screen-list';

export const settingsScreens: ScreenList = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    load: () =>
      import('./screens/SettingsScreen').then(file => file.SettingsScreen),
  },
  {
    name: 'ShopDetails',
    path: 'settings/shop',
    title: 'Shop details',
    modal: true,
    load: () =>
      import('./screens/ShopDetailsScreen').then(
        file => file.ShopDetailsScreen,
      ),
  },
  {
    name: 'MoneyRules',
    path: 'settings/money',
    title: 'VAT and payouts',
    modal: true,
    load: () =>
      import('./screens/MoneyRulesScreen').then(file => file.MoneyRulesScreen),
  },
  {
    name: 'Plan',
    path: 'settings/plan',
    title: 'Plan',
    modal: true,
    load: () => import('./screens/PlanScreen').then(file => file.PlanScreen),
  },
  {
    name: 'Users',
    path: 'settings/users',
    title: 'Users',
    load: () => import('./screens/UsersScreen').then(file => file.UsersScreen),
  },
  {
    name: 'Support',
    path: 'settings/support',
    title: 'Support',
    load: () =>
      import('./screens/SupportScreen').then(file => file.SupportScreen),
  },
];
