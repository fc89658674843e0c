import type { JSX } from 'react';

import { knownSale, type Write } from '@consign/card-methods/checkout/state';
import { methodName } from '@consign/domain/sales/methods';

import { Button } from '@app/components/Button/Button';
import { KeyboardScanner } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useCheckout } from '../hooks/useCheckout';
import type { SaleProblem } from '../hooks/useSale';
import type { Wording } from '../situation';
import { turnScanAway } from '../turn-scan-away';

import { PaymentFrame } from './PaymentFrame';

interface Props {
  saleId: string;
  /** What got no reply, and is being sent again. */
  lost: Write | null;
  problem: SaleProblem;
}

function wordingFor({ lost, problem }: Props, refused: boolean): Wording {
  if (lost || problem === 'unreachable') {
    return {
      icon: 'offline',
      tone: 'warning',
      amount: lost?.amount,
      title: refused ? i18n.t('Not known yet') : i18n.t('Connection lost'),
      lines: [
        i18n.t('The till keeps trying, and nothing will count twice.'),
        i18n.t('If you leave, the till will say whether it was saved.'),
      ],
    };
  }
  if (problem === 'missing') {
    // A restored server may have lost a sale whose card was charged.
    const lines = [
      i18n.t(
        'If a card was presented, look at the device before you charge it again.',
      ),
    ];
    return {
      icon: 'declined',
      tone: 'warning',
      title: i18n.t('The server has no record of this payment'),
      lines,
    };
  }
  return {
    icon: 'waiting',
    tone: 'tint',
    title: i18n.t('Opening the payment'),
    lines: [],
  };
}

/** The payment screen while the server has not said what became of a sale. */
export function UnsavedStage(props: Props): JSX.Element {
  const { saleId, lost } = props;
  const dispatch = useAppDispatch();
  const checkout = useCheckout();
  const exists = useAppSelector(({ payment }) =>
    Boolean(knownSale(payment, saleId)),
  );
  const refused = useAppSelector(({ payment }) => payment.refusal !== null);

  return (
    <PaymentFrame
      title={lost ? methodName(i18n, lost.method) : i18n.t('Payment')}
      wording={wordingFor(props, refused)}
      buttons={
        <Button
          kind="secondary"
          label={
            exists ? i18n.t('Serve next customer') : i18n.t('Back to the till')
          }
          onPress={() => checkout.leave(saleId)}
        />
      }
    >
      <KeyboardScanner onScan={scan => dispatch(turnScanAway(scan.readings))} />
    </PaymentFrame>
  );
}
