import { createContext, use } from 'react';

import type { Checkout } from '@consign/card-methods/checkout/checkout';

import { useAppSelector } from '@app/store/hooks';

export const CheckoutContext = createContext<Checkout | null>(null);

export function useCheckout(): Checkout {
  const checkout = use(CheckoutContext);
  if (!checkout) throw new Error('No shop is open');
  return checkout;
}

/** A tap is being dealt with, so another would be dropped. */
export const useCheckoutBusy = (): boolean =>
  useAppSelector(state => state.payment.phase !== 'ready');
