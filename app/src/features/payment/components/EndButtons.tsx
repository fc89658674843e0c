import type { JSX } from 'react';

import type { MethodAmount } from '@consign/domain/sales/methods';
import { isPaid } from '@consign/domain/sales/transfers';

import { Button } from '@app/components/Button/Button';
import { ReceiptActions } from '@app/features/receipts/components/ReceiptActions';
import { i18n } from '@app/language/i18n';
import { go, goBack } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { SaleActions } from '../hooks/useSaleActions';
import { keys } from '../shortcuts';
import { exchangeStarted } from '../slice';
import type { Situation } from '../wording';

import { KeyButton } from './KeyButton';

interface Props {
  situation: Situation;
  actions: SaleActions;
}

function returnLabel({ method, amount: cents }: MethodAmount): string {
  const amount = i18n.money(cents);
  return {
    cash: i18n.t('Return {amount} by cash', { amount }),
    tap: i18n.t('Return {amount} by tap to pay', { amount }),
    terminal: i18n.t('Return {amount} by terminal', { amount }),
    reader: i18n.t('Return {amount} by reader', { amount }),
    cheque: i18n.t('Return {amount} by cheque', { amount }),
    transfer: i18n.t('Return {amount} by transfer', { amount }),
    consignor_balance: i18n.t('Return {amount} to their balance', { amount }),
    credit_note: i18n.t('Return {amount} by credit note', { amount }),
  }[method];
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
            <Button
              key={part.method}
              label={returnLabel(part)}
              disabled={actions.busy}
              onPress={() => actions.giveBack(part)}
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
