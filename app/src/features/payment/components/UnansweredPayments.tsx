import type { JSX } from 'react';

import type { UnansweredWrite } from '@consign/card-methods/checkout/state';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { checkoutEvent } from '../slice';

function messageOf({ kind, outcome, amount: cents }: UnansweredWrite): string {
  const amount = i18n.money(cents);
  const paying = kind === 'payment';
  switch (outcome) {
    case 'unknown':
      return paying
        ? i18n.t('Not known yet whether the payment of {amount} was saved', {
            amount,
          })
        : i18n.t('Not known yet whether the refund of {amount} was saved', {
            amount,
          });
    case 'saved':
      return paying
        ? i18n.t('The payment of {amount} did reach the server', { amount })
        : i18n.t('The refund of {amount} did reach the server', { amount });
    case 'not_saved':
    case 'replaced':
      return paying
        ? i18n.t('The payment of {amount} was not saved', { amount })
        : i18n.t('The refund of {amount} was not saved', { amount });
  }
}

/** What became of the payments and refunds that the cashier left with no reply. */
export function UnansweredPayments(): JSX.Element {
  const dispatch = useAppDispatch();
  const writes = useAppSelector(state => state.payment.unanswered);
  const actionsOf = ({ id, saleId }: UnansweredWrite) => ({
    unknown: undefined,
    replaced: undefined,
    saved: { label: i18n.t('Show'), onPress: () => go('Payment', { saleId }) },
    not_saved: {
      label: i18n.t('OK'),
      onPress: () => dispatch(checkoutEvent({ type: 'writeDismissed', id })),
    },
  });
  return (
    <>
      {writes
        .filter(write => write.outcome !== 'replaced')
        .map(write => (
          <Banner
            key={write.id}
            flush
            message={messageOf(write)}
            action={actionsOf(write)[write.outcome]}
          />
        ))}
    </>
  );
}
