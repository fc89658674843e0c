import { useWindowDimensions } from 'react-native';

import { SIDEBAR_WIDTH } from './metrics';

/** True on tablets and desktops, where the sidebar replaces the tabs. */
export function useWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 740 && height >= 480;
}

/** The width that a screen has beside the sidebar. */
export function useScreenWidth(): number {
  const { width } = useWindowDimensions();
  return width - (useWide() ? SIDEBAR_WIDTH : 0);
}

/** A phone on its side, which has room for two columns and little height. */
export const isSideways = (width: number, height: number): boolean =>
  height < 480 && width >= 560;
