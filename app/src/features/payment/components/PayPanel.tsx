import { type JSX, useCallback } from 'react';

import type { PayOrder } from '@consign/card-methods/checkout/writes';
import type { TillMethod } from '@consign/domain/sales/methods';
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
  /** The cash handed over; null is the exact amount. */
  tendered: number | null;
  onTendered: (tendered: number | null) => void;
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
  const { balance, creditNotes, part, tendered, busy, onPay } = props;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const method = useAppSelector(state => state.payment.method);
  const cards = useCardChoices();
  const choose = useCallback(
    (chosen: TillMethod) => dispatch(methodChosen(chosen)),
    [dispatch],
  );

  const plan = planPayment(balance ?? 0, creditNotes, {
    method,
    part,
    tendered,
  });
  const amount = plan.payment?.amount ?? 0;
  const { note, withDevice } = cards.toPay(
    plan.payment?.method ?? 'credit_note',
    amount,
  );

  return (
    <>
      {method === 'cash' && amount > 0 && !props.compact && (
        <QuickTenders
          amount={amount}
          tendered={tendered}
          onChange={props.onTendered}
        />
      )}
      {note ? (
        <Text variant="footnote" color="secondary" centered>
          {note}
        </Text>
      ) : null}
      <MethodPicker value={method} onChange={choose} />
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
