import type { CardAction } from '@consign/domain/card-devices/answer';
import { type CardLink, cardLink } from '@consign/domain/card-devices/links';
import { formatMoney } from '@consign/domain/money/format';

import type {
  CardMethod,
  CardRequest,
  CardResult,
  MethodSetup,
  Prompt,
  SavedTransfer,
} from '../card-method';

export const linkOf = (transfer: Pick<SavedTransfer, 'link'>): CardLink =>
  cardLink.catch('keyed').parse(transfer.link);

export const actionOf = (transfer: Pick<SavedTransfer, 'kind'>): CardAction =>
  transfer.kind === 'payment' ? 'debit' : 'refund';

/** `start` and `resume` over the one flow that every method shares. */
export function throughFlow({
  flow,
  device,
}: MethodSetup): Pick<CardMethod, 'start' | 'resume'> {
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

export function networkCheck({ device }: MethodSetup): string | null {
  if (device?.busyWith) {
    return `${device.name} may still show ${formatMoney(device.busyWith.amount)}.`;
  }
  return device && !device.online ? `${device.name} is not connected.` : null;
}

/** `where` reads as `on the reader`. */
export const keyedPrompt = (where: string, action: CardAction): Prompt => ({
  title: `${action === 'debit' ? 'Type' : 'Refund'} this amount ${where}`,
  detail: 'Then tell the till what it shows.',
});

export const sentTo = (setup: MethodSetup, fallback: string): string =>
  `Amount sent to ${setup.device?.name ?? fallback}.`;
