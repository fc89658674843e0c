import type { SquareColor } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';

import type { ScreenName } from './params';

/** Each tab is a stack that starts at the screen of this name. */
export const tabs = [
  { name: 'Home', icon: 'home' },
  { name: 'Till', icon: 'till' },
  { name: 'Stock', icon: 'stock' },
  { name: 'More', icon: 'more' },
] as const;

export const isTab = (name: string): boolean =>
  tabs.some(tab => tab.name === name);

export const stackOf = (tab: string): string => `${tab}Tab`;

export interface MenuEntry {
  name: ScreenName;
  label: string;
  icon: IconName;
  color: SquareColor;
}

/** The groups of the sidebar, and of More on a phone. */
export const menu = [
  [
    { name: 'Home', label: 'Home', icon: 'home', color: 'blue' },
    { name: 'Till', label: 'Till', icon: 'till', color: 'blue' },
    { name: 'Sales', label: 'Sales', icon: 'sales', color: 'blue' },
    {
      name: 'CloseRegister',
      label: 'Close register',
      icon: 'closeRegister',
      color: 'blue',
    },
  ],
  [
    { name: 'Stock', label: 'Stock', icon: 'stock', color: 'orange' },
    { name: 'Labels', label: 'Labels', icon: 'label', color: 'orange' },
    { name: 'Lots', label: 'Purchase lots', icon: 'lot', color: 'orange' },
    {
      name: 'ToReceive',
      label: 'To receive',
      icon: 'toReceive',
      color: 'purple',
    },
    { name: 'Messages', label: 'Messages', icon: 'messages', color: 'purple' },
    { name: 'Parcels', label: 'My parcels', icon: 'parcel', color: 'purple' },
  ],
  [
    {
      name: 'Consignors',
      label: 'Consignors',
      icon: 'consignor',
      color: 'green',
    },
    {
      name: 'PoliceRegister',
      label: 'Police register',
      icon: 'policeRegister',
      color: 'teal',
    },
    {
      name: 'Accounting',
      label: 'Accounting',
      icon: 'accounting',
      color: 'teal',
    },
    { name: 'Shops', label: 'Shops and pop-ups', icon: 'shop', color: 'teal' },
    { name: 'Settings', label: 'Settings', icon: 'settings', color: 'grey' },
  ],
] as const satisfies MenuEntry[][];

/** Each has a stack of its own too, so that the browser's Back goes from one to another. */
export const sidebarOnly = menu
  .flat()
  .map(entry => entry.name)
  .filter(name => !isTab(name));
