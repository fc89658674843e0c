import { useWindowDimensions } from 'react-native';

import { isSideways, useScreenWidth } from '@app/theme/useWide';

/**
 * `phone`: the cart above Pay. `tablet`: results beside the cart and Pay.
 * `sideways`: a phone on its side, where the cart stands beside Pay.
 */
export type TillLayout = 'phone' | 'tablet' | 'sideways';

export function useTillLayout(): TillLayout {
  const { width, height } = useWindowDimensions();
  const room = useScreenWidth();
  if (isSideways(width, height)) return 'sideways';
  return room >= 720 ? 'tablet' : 'phone';
}
