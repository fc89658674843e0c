import { isRefusal } from '@consign/domain/api/refusal';

import { errorMessage } from '@app/api/errors';
import { tell } from '@app/components/Dialog/dialogs';
import type { PayOrder } from '@app/features/payment/payments';
import { useAppDispatch } from '@app/store/hooks';

import { payCart } from '../checkout';
import type { OpenPopup } from '../popups';

export function usePayCart(
  open: OpenPopup,
): (order: PayOrder) => Promise<void> {
  const dispatch = useAppDispatch();
  return order =>
    dispatch(payCart(order)).catch(error =>
      isRefusal(error, 'discount_ceiling')
        ? open({ name: 'approval', order })
        : tell({
            title: 'The payment did not start',
            message: errorMessage(error),
          }),
    );
}
