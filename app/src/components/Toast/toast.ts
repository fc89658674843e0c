import { AccessibilityInfo } from 'react-native';

import { errorMessage, NotKnownYet } from '@app/api/errors';

import { createShared } from '../KitProvider/shared-value';

interface Toast {
  message: string;
  onUndo?: () => unknown;
  failed?: boolean;
}

export const shownToast = createShared<Toast | null>(null);

/** Says briefly what just happened. A newer toast replaces it. */
export function toast(message: string, options?: Omit<Toast, 'message'>): void {
  shownToast.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastError(error: unknown): void {
  toast(errorMessage(error), { failed: !(error instanceof NotKnownYet) });
}
