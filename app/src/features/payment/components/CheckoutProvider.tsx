import { type JSX, type ReactNode, useLayoutEffect, useState } from 'react';

import type { Checkout } from '@consign/card-methods/checkout/checkout';
import { readCallbackLink } from '@consign/domain/card-devices/hand-off-answer';

import { onIncomingLink } from '@app/device/payment-app';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppStore } from '@app/store/hooks';

import { startAppCheckout } from '../app-checkout';
import { CheckoutContext } from '../hooks/useCheckout';
import { listenToSetAside } from '../late-answers';

/** Runs the open shop's checkout on every screen, and hands it payment apps' callbacks. */
export function CheckoutProvider({
  children,
}: {
  children: ReactNode;
}): JSX.Element | null {
  const store = useAppStore();
  const shopId = useShop().id;
  const [checkout, setCheckout] = useState<Checkout | null>(null);
  useLayoutEffect(() => {
    const started = startAppCheckout(store, shopId);
    const stopListening = onIncomingLink(link => {
      const callback = readCallbackLink(link);
      if (callback) void started.passOnCallback(callback);
    });
    // Offline, Home shows them once the connection is back.
    listenToSetAside(started).catch(() => {});
    setCheckout(started);
    return () => {
      stopListening();
      started.stop();
    };
  }, [store, shopId]);
  return (
    checkout && <CheckoutContext value={checkout}>{children}</CheckoutContext>
  );
}
