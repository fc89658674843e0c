import { type JSX, useState } from 'react';

import type { PayOrder } from '@consign/card-methods/checkout/writes';
import { formatMoney } from '@consign/domain/money/format';
import type { HeldCreditNote } from '@consign/domain/till/cart';
import { planPayment } from '@consign/domain/till/payment-plan';

import { useOnline } from '@app/api/online';
import { Text } from '@app/components/Text/Text';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useCardChoice } from '../hooks/useCardChoice';
import { keys } from '../shortcuts';
import { methodChosen } from '../slice';

import { KeyButton } from './KeyButton';
import { MethodPicker } from './MethodPicker';
import { QuickTenders } from './QuickTenders';

interface Props {
  /** Null when there is nothing to pay for. */
  balance: number | null;
  creditNotes: readonly HeldCreditNote[];
  part: number | null;
  busy: boolean;
  onPay: (order: PayOrder) => unknown;
}

/** The method, the cash handed over and Pay: for a cart, or what is left of a sale. */
export function PayPanel(props: Props): JSX.Element {
  const { balance, creditNotes, part, busy, onPay } = props;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const method = useAppSelector(state => state.payment.method);
  const choiceFor = useCardChoice();
  const [handed, setHanded] = useState({
    amount: 0,
    tendered: null as number | null,
  });

  const planWith = (tendered: number | null) =>
    planPayment(balance ?? 0, creditNotes, { method, part, tendered });
  const amount = planWith(null).payment?.amount ?? 0;
  // A sum chosen for another amount would show the wrong change.
  if (handed.amount !== amount) setHanded({ amount, tendered: null });
  const plan = planWith(handed.tendered);
  const { device, note } = choiceFor(
    plan.payment?.method ?? 'credit_note',
    amount,
  );

  let label = `Pay ${formatMoney(amount)}`;
  if (!plan.payment) label = `Pay ${formatMoney(balance ?? 0)} by credit note`;
  else if (amount < plan.due) label += ` of ${formatMoney(plan.due)}`;

  return (
    <>
      {method === 'cash' && amount > 0 && (
        <QuickTenders
          amount={amount}
          tendered={handed.tendered}
          onChange={tendered => setHanded({ amount, tendered })}
        />
      )}
      {note ? (
        <Text variant="footnote" color="secondary" centered>
          {note}
        </Text>
      ) : null}
      <MethodPicker
        value={method}
        onChange={chosen => dispatch(methodChosen(chosen))}
      />
      <KeyButton
        label={label}
        shortcut={keys.pay}
        disabled={balance === null || !online}
        busy={busy}
        onPress={() => onPay({ plan, device })}
      />
    </>
  );
}
