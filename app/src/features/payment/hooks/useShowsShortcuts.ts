import { hasKeyboard } from '@app/device/keyboard';
import { useWide } from '@app/theme/useWide';

/** Shortcuts work everywhere, and are shown where there is a keyboard and room. */
export const useShowsShortcuts = (): boolean => useWide() && hasKeyboard;
