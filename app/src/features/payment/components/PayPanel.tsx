import { type JSX, useState } from 'react';

import type { PayOrder } from '@consign/card-methods/checkout/writes';
import type { HeldCreditNote } from '@consign/domain/till/cart';
import {
  type PaymentPlan,
  planPayment,
} from '@consign/domain/till/payment-plan';

import { useOnline } from '@app/api/online';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useCardChoices } from '../hooks/useCardChoices';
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

function payLabel({ payment, due }: PaymentPlan, balance: number): string {
  const amount = i18n.money(payment?.amount ?? balance);
  if (!payment) return i18n.t('Pay {amount} by credit note', { amount });
  return payment.amount < due
    ? i18n.t('Pay {amount} of {due}', { amount, due: i18n.money(due) })
    : i18n.t('Pay {amount}', { amount });
}

/** The method, the cash handed over and Pay: for a cart, or what is left of a sale. */
export function PayPanel(props: Props): JSX.Element {
  const { balance, creditNotes, part, busy, onPay } = props;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const method = useAppSelector(state => state.payment.method);
  const cards = useCardChoices();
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
  const { note, withDevice } = cards.toPay(
    plan.payment?.method ?? 'credit_note',
    amount,
  );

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
        label={payLabel(plan, balance ?? 0)}
        shortcut={keys.pay}
        disabled={balance === null || !online}
        busy={busy}
        onPress={() => withDevice(device => onPay({ plan, device }))}
      />
    </>
  );
}
