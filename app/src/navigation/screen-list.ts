import type { ComponentType } from 'react';

import type { ScreenName, ScreenProps } from './params';

interface Entry<Name extends ScreenName> {
  name: Name;
  /** Its URL under `/app/`, with `:name` for a parameter. Others go in the query. */
  path: string;
  title: () => string;
  /** A card over the tabs. Otherwise it is pushed, and keeps the tabs or sidebar. */
  modal?: boolean;
  /** `() => import('./screens/SaleScreen').then(file => file.SaleScreen)` */
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
}

export type ScreenEntry = { [Name in ScreenName]: Entry<Name> }[ScreenName];

export type ScreenList = ScreenEntry[];
