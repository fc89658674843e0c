import { AccessibilityInfo } from 'react-native';

import { createSignal } from '../KitProvider/signal';
import { errorMessage } from '../Loaded/error-message';

interface Toast {
  message: string;
  onUndo?: () => unknown;
  failed?: boolean;
}

export const shownToast = createSignal<Toast | null>(null);

/** Says briefly what just happened. A newer toast replaces it. */
export function toast(message: string, options?: Omit<Toast, 'message'>): void {
  shownToast.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastError = (error: unknown): void =>
  toast(errorMessage(error), { failed: true });
