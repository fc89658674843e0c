import type { JSX } from 'react';

import { isPaid } from '@consign/domain/sales/transfers';

import { Button } from '@app/components/Button/Button';
import { KeyButton } from '@app/components/Button/KeyButton';
import { keys } from '@app/device/function-keys';
import { ReceiptActions } from '@app/features/receipts/components/ReceiptActions';
import { i18n } from '@app/language/i18n';
import { go, goBack } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { SaleActions } from '../hooks/useSaleActions';
import type { Situation } from '../situation';
import { exchangeStarted } from '../slice';

import { ReturnButtons } from './ReturnButtons';

interface Props {
  situation: Situation;
  actions: SaleActions;
}

/** The way on once no device has anything more to say. */
export function EndButtons({ situation, actions }: Props): JSX.Element {
  const { sale, stage, hasCart, justMoved: justPaid } = situation;
  const { transfer } = stage;
  const dispatch = useAppDispatch();
  const canRepeat = useAppSelector(state =>
    Boolean(state.payment.cartSale?.request),
  );
  const next = (label: string, onPress: () => unknown, first = true) => (
    <KeyButton
      kind={first ? 'primary' : 'secondary'}
      label={label}
      shortcut={keys.next}
      onPress={onPress}
    />
  );
  const again = (label: string) => (
    <KeyButton
      label={label}
      shortcut={keys.pay}
      busy={actions.busy}
      onPress={() => actions.again()}
    />
  );

  switch (stage.name) {
    case 'paid':
      return (
        <>
          <ReceiptActions sale={sale} justPaid={justPaid} />
          {next(i18n.t('New sale'), () => go('Till'))}
        </>
      );
    case 'declined':
      if (!hasCart) return next(i18n.t('Done'), goBack);
      return (
        <>
          {canRepeat && again(i18n.t('Try another card'))}
          {next(i18n.t('Pay another way'), () => go('Till'), false)}
        </>
      );
    case 'to_return':
      return (
        <>
          {transfer.kind !== 'payment' && isPaid(transfer) && (
            <ReceiptActions
              sale={sale}
              refundId={transfer.id}
              justPaid={justPaid}
            />
          )}
          {sale.toReturnBy.map(part => (
            <ReturnButtons
              key={part.method}
              sale={sale}
              part={part}
              actions={actions}
            />
          ))}
          {next(i18n.t('Later: keep it on Home'), goBack, false)}
        </>
      );
    case 'given_back': {
      const { code, amount: balance } = transfer;
      return (
        <>
          <ReceiptActions
            sale={sale}
            refundId={transfer.id}
            justPaid={justPaid}
          />
          {code ? (
            <Button
              kind="secondary"
              icon="exchange"
              label={i18n.t('Spend it now')}
              onPress={() => {
                dispatch(exchangeStarted({ code, balance }));
                go('Till');
              }}
            />
          ) : null}
          {next(i18n.t('Done'), goBack)}
        </>
      );
    }
    case 'not_given_back':
      return (
        <>
          {again(i18n.t('Try again'))}
          {next(i18n.t('Done'), goBack, false)}
        </>
      );
    default:
      return hasCart
        ? next(i18n.t('Back to the cart'), () => go('Till'))
        : next(i18n.t('Done'), goBack);
  }
}
