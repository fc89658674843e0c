import type { JSX } from 'react';

import { isNeeded, linkFailed } from '@consign/card-methods/stage';
import { isCard, methodLabels } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { isLive, isPaid } from '@consign/domain/sales/transfers';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { KeyboardScanner } from '@app/device/keyboard';
import { takeScan } from '@app/features/till/scanning';
import { go } from '@app/navigation/navigate';
import { useAppDispatch } from '@app/store/hooks';

import { useSaleActions } from '../hooks/useSaleActions';
import { useSituation } from '../hooks/useSituation';
import { wordingOf } from '../wording';

import { BalanceButtons } from './BalanceButtons';
import { CreditLeft } from './CreditLeft';
import { EndButtons } from './EndButtons';
import { LiveButtons } from './LiveButtons';
import { PaymentFrame } from './PaymentFrame';
import { StandInDevice } from './StandInDevice';
import { WaitingTime } from './WaitingTime';

function titleOf(sale: Sale, method: Sale['method'], kind: string): string {
  if (kind !== 'payment') return `Refund: ${methodLabels[method]}`;
  const paid = sale.payments.filter(isPaid);
  const split = paid.some(payment => payment.method !== method);
  return split ? 'Payment' : methodLabels[method];
}

/** The payment screen for a sale that the server knows. */
export function SaleStage({ sale }: { sale: Sale }): JSX.Element {
  const dispatch = useAppDispatch();
  const [situation, setStopping] = useSituation(sale);
  const { stage, hasCart, stopping, cutOff } = situation;
  const { transfer } = stage;
  const actions = useSaleActions(sale, transfer);

  const paid = stage.name === 'paid';
  const onDevice =
    stage.name === 'waiting' && !stopping && transfer.link !== 'keyed';
  const byHand = sale.payments.some(
    payment =>
      isPaid(payment) &&
      isCard(payment.method) &&
      payment.confirmedBy === 'hand',
  );

  function buttons() {
    if (stage.name === 'confirming') {
      return (
        <Button
          kind={cutOff ? 'secondary' : 'plain'}
          label="Serve next customer"
          onPress={actions.serveNext}
        />
      );
    }
    if (isLive(transfer)) {
      return (
        <LiveButtons
          key={transfer.id}
          situation={situation}
          actions={actions}
          onStopping={setStopping}
        />
      );
    }
    return stage.name === 'balance' ? (
      <BalanceButtons
        key={transfer.id}
        sale={sale}
        hasCart={hasCart}
        actions={actions}
      />
    ) : (
      <EndButtons situation={situation} actions={actions} />
    );
  }

  return (
    <PaymentFrame
      title={titleOf(sale, transfer.method, transfer.kind)}
      wording={wordingOf(situation)}
      step={`${transfer.id} ${stage.name} ${stopping}`}
      buttons={buttons()}
    >
      {/* A scan starts the next sale from the last screen, and does nothing before. */}
      <KeyboardScanner
        onScan={scan => {
          if (!paid) return;
          go('Till');
          dispatch(takeScan(scan.readings));
        }}
      />
      {onDevice &&
        (transfer.link === 'stand_in' ? (
          <StandInDevice key={transfer.id} paymentId={transfer.id} />
        ) : (
          <WaitingTime key={transfer.id} />
        ))}
      {paid &&
        sale.payments.map(
          ({ id, code }) => code && <CreditLeft key={id} code={code} />,
        )}
      {linkFailed(transfer) && isNeeded(sale, transfer) && (
        <Block>
          <Button
            kind="secondary"
            label="Type the amount on it instead"
            disabled={actions.busy}
            onPress={actions.againKeyed}
          />
        </Block>
      )}
      {(paid || stage.name === 'balance') && byHand && (
        <Block>
          <Button
            kind="plain"
            label="Wrong tap? Put it right"
            onPress={() => go('PutRight', { id: sale.id })}
          />
        </Block>
      )}
    </PaymentFrame>
  );
}
