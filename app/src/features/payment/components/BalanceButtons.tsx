import { type JSX, useCallback, useState } from 'react';

import { paidBeyondDeposits } from '@consign/card-methods/stage';
import { payableByNotes } from '@consign/domain/sales/paying';
import type { CreditNote, Sale } from '@consign/domain/sales/schemas';
import { type PayChoice, plainChoice } from '@consign/domain/till/payment-plan';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { choose } from '@app/components/Dialog/dialogs';
import { i18n } from '@app/language/i18n';

import type { SaleActions } from '../hooks/useSaleActions';
import { useSettled } from '../hooks/useSettled';

import { CreditNotePopup } from './CreditNotePopup';
import { OfflineBanner } from './OfflineBanner';
import { PayPanel } from './PayPanel';
import { SplitPopup } from './SplitPopup';

interface Props {
  sale: Sale;
  hasCart: boolean;
  actions: SaleActions;
}

/** Takes what is left of a pending sale: a retry, a switch or the next part. */
export function BalanceButtons({ sale, hasCart, actions }: Props): JSX.Element {
  const [choice, setChoice] = useState(plainChoice);
  const change = useCallback(
    (changed: Partial<PayChoice>) => setChoice(old => ({ ...old, ...changed })),
    [],
  );
  const [popup, setPopup] = useState<'split' | 'credit' | null>(null);
  // Pay's key, pressed twice for one part, must not take the rest too.
  const settled = useSettled(sale.id);
  const close = () => setPopup(null);
  const untouched = hasCart && paidBeyondDeposits(sale) === 0;

  async function more() {
    const chosen = await choose({
      title: i18n.t('This sale'),
      choices: [
        { value: 'split', label: i18n.t('Split payment') },
        { value: 'credit', label: i18n.t('Use a credit note') },
        { value: 'next', label: i18n.t('Serve next customer') },
      ],
      cancelLabel: i18n.t('Close'),
    });
    if (chosen === 'next') actions.serveNext();
    else setPopup(chosen);
  }

  function spend({ code, balance }: CreditNote) {
    const credit = [{ code, amount: Math.min(balance, payableByNotes(sale)) }];
    actions.pay({ plan: { credit, payment: null }, device: null });
  }

  return (
    <>
      <OfflineBanner />
      <PayPanel
        balance={sale.balance}
        credit={[]}
        choice={choice}
        onChoice={change}
        onCreditNote={spend}
        busy={actions.busy}
        onPay={order => settled && actions.pay(order)}
      />
      <ButtonRow>
        <Button
          kind="plain"
          label={
            untouched ? i18n.t('Back to the cart') : i18n.t('Cancel the sale')
          }
          onPress={actions.abandon}
        />
        <Button kind="plain" label={i18n.t('Other options')} onPress={more} />
      </ButtonRow>
      {popup === 'split' && (
        <SplitPopup
          due={sale.balance}
          part={choice.part}
          onDone={part => change({ part, tendered: null })}
          onClose={close}
        />
      )}
      {popup === 'credit' && <CreditNotePopup onDone={spend} onClose={close} />}
    </>
  );
}
