import type { IconAction } from '../Button/IconButton';

import type { Frame } from './frame';

export interface HeaderProps {
  title: string;
  back?: Frame['back'];
  /** Up to three. */
  actions?: IconAction[];
}
