import type { CardAction } from '@consign/domain/card-devices/answer';
import {
  type CardLink,
  obstacleName,
  obstacleOf,
  TYPED_LINK,
} from '@consign/domain/card-devices/links';

import type {
  CardMethod,
  CardRequest,
  CardResult,
  MethodSetup,
  Prompt,
  SavedTransfer,
} from '../card-method';

export const linkOf = (transfer: Pick<SavedTransfer, 'link'>): CardLink =>
  transfer.link ?? TYPED_LINK;

export const actionOf = (transfer: Pick<SavedTransfer, 'kind'>): CardAction =>
  transfer.kind === 'payment' ? 'debit' : 'refund';

/** What every method shares: its link's availability, and the one flow. */
export function throughFlow({
  flow,
  device,
  abilities,
  i18n,
}: MethodSetup): Pick<CardMethod, 'unavailable' | 'start' | 'resume'> {
  const request = (
    amount: number,
    saleId: string,
    transfer: SavedTransfer,
  ): CardRequest => ({
    saleId,
    paymentId: transfer.id,
    amount,
    action: actionOf(transfer),
    link: linkOf(transfer),
    device,
  });
  return {
    unavailable() {
      const obstacle = device && obstacleOf(device, abilities);
      return obstacle && obstacleName(i18n, obstacle);
    },
    async start(amount, saleId, transfer): Promise<CardResult> {
      // Any other status means that this payment has had its turn.
      const { status } = transfer;
      if (status === 'open') {
        return flow.start(request(amount, saleId, transfer));
      }
      return { status: status === 'unknown' ? 'timeout' : status };
    },
    resume: (amount, saleId, transfer) =>
      flow.resume(request(amount, saleId, transfer)),
  };
}

export function networkCheck({ device, i18n }: MethodSetup): string | null {
  if (!device) return null;
  const { name, busyWith, online } = device;
  if (busyWith) {
    return i18n.t('{name} may still show {amount}.', {
      name,
      amount: i18n.money(busyWith.amount),
    });
  }
  return online ? null : i18n.t('{name} is not connected.', { name });
}

export const keyedPrompt = ({ i18n }: MethodSetup, title: string): Prompt => ({
  title,
  detail: i18n.t('Then tell the till what it shows.'),
});

/** Whoever reads this has the till in front, not the payment app. */
export const inAppPrompt = ({ i18n }: MethodSetup): Prompt => ({
  title: i18n.t('Finish in the payment app'),
  detail: i18n.t('It brings you back here with its answer.'),
});

export const sentPrompt = (
  { device, i18n }: MethodSetup,
  title: string,
): Prompt => ({
  title,
  detail: device
    ? i18n.t(
        'Amount sent to {name}. The customer taps or inserts their card.',
        { name: device.name },
      )
    : i18n.t('The customer taps or inserts their card.'),
});
