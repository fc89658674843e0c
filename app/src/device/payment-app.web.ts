import type { PaymentApp } from '@consign/card-methods/links/hand-off';

import { handOffPlatform } from './hand-off-platform';

const untilPageIs = (state: DocumentVisibilityState) =>
  new Promise<void>(resolve => {
    document.addEventListener('visibilitychange', function check() {
      if (document.visibilityState !== state) return;
      document.removeEventListener('visibilitychange', check);
      resolve();
    });
  });

const isInstalled = window.matchMedia('(display-mode: standalone)').matches;

export const paymentApp: PaymentApp = {
  platform: handOffPlatform,
  till: isInstalled ? 'installed_web_app' : 'tab',
  server: () => window.location.origin,
  open(link) {
    // A link that no app takes fails in silence: only leaving the page shows that one did.
    const left = untilPageIs('hidden');
    // A web address would replace the till; an app's own link leaves it be.
    window.open(link, /^https:/i.test(link) ? '_blank' : '_self', 'noopener');
    return left;
  },
  untilBack: () => untilPageIs('visible'),
};

/** On the web, a payment app's callback goes to the server instead. */
export const onIncomingLink =
  (_listener: (link: string) => void): (() => void) =>
  () => {};
