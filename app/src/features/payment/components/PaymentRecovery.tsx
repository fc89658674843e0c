import { useEffect } from 'react';

import { readCallbackLink } from '@consign/card-methods/links/hand-off';

import { onIncomingLink } from '@app/device/payment-app';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppDispatch } from '@app/store/hooks';

import { cardFlow, closeCardFlow } from '../card-flow';

/** On any screen: confirms saved answers, and takes payment apps' callbacks. */
export function PaymentRecovery(): null {
  const dispatch = useAppDispatch();
  const shopId = useShop().id;
  useEffect(() => {
    const flow = dispatch(cardFlow());
    const stopListening = onIncomingLink(link => {
      const callback = readCallbackLink(link);
      if (callback) flow.passOnCallback(callback);
    });
    return () => {
      stopListening();
      closeCardFlow();
    };
  }, [dispatch, shopId]);
  return null;
}
