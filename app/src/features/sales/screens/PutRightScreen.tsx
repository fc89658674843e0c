import { type JSX, useState } from 'react';

import { isOwnTap } from '@consign/domain/sales/corrections';
import { methodName } from '@consign/domain/sales/methods';
import { getSale, recordNeverCame } from '@consign/domain/sales/routes';
import type { Payment, Sale } from '@consign/domain/sales/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { toast, toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { TapCorrections } from '../components/TapCorrections';
import { useCorrectable } from '../hooks/useCorrectable';

function NeverCame({ sale, payment }: { sale: Sale; payment: Payment }) {
  const [id] = useState(newId);
  const { mutateAsync, isPending } = useApiMutation(recordNeverCame);
  const amount = i18n.money(payment.amount);

  async function record() {
    const sure = await confirm({
      title: i18n.t('Did this {amount} never reach the shop?', { amount }),
      message:
        payment.applied > 0
          ? i18n.t(
              'The sale is voided today, with its VAT and any consignor’s share. Its pieces go back in stock: write them off if the customer has them. This cannot be undone.',
            )
          : i18n.t(
              'It is then no longer money to return. This cannot be undone.',
            ),
      confirmLabel: i18n.t('It never came'),
      destructive: true,
    });
    if (!sure) return;
    const body = { id, paymentId: payment.id };
    await mutateAsync({ params: { id: sale.id }, body });
    goBack();
    toast(i18n.t('Recorded as never received'));
  }

  return (
    <Group
      caption={`${methodName(i18n, payment.method)} · ${amount}`}
      footer={i18n.t(
        'Check your bank or provider’s statement first. No money moves, and past closes stay as they are.',
      )}
    >
      <Row
        label={i18n.t('This money never came')}
        tone="danger"
        busy={isPending}
        onPress={() => record().catch(toastError)}
      />
    </Group>
  );
}

function Locked({ message }: { message?: string }) {
  return (
    <Group>
      {message ? (
        <Notice icon="locked" message={message} />
      ) : (
        <Notice loading />
      )}
    </Group>
  );
}

function PutRight({ sale }: { sale: Sale }) {
  const { isOwner, user } = useSession();
  const correctable = useCorrectable(sale);
  if (!correctable) return <Locked />;
  const { taps, onTrust } = correctable;
  if (taps.length + onTrust.length === 0) {
    return (
      <Locked
        message={i18n.t(
          'Nothing can be changed here: a card device confirmed the payment, money was given back, or the register was closed since. Use Refund instead.',
        )}
      />
    );
  }
  const own = taps.length > 0 && taps.every(tap => isOwnTap(tap, user.id));
  if (!isOwner && !own) {
    return (
      <Locked
        message={i18n.t(
          'Only the owner can put this right. Ask them to open this sale before the register is closed.',
        )}
      />
    );
  }
  return (
    <>
      {taps.length > 0 && <TapCorrections sale={sale} taps={taps} />}
      {isOwner &&
        onTrust.map(payment => (
          <NeverCame key={payment.id} sale={sale} payment={payment} />
        ))}
    </>
  );
}

export function PutRightScreen({
  route,
}: ScreenProps<'PutRight'>): JSX.Element {
  const query = useApi(getSale, { params: route.params });
  return (
    <ModalScreen cancelLabel={i18n.t('Close')}>
      <Loaded query={query}>{sale => <PutRight sale={sale} />}</Loaded>
    </ModalScreen>
  );
}
