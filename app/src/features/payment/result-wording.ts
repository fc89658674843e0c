import { formatCode, formatReceiptNumber } from '@consign/domain/sales/codes';
import { tenders } from '@consign/domain/sales/methods';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Transfer } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { i18n } from '@app/language/i18n';

import type { Situation, Wording } from './situation';

const receipt = (number: number | null) =>
  number !== null &&
  i18n.t('Receipt {number}', { number: formatReceiptNumber(number) });

export const appSays = (words: string | undefined) =>
  words && i18n.t('The payment app says: {words}', { words });

/** Why a card transfer moved no money. */
export function whyNot({ stage: { transfer }, prompts, appWords }: Situation) {
  if (transfer.status === 'declined') {
    // A payment app may give a wrong set-up the same status as a decline.
    return transfer.confirmedBy === 'callback'
      ? {
          title: i18n.t('The payment app did not take it'),
          advice: appSays(appWords),
        }
      : { title: i18n.t('Card declined'), advice: prompts.afterDecline };
  }
  if (transfer.reason === 'unreachable') {
    return { title: prompts.unreachable, advice: prompts.ifUnreachable };
  }
  if (transfer.reason === 'set_up') {
    const advice = i18n.t('Its till link is not set up. Ask the owner.');
    return { title: prompts.refusedRequest, advice };
  }
  const mayShow = transfer.confirmedBy === 'hand';
  return {
    title:
      transfer.kind === 'payment'
        ? i18n.t('Payment cancelled')
        : i18n.t('Refund cancelled'),
    advice: mayShow && prompts.mayStillShow,
  };
}

const changeOf = (transfer: Transfer) =>
  transfer.kind === 'payment' && transfer.tendered
    ? transfer.tendered - transfer.amount
    : 0;

export function balance(situation: Situation): Wording {
  const { sale, stage, justMoved } = situation;
  const paid = sale.total - sale.balance;
  const progress = i18n.t('{paid} of {total} is paid.', {
    paid: i18n.money(paid),
    total: i18n.money(sale.total),
  });
  const amount = sale.balance;
  if (isPaid(stage.transfer)) {
    const change = changeOf(stage.transfer);
    const cash =
      justMoved &&
      change > 0 &&
      i18n.t('Give {amount} change', { amount: i18n.money(change) });
    return {
      icon: 'split',
      tone: 'tint',
      amount,
      title: i18n.t('Left to pay'),
      lines: [progress],
      cash,
    };
  }
  const { title, advice } = whyNot(situation);
  const lines = [paid > 0 ? progress : i18n.t('Nothing was charged.'), advice];
  const icon =
    stage.transfer.reason === 'unreachable' ? 'unreachable' : 'declined';
  return { icon, tone: 'warning', amount, title, lines };
}

export function paidInFull({
  sale,
  stage: { transfer },
  justMoved,
}: Situation): Wording {
  const look = { icon: 'approved', tone: 'success' } as const;
  const payments = sale.payments.filter(isPaid);
  const last = payments[payments.length - 1] ?? transfer;
  const change = changeOf(last);
  // Only the till that took the cash gives its change.
  if (change > 0 && justMoved) {
    const how = i18n.t('{amount} paid with {tendered}', {
      amount: i18n.money(last.amount),
      tendered: i18n.money(last.amount + change),
    });
    const lines = [how, receipt(sale.number)];
    return { ...look, amount: change, title: i18n.t('Change to give'), lines };
  }
  const lines = [
    usesDevice(last.method) && i18n.t('Card approved'),
    last.method === 'cash' && change === 0 && i18n.t('No change to give'),
    change > 0 && i18n.t('The till that took the cash gives the change.'),
    last.method === 'cheque' && i18n.t('By cheque'),
    last.method === 'transfer' && i18n.t('By transfer'),
    last.method === 'consignor_balance' &&
      i18n.t('From the consignor’s balance'),
    last.method === 'credit_note' && i18n.t('By credit note'),
    receipt(sale.number),
  ];
  return { ...look, amount: sale.total, title: i18n.t('Paid'), lines };
}

/** Cash that the last step left the cashier to hand over. */
function cashToHandOver(transfer: Transfer) {
  const paidCash = transfer.method === 'cash' && isPaid(transfer);
  const cash =
    transfer.kind === 'payment' ? changeOf(transfer) : transfer.amount;
  return (
    paidCash &&
    cash > 0 &&
    i18n.t('First give {amount} in cash', { amount: i18n.money(cash) })
  );
}

export function toReturn(situation: Situation): Wording {
  const { sale, stage, justMoved } = situation;
  const twice = sale.status === 'paid' && !sale.refunds.some(isPaid);
  const amount = sale.toReturn;
  const failed = stage.transfer.kind !== 'payment' && !isPaid(stage.transfer);
  return {
    icon: 'refund',
    tone: 'warning',
    amount,
    title: twice
      ? i18n.t('Charged twice: return {amount}', { amount: i18n.money(amount) })
      : i18n.t('Money to return'),
    cash: justMoved && cashToHandOver(stage.transfer),
    lines: [
      failed && `${whyNot(situation).title}.`,
      failed && i18n.t('Nothing was given back.'),
      twice && i18n.t('The sale was paid more than once.'),
      sale.refunds.some(isPaid) && i18n.t('This is the rest of the refund.'),
      sale.status === 'failed' &&
        i18n.t('This was taken for a sale that did not go through.'),
      i18n.t('It goes back the way it came.'),
      receipt(sale.number),
    ],
  };
}

export function givenBack({ stage: { transfer } }: Situation): Wording {
  const title = {
    from_drawer: i18n.t('Cash to hand back'),
    by_device: i18n.t('Refunded to the card'),
    to_note: i18n.t('Credit note made'),
    to_balance: i18n.t('Added to their balance'),
    by_hand:
      transfer.method === 'cheque'
        ? i18n.t('Cheque to write')
        : i18n.t('Transfer to send'),
  }[tenders[transfer.method].goesBack];
  return {
    icon: 'approved',
    tone: 'success',
    amount: transfer.amount,
    title,
    lines: [
      transfer.code && formatCode(transfer.code),
      transfer.kind === 'refund' && receipt(transfer.number),
    ],
  };
}

/** In place of "Paid", once the device has denied what the cashier tapped. */
export function denied({ kind, amount, check }: Transfer): Wording {
  const took = check?.status === 'paid' ? check.amount : 0;
  return {
    icon: 'declined',
    tone: 'danger',
    amount,
    title:
      took > 0
        ? i18n.t('The device accepted {amount}', { amount: i18n.money(took) })
        : i18n.t('The device did not accept it'),
    lines: [
      i18n.t('That is not what was tapped on the till. Compare with its slip.'),
      kind === 'payment' &&
        i18n.t('Keep the customer here, and put it right before they leave.'),
    ],
  };
}
