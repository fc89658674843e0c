import { type JSX, useState } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import {
  correctableMethod,
  methodName,
  needsResidencyCheck,
  tenders,
} from '@consign/domain/sales/methods';
import type { MethodCorrection } from '@consign/domain/sales/requests';
import { correctMethod, voidSale } from '@consign/domain/sales/routes';
import type { Payment, Sale } from '@consign/domain/sales/schemas';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toast, toastError } from '@app/components/Toast/toast';
import { ApprovalPopup } from '@app/features/cashiers/components/ApprovalPopup';
import { questions } from '@app/features/payment/questions';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';
import { methodIcon } from '@app/theme/method-icon';

interface Correction {
  /** What the owner is asked to allow. */
  title: string;
  done: string;
  save(approvalId?: string): Promise<unknown>;
}

async function carryOut({ save, done }: Correction, approvalId?: string) {
  try {
    await save(approvalId);
    goBack();
    toast(done);
  } catch (error) {
    toastError(error);
  }
}

/** Changes the method of a wrong tap, or voids its sale. Staff need the owner's PIN. */
export function TapCorrections(props: {
  sale: Sale;
  taps: Payment[];
}): JSX.Element {
  const { sale, taps } = props;
  const params = { id: sale.id };
  const { isOwner } = useSession();
  const changing = useApiMutation(correctMethod);
  const voiding = useApiMutation(voidSale);
  const busy = changing.isPending || voiding.isPending;
  const [toApprove, setToApprove] = useState<Correction | null>(null);
  const start = isOwner ? carryOut : setToApprove;

  async function change(payment: Payment, method: MethodCorrection['method']) {
    if (method === payment.method) return;
    const names = {
      from: methodName(i18n, payment.method),
      to: methodName(i18n, method),
      amount: i18n.money(payment.amount),
    };
    const title = i18n.t('Change {from} to {to}?', names);
    const sure = await confirm({
      title,
      message: i18n.t(
        'No money moves. The reports will count {amount} under {to}, and the journal keeps a trace.',
        names,
      ),
      confirmLabel: i18n.t('Change method'),
    });
    if (!sure) return;
    const notResident = needsResidencyCheck(method, sale.total);
    if (notResident && !(await questions.askIfNotResident())) return;
    const body = { paymentId: payment.id, method, notResident };
    await start({
      title,
      done: i18n.t('Changed to {to}', names),
      save: approvalId =>
        changing.mutateAsync({ params, body: { ...body, approvalId } }),
    });
  }

  async function undo() {
    const cash = taps.some(
      ({ method }) => tenders[method].countedIn === 'drawer',
    );
    const title = i18n.t('Void this sale?');
    const sure = await confirm({
      title,
      message: cash
        ? i18n.t(
            'Its pieces go back in stock, and no card is refunded. If cash was really taken, hand it back. This cannot be undone.',
          )
        : i18n.t(
            'Its pieces go back in stock, and no card is refunded. This cannot be undone.',
          ),
      confirmLabel: i18n.t('Void sale'),
      destructive: true,
    });
    if (!sure) return;
    await start({
      title,
      done: i18n.t('Sale voided'),
      save: approvalId => voiding.mutateAsync({ params, body: { approvalId } }),
    });
  }

  const amount = sum(taps.map(payment => payment.amount));
  return (
    <>
      {taps
        .filter(payment => payment.amount > 0)
        .map(payment => (
          <Group
            key={payment.id}
            caption={i18n.t('How was {amount} really paid?', {
              amount: i18n.money(payment.amount),
            })}
          >
            {correctableMethod.options.map(method => (
              <Row
                key={method}
                icon={methodIcon(method)}
                label={methodName(i18n, method)}
                checked={method === payment.method}
                disabled={busy}
                onPress={() => change(payment, method)}
              />
            ))}
          </Group>
        ))}
      <Group
        footer={i18n.t(
          'Only if the customer never paid. If they did, refund the sale instead.',
        )}
      >
        <Row
          label={i18n.t('Void this sale')}
          tone="danger"
          disabled={busy}
          onPress={undo}
        />
      </Group>
      {toApprove && (
        <ApprovalPopup
          kind="correction"
          saleId={sale.id}
          amount={amount}
          caption={`${i18n.money(amount)} · ${toApprove.title}`}
          onApproved={approvalId => {
            setToApprove(null);
            return carryOut(toApprove, approvalId);
          }}
          onClose={() => setToApprove(null)}
        />
      )}
    </>
  );
}
