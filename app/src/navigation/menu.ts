import { i18n } from '@app/language/i18n';
import type { SquareColor } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';

import type { ScreenName } from './params';

/** Each tab is a stack that starts at the screen of this name. */
export const tabs = [
  { name: 'Home', label: () => i18n.t('Home'), icon: 'home' },
  { name: 'Till', label: () => i18n.t('Till'), icon: 'till' },
  { name: 'Stock', label: () => i18n.t('Stock'), icon: 'stock' },
  { name: 'More', label: () => i18n.t('More'), icon: 'more' },
] as const;

export const isTab = (name: string): boolean =>
  tabs.some(tab => tab.name === name);

export const stackOf = (tab: string): string => `${tab}Tab`;

export interface MenuEntry {
  name: ScreenName;
  label: () => string;
  icon: IconName;
  color: SquareColor;
}

/** The groups of the sidebar, and of More on a phone. */
export const menu = [
  [
    { name: 'Home', label: () => i18n.t('Home'), icon: 'home', color: 'blue' },
    { name: 'Till', label: () => i18n.t('Till'), icon: 'till', color: 'blue' },
    {
      name: 'Sales',
      label: () => i18n.t('Sales'),
      icon: 'sales',
      color: 'blue',
    },
    {
      name: 'Holds',
      label: () => i18n.t('Holds'),
      icon: 'hold',
      color: 'blue',
    },
    {
      name: 'CloseRegister',
      label: () => i18n.t('Close register'),
      icon: 'closeRegister',
      color: 'blue',
    },
  ],
  [
    {
      name: 'Stock',
      label: () => i18n.t('Stock'),
      icon: 'stock',
      color: 'orange',
    },
    {
      name: 'Labels',
      label: () => i18n.t('Labels'),
      icon: 'label',
      color: 'orange',
    },
    {
      name: 'Promotions',
      label: () => i18n.t('Promotions'),
      icon: 'promotion',
      color: 'orange',
    },
    {
      name: 'Lots',
      label: () => i18n.t('Purchase lots'),
      icon: 'lot',
      color: 'orange',
    },
    {
      name: 'ToReceive',
      label: () => i18n.t('To receive'),
      icon: 'toReceive',
      color: 'purple',
    },
    {
      name: 'Messages',
      label: () => i18n.t('Messages'),
      icon: 'messages',
      color: 'purple',
    },
    {
      name: 'Parcels',
      label: () => i18n.t('My parcels'),
      icon: 'parcel',
      color: 'purple',
    },
  ],
  [
    {
      name: 'Consignors',
      label: () => i18n.t('Consignors'),
      icon: 'consignor',
      color: 'green',
    },
    {
      name: 'PoliceRegister',
      label: () => i18n.t('Police register'),
      icon: 'policeRegister',
      color: 'teal',
    },
    {
      name: 'Accounting',
      label: () => i18n.t('Accounting'),
      icon: 'accounting',
      color: 'teal',
    },
    {
      name: 'Shops',
      label: () => i18n.t('Shops and pop-ups'),
      icon: 'shop',
      color: 'teal',
    },
    {
      name: 'Settings',
      label: () => i18n.t('Settings'),
      icon: 'settings',
      color: 'grey',
    },
  ],
] as const satisfies MenuEntry[][];

/** Each has a stack of its own too, so that the browser's Back goes from one to another. */
export const sidebarOnly = menu
  .flat()
  .map(entry => entry.name)
  .filter(name => !isTab(name));
