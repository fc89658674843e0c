import type { JSX } from 'react';

import { methodLabels } from '@consign/domain/sales/methods';

import { Button } from '@app/components/Button/Button';
import { KeyboardScanner } from '@app/device/keyboard';
import { tillActions } from '@app/features/till/slice';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import type { SaleProblem } from '../hooks/useSale';
import { knownSale, type Sending, sendingEnded } from '../slice';
import type { Wording } from '../wording';

import { PaymentFrame } from './PaymentFrame';

interface Props {
  saleId: string;
  /** What got no reply, and is being sent again. */
  lost: Sending | null;
  problem: SaleProblem;
}

function wordingFor({ lost, problem }: Props): Wording {
  if (lost || problem === 'unreachable') {
    return {
      icon: 'offline',
      tone: 'warning',
      amount: lost?.amount,
      title: 'Connection lost',
      lines: [
        'The till keeps trying, and nothing will count twice.',
        'If you leave, look under Sales once the connection is back.',
      ],
    };
  }
  if (problem === 'missing') {
    const lines = ['Nothing was charged.'];
    return {
      icon: 'declined',
      tone: 'warning',
      title: 'This payment never started',
      lines,
    };
  }
  return {
    icon: 'waiting',
    tone: 'tint',
    title: 'Opening the payment',
    lines: [],
  };
}

/** The payment screen while the server has not said what became of a sale. */
export function UnsavedStage(props: Props): JSX.Element {
  const { saleId, lost } = props;
  const dispatch = useAppDispatch();
  const exists = useAppSelector(state => Boolean(knownSale(state, saleId)));

  function leave() {
    dispatch(sendingEnded());
    // A kept cart is safe either way: its pieces cannot be sold twice.
    const { saleSetAside, checkoutDropped } = tillActions;
    dispatch(exists ? saleSetAside(saleId) : checkoutDropped(saleId));
    go('Till');
  }

  return (
    <PaymentFrame
      title={lost ? methodLabels[lost.method] : 'Payment'}
      wording={wordingFor(props)}
      buttons={
        <Button
          kind="secondary"
          label={exists ? 'Serve next customer' : 'Back to the till'}
          onPress={leave}
        />
      }
    >
      <KeyboardScanner onScan={() => {}} />
    </PaymentFrame>
  );
}
