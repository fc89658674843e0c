import type { JSX } from 'react';

import { reviewSale } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';
import { transfersOf } from '@consign/domain/sales/transfers';
import {
  settlesAtTill,
  type Unsettled,
  unsettledOf,
} from '@consign/domain/sales/unsettled';

import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

function contradictionIn(sale: Sale): string {
  const doubted = transfersOf(sale).find(
    each => each.check?.reviewed === false,
  );
  const { status, amount = 0 } = doubted?.check ?? {};
  return status === 'paid'
    ? i18n.t(
        'The card device says that it accepted {amount}, which is not what was tapped on the till. Compare with its slip.',
        { amount: i18n.money(amount) },
      )
    : i18n.t(
        'The card device says that no money moved, which is not what was tapped on the till. Compare with its slip.',
      );
}

function explain(sale: Sale, todo: Unsettled): string {
  const amount = i18n.money(todo.amount);
  switch (todo.reason) {
    case 'pending':
      return i18n.t(
        '{amount} is still to pay. The pieces are held until then.',
        { amount },
      );
    case 'live_payment':
      return i18n.t(
        'A card device may still be asking for {amount}. Stop it.',
        { amount },
      );
    case 'live_refund':
      return i18n.t('A card refund of {amount} has no result yet.', { amount });
    case 'to_return':
      return i18n.t('{amount} must go back to the customer.', { amount });
    case 'refunded_twice':
      return i18n.t(
        'The customer got {amount} back twice. Ask them to repay it.',
        { amount },
      );
    case 'contradiction':
      return contradictionIn(sale);
  }
}

/** What is still to do about a sale, and how it ended if it was not paid. */
export function SaleWarnings({ sale }: { sale: Sale }): JSX.Element {
  const { isOwner } = useSession();
  const { mutateAsync } = useApiMutation(reviewSale);

  async function review() {
    const done = await confirm({
      title: i18n.t('Is this dealt with?'),
      message: i18n.t('It leaves the list on Home. No money moves.'),
      confirmLabel: i18n.t('Mark as checked'),
    });
    if (done) await mutateAsync({ params: { id: sale.id } }).catch(toastError);
  }

  const settle = {
    label: i18n.t('Settle'),
    onPress: () => go('Payment', { saleId: sale.id }),
  };
  const dismiss = isOwner
    ? { label: i18n.t('Checked'), onPress: review }
    : undefined;
  return (
    <>
      {unsettledOf(sale).map(todo => {
        const action = settlesAtTill(todo.reason) ? settle : dismiss;
        return (
          <Banner
            key={todo.reason}
            message={
              action
                ? explain(sale, todo)
                : `${explain(sale, todo)} ${i18n.t('Tell the owner.')}`
            }
            action={action}
          />
        );
      })}
      {sale.status === 'failed' && (
        <Banner
          tone="tint"
          message={
            sale.voidedAt
              ? i18n.t(
                  'This sale was voided, and its pieces went back in stock.',
                )
              : i18n.t('This sale failed, and its pieces went back in stock.')
          }
        />
      )}
    </>
  );
}
