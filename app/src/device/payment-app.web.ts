import type { PaymentApp } from '@consign/card-methods/links/hand-off';

import { handOffPlatform } from './hand-off-platform';

export const paymentApp: PaymentApp = {
  platform: handOffPlatform,
  callbackBase: () => window.location.origin,
  async open(link) {
    // A web address would replace the till; an app's own link leaves it be.
    window.open(link, /^https:/i.test(link) ? '_blank' : '_self', 'noopener');
  },
  untilBack: () =>
    new Promise(resolve => {
      document.addEventListener('visibilitychange', function check() {
        if (document.hidden) return;
        document.removeEventListener('visibilitychange', check);
        resolve();
      });
    }),
};

/** On the web, a payment app's callback goes to the server instead. */
export const onIncomingLink =
  (_listener: (link: string) => void): (() => void) =>
  () => {};
