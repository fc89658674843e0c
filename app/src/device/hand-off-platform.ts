import { Platform } from 'react-native';

import type { HandOffPlatform } from '@consign/domain/card-devices/hand-off';

/** Whose link opens a payment app here. Null where there are no such apps. */
export const handOffPlatform: HandOffPlatform | null =
  Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : null;
