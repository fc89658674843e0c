import { type JSX, useState } from 'react';

import { defaultSettings } from '@consign/domain/accounts/schemas';
import { refundedAsMoney, refundPart } from '@consign/domain/sales/giving-back';
import {
  methodName,
  type PaymentMethod,
  tenders,
} from '@consign/domain/sales/methods';
import {
  type RefundReason,
  refundReason,
  refundReasonName,
} from '@consign/domain/sales/refund-reasons';
import { getSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { errorMessage } from '@app/api/errors';
import { useApi } from '@app/api/hooks';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { choose, tell } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { Row } from '@app/components/Row/Row';
import { ApprovalPopup } from '@app/features/cashiers/components/ApprovalPopup';
import { useCardChoices } from '@app/features/payment/hooks/useCardChoices';
import {
  useCheckout,
  useCheckoutBusy,
} from '@app/features/payment/hooks/useCheckout';
import { useSession, useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { methodIcon } from '@app/theme/method-icon';

import { LineChooser } from '../components/LineChooser';
import { useLineChoice } from '../hooks/useLineChoice';

/** The sale's own methods, the one that can give most first, then a credit note. */
function refundMethods(sale: Sale): PaymentMethod[] {
  const own = [...sale.refundable].sort((a, b) => b.amount - a.amount);
  return [
    ...new Set([...own.map(each => each.method), 'credit_note' as const]),
  ];
}

function methodHint(sale: Sale, method: PaymentMethod, value: number) {
  const part = refundPart(sale, method, value);
  if (part < value) {
    return i18n.t('{now} now, then {rest} by the sale’s other method', {
      now: i18n.money(part),
      rest: i18n.money(value - part),
    });
  }
  return {
    to_note: i18n.t('To spend in the shop, at once or in parts'),
    to_balance: i18n.t('Added to what the consignor is owed'),
    by_hand: i18n.t('The till only records it: you send the money'),
    from_drawer: undefined,
    by_device: undefined,
  }[tenders[method].goesBack];
}

const askWhy = () =>
  choose({
    title: i18n.t('Why is it refunded?'),
    choices: refundReason.exclude(['exchange']).options.map(value => ({
      value,
      label: refundReasonName(i18n, value),
      kind: 'secondary' as const,
    })),
  });

function RefundForm({ sale }: { sale: Sale }): JSX.Element {
  const online = useOnline();
  const { isOwner } = useSession();
  // A shop saved by an earlier release has none until it is read again.
  const { staffRefundLimit = defaultSettings.staffRefundLimit } = useShop();
  const checkout = useCheckout();
  const busy = useCheckoutBusy();
  const choice = useLineChoice(sale, { withVouchers: true });
  const { itemIds, value, offered } = choice;
  const [picked, setPicked] = useState<PaymentMethod | null>(null);
  const [typed, setTyped] = useState('');
  const [toApprove, setToApprove] = useState<RefundReason | null>(null);

  const methods = refundMethods(sale);
  const method =
    methods.find(each => each === picked) ?? methods[0] ?? 'credit_note';
  const { takesReference, goesBack } = tenders[method];
  const card = useCardChoices().toGiveBack(sale, method, 'refund');
  const asMoney = refundedAsMoney(sale) + value;
  const needsOwner =
    !isOwner &&
    goesBack !== 'to_note' &&
    value > 0 &&
    asMoney > staffRefundLimit;

  function start(reason: RefundReason, approvalId?: string) {
    const amount = refundPart(sale, method, value);
    const reference = takesReference ? typed : undefined;
    const order = { itemIds, method, amount, reference, reason, approvalId };
    // The Payment screen takes over from here.
    goBack();
    card.withDevice(device =>
      checkout
        .refund(sale.id, { ...order, inParts: amount < value, device })
        .catch(error =>
          tell({ title: i18n.t('Not refunded'), message: errorMessage(error) }),
        ),
    );
  }

  async function askAndStart() {
    const reason = await askWhy();
    if (reason) (needsOwner ? setToApprove : start)(reason);
  }

  const refundLabel = i18n.t('Refund {amount}', { amount: i18n.money(value) });
  const bottom = (
    <Button
      label={itemIds.length > 0 ? refundLabel : i18n.t('Choose a piece')}
      disabled={!online || itemIds.length === 0}
      busy={busy}
      onPress={askAndStart}
    />
  );
  const aboveLimit = i18n.t(
    'Above {limit}, the owner must approve. A credit note needs no approval.',
    { limit: i18n.money(staffRefundLimit) },
  );

  return (
    <ModalScreen bottom={offered.length > 0 && bottom}>
      {!online && (
        <Banner
          icon="offline"
          message={i18n.t('A refund needs a connection')}
        />
      )}
      <LineChooser
        sale={sale}
        choice={choice}
        footer={i18n.t('They go back in stock once the refund is made.')}
      />
      {offered.length > 0 && (
        <Group caption={i18n.t('Give back by')} footer={card.note ?? undefined}>
          {methods.map(each => (
            <Row
              key={each}
              icon={methodIcon(each)}
              label={methodName(i18n, each)}
              detail={methodHint(sale, each, value)}
              checked={each === method}
              onPress={() => setPicked(each)}
            />
          ))}
          {takesReference && (
            <TextRow
              label={i18n.t('Reference (optional)')}
              maxLength={40}
              value={typed}
              onChange={setTyped}
            />
          )}
        </Group>
      )}
      {needsOwner && <Banner tone="tint" icon="locked" message={aboveLimit} />}
      {toApprove && (
        <ApprovalPopup
          kind="refund"
          saleId={sale.id}
          amount={asMoney}
          caption={`${refundLabel} · ${methodName(i18n, method)}`}
          footer={refundReasonName(i18n, toApprove)}
          onApproved={approvalId => {
            setToApprove(null);
            start(toApprove, approvalId);
          }}
          onClose={() => setToApprove(null)}
        />
      )}
    </ModalScreen>
  );
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): JSX.Element {
  const query = useApi(getSale, { params: route.params });
  if (query.data) return <RefundForm sale={query.data} />;
  return <PendingModal query={query} />;
}
