import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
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
import { go } from '@app/navigation/navigate';

function contradictionIn(sale: Sale): string {
  const doubted = transfersOf(sale).find(
    each => each.check?.reviewed === false,
  );
  const said =
    doubted?.check?.status === 'paid'
      ? `it accepted ${formatMoney(doubted.check.amount)}`
      : 'no money moved';
  return `The card device says that ${said}, which is not what was tapped on the till. Compare with its slip.`;
}

function explain(sale: Sale, { reason, amount }: Unsettled): string {
  const money = formatMoney(amount);
  switch (reason) {
    case 'pending':
      return `${money} is still to pay. The pieces are held until then.`;
    case 'live_payment':
      return `A card device may still be asking for ${money}. Stop it.`;
    case 'live_refund':
      return `A card refund of ${money} has no result yet.`;
    case 'to_return':
      return `${money} must go back to the customer.`;
    case 'refunded_twice':
      return `The customer got ${money} back twice. Ask them to repay it.`;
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
      title: 'Is this dealt with?',
      message: 'It leaves the list on Home. No money moves.',
      confirmLabel: 'Mark as checked',
    });
    if (done) await mutateAsync({ params: { id: sale.id } }).catch(toastError);
  }

  const settle = {
    label: 'Settle',
    onPress: () => go('Payment', { saleId: sale.id }),
  };
  const dismiss = isOwner ? { label: 'Checked', onPress: review } : undefined;
  return (
    <>
      {unsettledOf(sale).map(todo => {
        const action = settlesAtTill(todo.reason) ? settle : dismiss;
        return (
          <Banner
            key={todo.reason}
            message={explain(sale, todo) + (action ? '' : ' Tell the owner.')}
            action={action}
          />
        );
      })}
      {sale.status === 'failed' && (
        <Banner
          tone="tint"
          message={`This sale ${sale.voidedAt ? 'was voided' : 'failed'}, and its pieces went back in stock.`}
        />
      )}
    </>
  );
}
