import type { JSX } from 'react';

import { linkOf } from '@consign/card-methods/methods/shared';
import { isNeeded, linkFailed, type Stage } from '@consign/card-methods/stage';
import { isTyped, linkRules } from '@consign/domain/card-devices/links';
import { methodName, usesDevice } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { isLive, isPaid } from '@consign/domain/sales/transfers';
import { unsettledOf } from '@consign/domain/sales/unsettled';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { KeyboardScanner } from '@app/device/keyboard';
import { HoldPapers } from '@app/features/receipts/components/HoldPapers';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch } from '@app/store/hooks';

import { useSaleActions } from '../hooks/useSaleActions';
import { useSituation } from '../hooks/useSituation';
import { scanPassedOn } from '../slice';
import { turnScanAway } from '../turn-scan-away';
import { wordingOf } from '../wording';

import { BalanceButtons } from './BalanceButtons';
import { CreditLeft } from './CreditLeft';
import { EndButtons } from './EndButtons';
import { LiveButtons } from './LiveButtons';
import { PaymentFrame } from './PaymentFrame';
import { StandInDevice } from './StandInDevice';
import { WaitingTime } from './WaitingTime';
import { WhichSale } from './WhichSale';

function titleOf(sale: Sale, { name, transfer }: Stage): string {
  const method = methodName(i18n, transfer.method);
  if (transfer.kind !== 'payment')
    return i18n.t('Refund: {method}', { method });
  if (isLive(transfer)) return method;
  const split = sale.payments
    .filter(isPaid)
    .some(paid => paid.method !== transfer.method);
  return split || name === 'balance' ? i18n.t('Payment') : method;
}

/** The payment screen for a sale that the server knows. */
export function SaleStage({ sale }: { sale: Sale }): JSX.Element {
  const dispatch = useAppDispatch();
  const situation = useSituation(sale);
  const { stage, hasCart, setAside, stopping, cutOff } = situation;
  const { transfer } = stage;
  const actions = useSaleActions(sale, transfer);

  const paid = stage.name === 'paid';
  const onDevice =
    stage.name === 'waiting' && !stopping && !isTyped(transfer.link);
  const byHand = sale.payments.some(
    payment =>
      isPaid(payment) &&
      usesDevice(payment.method) &&
      payment.confirmedBy === 'hand',
  );

  function buttons() {
    if (stage.name === 'confirming') {
      return (
        <Button
          kind={cutOff ? 'secondary' : 'plain'}
          label={i18n.t('Serve next customer')}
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
        />
      );
    }
    return stage.name === 'balance' ? (
      <BalanceButtons
        key={`${transfer.id} ${sale.balance}`}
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
      title={titleOf(sale, stage)}
      wording={wordingOf(situation)}
      recovered={situation.recovered}
      step={`${transfer.id} ${stage.name} ${stopping}`}
      buttons={buttons()}
    >
      {/* A scan starts the next sale from the last screen, and is turned away before. */}
      <KeyboardScanner
        onScan={scan => {
          if (!paid) return dispatch(turnScanAway(scan.readings));
          go('Till');
          dispatch(scanPassedOn(scan.readings));
        }}
      />
      {setAside && unsettledOf(sale).length > 0 && <WhichSale sale={sale} />}
      {onDevice &&
        (linkRules[linkOf(transfer)].pretend ? (
          <StandInDevice key={transfer.id} paymentId={transfer.id} />
        ) : (
          <WaitingTime key={transfer.id} />
        ))}
      {paid &&
        sale.payments.map(
          ({ id, code }) =>
            code && <CreditLeft key={id} code={code} holdId={sale.holdId} />,
        )}
      {paid && <HoldPapers sale={sale} />}
      {linkFailed(transfer) && isNeeded(sale, transfer) && (
        <Block>
          <Button
            kind="secondary"
            label={i18n.t('Type the amount on it instead')}
            disabled={actions.busy}
            onPress={() => actions.again(true)}
          />
        </Block>
      )}
      {(paid || stage.name === 'balance') && byHand && (
        <Block>
          <Button
            kind="plain"
            label={i18n.t('Wrong tap? Put it right')}
            onPress={() => go('PutRight', { id: sale.id })}
          />
        </Block>
      )}
    </PaymentFrame>
  );
}
