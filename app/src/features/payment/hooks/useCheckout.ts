import { createContext, use, useEffect, useState } from 'react';

import type { Checkout } from '@consign/card-methods/checkout/checkout';

import { useAppStore } from '@app/store/hooks';

export const CheckoutContext = createContext<Checkout | null>(null);

export function useCheckout(): Checkout {
  const checkout = use(CheckoutContext);
  if (!checkout) throw new Error('No shop is open');
  return checkout;
}

const NOTICED_AFTER_MS = 200;

/**
 * A tap has taken long enough to show a spinner, which would only hold up a quick one.
 * The checkout drops a second tap from the start.
 */
export function useCheckoutBusy(): boolean {
  const store = useAppStore();
  const [busy, setBusy] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      if (store.getState().payment.phase !== 'ready') {
        timer ??= setTimeout(() => setBusy(true), NOTICED_AFTER_MS);
      } else if (timer) {
        clearTimeout(timer);
        timer = undefined;
        setBusy(false);
      }
    }
    follow();
    const stop = store.subscribe(follow);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);
  return busy;
}
