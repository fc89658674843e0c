import { type JSX, useState } from 'react';

import { methodName } from '@consign/domain/sales/methods';
import { getCreditNote } from '@consign/domain/sales/routes';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { Badge } from '@app/components/Badge/Badge';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Row } from '@app/components/Row/Row';
import { useCardDevices } from '@app/features/card-devices/hooks/useCardDevices';
import { ReceiptActions } from '@app/features/receipts/components/ReceiptActions';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { methodIcon } from '@app/theme/method-icon';

import { refundTitle, transferFacts, unpaidLabel } from '../wording';

function titleOf(transfer: Transfer): string {
  if (transfer.kind === 'payment') return methodName(i18n, transfer.method);
  if (transfer.kind === 'return')
    return transfer.neverCame
      ? i18n.t('Payment reversed')
      : i18n.t('Money returned');
  return refundTitle(transfer.number);
}

function TransferRow(props: { transfer: Transfer; onPress?: () => void }) {
  const { transfer, onPress } = props;
  const { timeZone } = useShop();
  const { kind, method, amount, paidAt, createdAt } = transfer;
  const device = useCardDevices().data?.devices.find(
    ({ id }) => id === transfer.deviceId,
  );
  const outgoing = kind !== 'payment';
  const unpaid = unpaidLabel(transfer);
  return (
    <Row
      icon={methodIcon(method)}
      label={titleOf(transfer)}
      detail={facts(
        outgoing && methodName(i18n, method),
        outgoing && i18n.instant(paidAt ?? createdAt, timeZone),
        transferFacts(transfer, device?.name),
      )}
      value={i18n.money(outgoing ? -amount : amount)}
      valueTone={unpaid ? undefined : 'text'}
      trailing={unpaid && <Badge label={unpaid} />}
      onPress={onPress}
    />
  );
}

function LeftToSpend({ code }: { code: string }) {
  const { data } = useApi(getCreditNote, { params: { code } });
  const value = data ? i18n.money(data.balance) : '–';
  return <Row bold label={i18n.t('Left to spend')} value={value} />;
}

const hasReceipt = (transfer: Transfer) =>
  isPaid(transfer) &&
  (transfer.kind === 'refund' ? transfer.number !== null : 'code' in transfer);

/** A sale's payments, and what was given back, each with its own receipt. */
export function SaleMoney({ sale }: { sale: Sale }): JSX.Element {
  const reversals = sale.returns.filter(each => each.neverCame);
  const givenBack = [...sale.refunds, ...sale.returns].filter(
    each => !each.neverCame,
  );
  const [opened, setOpened] = useState<Transfer | null>(null);
  return (
    <>
      <Group
        caption={
          sale.payments.length > 1 ? i18n.t('Payments') : i18n.t('Payment')
        }
      >
        {[...sale.payments, ...reversals].map(payment => (
          <TransferRow key={payment.id} transfer={payment} />
        ))}
      </Group>
      {givenBack.length > 0 && (
        <Group
          caption={i18n.t({ id: 'Given back (money)', message: 'Given back' })}
        >
          {givenBack.map(each => (
            <TransferRow
              key={each.id}
              transfer={each}
              onPress={hasReceipt(each) ? () => setOpened(each) : undefined}
            />
          ))}
        </Group>
      )}
      {opened && (
        <Popup
          title={titleOf(opened)}
          cancelLabel={i18n.t('Close')}
          onClose={() => setOpened(null)}
        >
          <Group>
            <TransferRow transfer={opened} />
            {opened.code && <LeftToSpend code={opened.code} />}
          </Group>
          <Block>
            <ReceiptActions sale={sale} refundId={opened.id} />
          </Block>
        </Popup>
      )}
    </>
  );
}
