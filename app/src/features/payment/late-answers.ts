import type { Checkout } from '@consign/card-methods/checkout/checkout';
import { getSale, listUnsettled } from '@consign/domain/sales/routes';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import { piecesTitle } from '@consign/domain/sales/title';
import {
  findTransfer,
  isLive,
  isPaid,
  transfersOf,
} from '@consign/domain/sales/transfers';

import { call } from '@app/api/client';
import { confirm } from '@app/components/Dialog/dialogs';
import { toast } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { go, navigationRef } from '@app/navigation/navigate';

/** What the device has just said that it took, against a tap on “accepted”. */
function takenInstead(before: Sale, { id, check }: Transfer): number | null {
  const earlier = findTransfer(before, id);
  if (!check || !earlier || !isPaid(earlier)) return null;
  if (check.status === earlier.check?.status) return null;
  return isPaid(check) ? check.amount : 0;
}

function lateCharge(before: Sale, sale: Sale): string | null {
  const paidCount = ({ payments }: Sale) => payments.filter(isPaid).length;
  const extra = sale.toReturn - before.toReturn;
  if (extra > 0 && paidCount(sale) > paidCount(before))
    return i18n.t(
      'A card was charged {amount} after all. See Money to return on Home.',
      { amount: i18n.money(extra) },
    );
  for (const transfer of transfersOf(sale)) {
    const taken = takenInstead(before, transfer);
    if (taken && taken >= transfer.amount)
      return i18n.t(
        'The card device says that it accepted {amount}, which is not what was tapped on the till. Compare with its slip.',
        { amount: i18n.money(taken) },
      );
  }
  return null;
}

function lateRefusal(before: Sale, sale: Sale): string | null {
  for (const transfer of transfersOf(sale)) {
    const earlier = findTransfer(before, transfer.id);
    if (!earlier) continue;
    const about = {
      amount: i18n.money(transfer.amount),
      title: piecesTitle(i18n, sale),
    };
    const taken = takenInstead(before, transfer);
    if (taken !== null && taken < transfer.amount) {
      return i18n.t(
        'The card device did not accept {amount} for {title}, though it was tapped as accepted.',
        about,
      );
    }
    const refused = !isLive(transfer) && !isPaid(transfer);
    if (!isLive(earlier) || !refused || transfer.confirmedBy === 'hand')
      continue;
    if (transfer.kind !== 'payment')
      return i18n.t(
        'The refund of {amount} for {title} did not go through.',
        about,
      );
    if (before.status === 'pending')
      return i18n.t(
        'The card payment of {amount} for {title} did not go through. It is not paid.',
        about,
      );
  }
  return null;
}

/** The customer may still be in the shop, though the cashier has moved on. */
export function tellOfLateAnswer(before: Sale, sale: Sale): void {
  const shown = navigationRef.isReady() && navigationRef.getCurrentRoute();
  const params: { saleId?: string } = (shown && shown.params) || {};
  if (params.saleId === sale.id) return;
  const charge = lateCharge(before, sale);
  if (charge) return toast(charge, { failed: true });
  const message = lateRefusal(before, sale);
  if (!message) return;
  // Not a toast, which could pass unseen while the pieces leave the shop unpaid.
  void confirm({
    title: i18n.t('A card did not go through'),
    message,
    confirmLabel: i18n.t('See the sale'),
    cancelLabel: i18n.t('Close'),
  }).then(wanted => wanted && go('Sale', { id: sale.id }));
}

/** Older ones have outlived any device's line. */
const MOST_LISTENED_TO = 3;

/** After a reload, listens again for the answers to payments that were set aside. */
export async function listenToSetAside(checkout: Checkout): Promise<void> {
  const { unsettled } = await call(listUnsettled);
  for (const { saleId: id } of unsettled.slice(-MOST_LISTENED_TO))
    checkout.listenTo(await call(getSale, { params: { id } }));
}
