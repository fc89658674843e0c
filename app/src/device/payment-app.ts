import { AppState, Linking } from 'react-native';

import type { PaymentApp } from '@consign/card-methods/links/hand-off';

import { handOffPlatform } from './hand-off-platform';

export const paymentApp: PaymentApp = {
  platform: handOffPlatform,
  callbackBase: () => 'consigntill:/',
  open: async link => void (await Linking.openURL(link)),
  untilBack: () =>
    new Promise(resolve => {
      // iOS goes `inactive` and back for a mere system prompt.
      let left = false;
      const watch = AppState.addEventListener('change', state => {
        left ||= state === 'background';
        if (!left || state !== 'active') return;
        watch.remove();
        resolve();
      });
    }),
};

/** Every link that opens the app, the one that launched it included. */
export function onIncomingLink(listener: (link: string) => void): () => void {
  Linking.getInitialURL().then(link => link && listener(link));
  const watch = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => watch.remove();
}
