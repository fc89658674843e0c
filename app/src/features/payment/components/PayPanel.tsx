import { type JSX, useCallback, useState } from 'react';

import type { PayOrder } from '@consign/card-methods/checkout/writes';
import type { TillMethod } from '@consign/domain/sales/methods';
import type { CreditNote } from '@consign/domain/sales/schemas';
import {
  type PayChoice,
  type PaymentPlan,
  planPayment,
} from '@consign/domain/till/payment-plan';

import { useOnline } from '@app/api/online';
import { KeyButton } from '@app/components/Button/KeyButton';
import { Deferred } from '@app/components/Deferred/Deferred';
import { Text } from '@app/components/Text/Text';
import { keys } from '@app/device/function-keys';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useCardChoices } from '../hooks/useCardChoices';
import { methodChosen } from '../slice';

import { ChosenTender } from './ChosenTender';
import { MethodPicker } from './MethodPicker';
import { OtherTenderPopup } from './OtherTenderPopup';
import { QuickTenders } from './QuickTenders';

interface Props {
  /** Null when there is nothing to pay for. */
  balance: number | null;
  credit: PaymentPlan['credit'];
  choice: PayChoice;
  onChoice: (change: Partial<PayChoice>) => void;
  onCreditNote: (note: CreditNote) => void;
  /** Leaves out the choice of cash handed over. */
  compact?: boolean;
  busy: boolean;
  onPay: (order: PayOrder) => unknown;
}

function payLabel({ payment, due }: PaymentPlan, balance: number): string {
  const amount = i18n.money(payment?.amount ?? balance);
  if (!payment) return i18n.t('Pay {amount} by credit note', { amount });
  return payment.amount < due
    ? i18n.t('Pay {amount} of {due}', { amount, due: i18n.money(due) })
    : i18n.t('Pay {amount}', { amount });
}

/** The method, the cash handed over and Pay: for a cart, or what is left of a sale. */
export function PayPanel(props: Props): JSX.Element {
  const { balance, credit, choice, onChoice, busy, onPay } = props;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const method = useAppSelector(state => state.payment.method);
  const cards = useCardChoices();
  const [more, setMore] = useState(false);
  const showMore = useCallback(() => setMore(true), []);
  const chooseMethod = useCallback(
    (chosen: TillMethod) => {
      dispatch(methodChosen(chosen));
      onChoice({ other: null });
    },
    [dispatch, onChoice],
  );
  const chooseTendered = useCallback(
    (tendered: number | null) => onChoice({ tendered }),
    [onChoice],
  );

  const plan = planPayment(balance ?? 0, credit, { ...choice, method });
  const { payment } = plan;
  const amount = payment?.amount ?? 0;
  const { note, withDevice } = cards.toPay(
    payment?.method ?? 'credit_note',
    amount,
  );

  return (
    <>
      {choice.other && (
        <ChosenTender
          tender={choice.other}
          onChange={other => onChoice({ other })}
        />
      )}
      <Deferred>
        {payment?.method === 'cash' && amount > 0 && !props.compact && (
          <QuickTenders
            amount={amount}
            tendered={choice.tendered}
            onChange={chooseTendered}
          />
        )}
      </Deferred>
      {note ? (
        <Text variant="footnote" color="secondary" centered>
          {note}
        </Text>
      ) : null}
      <MethodPicker
        value={choice.other ? null : method}
        onChange={chooseMethod}
        onMore={showMore}
      />
      <KeyButton
        label={payLabel(plan, balance ?? 0)}
        shortcut={keys.pay}
        disabled={balance === null || !online}
        busy={busy}
        onPress={() => withDevice(device => onPay({ plan, device }))}
      />
      {more && (
        <OtherTenderPopup
          onTender={other => onChoice({ other })}
          onCreditNote={props.onCreditNote}
          onClose={() => setMore(false)}
        />
      )}
    </>
  );
}
