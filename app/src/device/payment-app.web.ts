import type { PaymentApp } from '@consign/card-methods/links/hand-off';

function platform(): PaymentApp['platform'] {
  const { userAgent, maxTouchPoints } = navigator;
  if (/Android/.test(userAgent)) return 'android';
  // An iPad says that it is a Mac.
  const iPad = /Macintosh/.test(userAgent) && maxTouchPoints > 1;
  return iPad || /iPhone|iPad/.test(userAgent) ? 'ios' : null;
}

export const paymentApp: PaymentApp = {
  platform: platform(),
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
