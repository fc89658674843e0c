import type { PayOrder } from '@consign/card-methods/checkout/writes';
import { cartRequestOf } from '@consign/domain/till/cart-request';

import { useCheckout } from '@app/features/payment/hooks/useCheckout';
import { useAppStore } from '@app/store/hooks';

import { explainPayRefusal } from '../pay-refusals';
import type { OpenPopup } from '../popups';

export function usePayCart(
  open: OpenPopup,
): (order: PayOrder) => Promise<void> {
  const { getState, dispatch } = useAppStore();
  const checkout = useCheckout();
  return order =>
    checkout
      .payCart(() => cartRequestOf(getState().till.cart), order)
      .catch(error =>
        dispatch(
          explainPayRefusal(error, discount =>
            open({ name: 'approval', order, discount }),
          ),
        ),
      );
}
