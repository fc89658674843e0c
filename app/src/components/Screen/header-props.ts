import type { IconAction } from '../Button/IconButton';

import type { Frame } from './frame';

export interface HeaderProps extends Omit<Frame, 'reachesBottom'> {
  /** Up to three. */
  actions?: IconAction[];
}
