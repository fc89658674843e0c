import type { JSX } from 'react';

import { cents } from '@consign/domain/api/fields';
import { leftToPay } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';

import { newId } from '@app/api/ids';
import { AmountPopup } from '@app/features/payment/components/AmountPopup';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { depositCart } from '../holds';
import { tillActions } from '../slice';

export function GiftCardPopup({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  return (
    <AmountPopup
      title={i18n.t('Gift card')}
      label={i18n.t('Amount')}
      help={i18n.t(
        'Its code is made once it is paid. Then print or e-mail it.',
      )}
      initial={null}
      rule={cents.min(1)}
      onDone={amount =>
        dispatch(tillActions.voucherAdded({ id: newId(), amount }))
      }
      onClose={onClose}
    />
  );
}

export function DepositPopup(props: {
  hold: Hold;
  onClose: () => void;
}): JSX.Element {
  const { hold, onClose } = props;
  const dispatch = useAppDispatch();
  const left = leftToPay(hold);
  return (
    <AmountPopup
      title={i18n.t('Hold for {name}', { name: hold.name })}
      label={i18n.t('Deposit now')}
      help={i18n.t('To pay: {amount}.', { amount: i18n.money(left) })}
      initial={null}
      rule={cents.min(1).max(left)}
      onDone={amount =>
        dispatch(tillActions.cartOpened(depositCart(hold, amount)))
      }
      onClose={onClose}
    />
  );
}
