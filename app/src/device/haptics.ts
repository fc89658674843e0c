import { trigger } from 'react-native-haptic-feedback';

const patterns = {
  scan: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export type Feedback = keyof typeof patterns;

/** A short buzz, so that the cashier need not look at the screen. */
export function haptic(feedback: Feedback): void {
  trigger(patterns[feedback], { enableVibrateFallback: true });
}
