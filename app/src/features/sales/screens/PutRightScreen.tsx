import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import {
  methodLabels,
  type TillMethod,
  tillMethod,
} from '@consign/domain/sales/methods';
import { correctMethod, getSale, voidSale } from '@consign/domain/sales/routes';
import type { Payment, Sale } from '@consign/domain/sales/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { toast, toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { useCorrectable } from '../hooks/useCorrectable';
import { methodIcon } from '../wording';

async function finish(saving: Promise<unknown>, done: string) {
  try {
    await saving;
    goBack();
    toast(done);
  } catch (error) {
    toastError(error);
  }
}

function Corrections({ sale, payments }: { sale: Sale; payments: Payment[] }) {
  const params = { id: sale.id };
  const changing = useApiMutation(correctMethod);
  const voiding = useApiMutation(voidSale);
  const busy = changing.isPending || voiding.isPending;

  async function change(payment: Payment, method: TillMethod) {
    if (method === payment.method) return;
    const to = methodLabels[method];
    const sure = await confirm({
      title: `Change ${methodLabels[payment.method]} to ${to}?`,
      message: `No money moves. The reports will count ${formatMoney(payment.amount)} under ${to}, and the journal keeps a trace.`,
      confirmLabel: 'Change method',
    });
    if (!sure) return;
    const body = { paymentId: payment.id, method };
    await finish(changing.mutateAsync({ params, body }), `Changed to ${to}`);
  }

  async function undo() {
    const cash = payments.some(payment => payment.method === 'cash');
    const sure = await confirm({
      title: 'Void this sale?',
      message: `Its pieces go back in stock, and no card is refunded. ${
        cash ? 'If cash was really taken, hand it back. ' : ''
      }This cannot be undone.`,
      confirmLabel: 'Void sale',
      destructive: true,
    });
    if (sure) await finish(voiding.mutateAsync({ params }), 'Sale voided');
  }

  return (
    <>
      {payments
        .filter(payment => payment.amount > 0)
        .map(payment => (
          <Group
            key={payment.id}
            caption={`How was ${formatMoney(payment.amount)} really paid?`}
          >
            {tillMethod.options.map(method => (
              <Row
                key={method}
                icon={methodIcon(method)}
                label={methodLabels[method]}
                checked={method === payment.method}
                disabled={busy}
                onPress={() => change(payment, method)}
              />
            ))}
          </Group>
        ))}
      <Group footer="Only if the customer never paid. If they did, refund the sale instead.">
        <Row
          label="Void this sale"
          tone="danger"
          disabled={busy}
          onPress={undo}
        />
      </Group>
    </>
  );
}

function PutRight({ sale }: { sale: Sale }) {
  const { isOwner } = useSession();
  const payments = useCorrectable(sale);
  if (payments?.length && isOwner) {
    return <Corrections sale={sale} payments={payments} />;
  }
  const message = payments?.length
    ? 'Only the owner can put a wrong tap right. Ask them to open this sale before the register is closed.'
    : 'Nothing can be changed here: a card device confirmed the payment, money was given back, or the register was closed since. Use Refund instead.';
  return (
    <Group>
      {payments ? (
        <Notice icon="locked" message={message} />
      ) : (
        <Notice loading />
      )}
    </Group>
  );
}

export function PutRightScreen({
  route,
}: ScreenProps<'PutRight'>): JSX.Element {
  const query = useApi(getSale, { params: route.params });
  return (
    <ModalScreen cancelLabel="Close">
      <Loaded query={query}>{sale => <PutRight sale={sale} />}</Loaded>
    </ModalScreen>
  );
}
