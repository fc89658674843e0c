import { AppState, Linking, NativeModules } from 'react-native';

import type { PaymentApp } from '@consign/card-methods/links/hand-off';

import { currentConnection } from '@app/api/client';

import { handOffPlatform } from './hand-off-platform';

/** `Linking` cannot open an `intent:` link, and sends its numbers as the wrong type. */
async function openIntent(link: string): Promise<void> {
  const native: { open(link: string): Promise<void> } =
    NativeModules.IntentLink;
  await native.open(link);
}

export const paymentApp: PaymentApp = {
  platform: handOffPlatform,
  till: 'phone_app',
  server: () => currentConnection().server,
  async open(link) {
    await (link.startsWith('intent:')
      ? openIntent(link)
      : Linking.openURL(link));
  },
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

let launchLinkRead = false;

/** Every link that opens the app, the one that launched it included. */
export function onIncomingLink(listener: (link: string) => void): () => void {
  // The system gives the same one for as long as the app runs.
  if (!launchLinkRead)
    void Linking.getInitialURL().then(link => link && listener(link));
  launchLinkRead = true;
  const watch = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => watch.remove();
}
