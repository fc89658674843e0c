import type { CardPrompts } from '@consign/card-methods/card-method';
import type { Attempt } from '@consign/card-methods/flow/payment-flow';
import { isNeeded, type Stage } from '@consign/card-methods/stage';
import { formatMoney } from '@consign/domain/money/format';
import { formatCode, formatReceiptNumber } from '@consign/domain/sales/codes';
import { usesDevice } from '@consign/domain/sales/methods';
import type { Sale, Transfer } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

import { i18n } from '@app/language/i18n';
import type { Tone } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';

/** What the payment screen says. The amount keeps its place in every state. */
export interface Wording {
  icon: IconName;
  tone: Tone;
  amount?: number;
  title: string;
  lines: (string | false | null | undefined)[];
  /** Cash to hand over before going on, which must not be missed. */
  cash?: string | false;
}

export interface Situation {
  sale: Sale;
  stage: Stage;
  /** Of the stage's transfer; a terminal's stand in for cash, unused. */
  prompts: CardPrompts;
  attempt: Attempt | undefined;
  /** A result is waiting for the connection. */
  cutOff: boolean;
  /** The cashier tapped Cancel while the device had the amount. */
  stopping: boolean;
  /** This till still has the sale's cart. */
  hasCart: boolean;
  /** The stage's transfer is the last one that this till began. */
  justMoved: boolean;
  /** It was left for later, or begun on another till. */
  setAside: boolean;
  /** It was saved by a try that had got no reply. */
  recovered: boolean;
  /** The slip number typed for it. */
  slip: string;
}

const capital = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const receipt = (number: number | null) =>
  number !== null && `Receipt ${formatReceiptNumber(number)}`;

const results = {
  paid: 'Accepted',
  declined: 'Refused',
  cancelled: 'Cancelled',
  timeout: 'No answer',
};

function unanswered({ sale, stage, prompts, attempt, stopping }: Situation) {
  const { transfer } = stage;
  const look = `Look at ${prompts.device}. If it still shows the amount, ${prompts.stop} first.`;
  if (!isNeeded(sale, transfer)) {
    const title = `Stop this ${transfer.kind === 'payment' ? 'payment' : 'refund'}`;
    const why =
      'An earlier try went through after all, so this one would count twice.';
    return { title, lines: [why, look] };
  }
  if (stopping) return { title: `Stop it on ${prompts.device}`, lines: [look] };
  const reason = attempt?.reason ?? transfer.reason;
  if (reason === 'link_lost' || reason === 'unclear') {
    const title =
      reason === 'unclear' ? 'The answer was unclear' : 'The link broke';
    return { title, lines: ['The card may have been charged.', look] };
  }
  const listening = transfer.deviceId === null ? '' : ' We keep listening.';
  return { title: 'No answer yet', lines: [look + listening] };
}

/** Why a card transfer moved no money. */
function whyNot({ stage: { transfer }, prompts }: Situation) {
  const device = capital(prompts.device);
  if (transfer.status === 'declined') {
    return { title: 'Card declined', advice: prompts.afterDecline };
  }
  if (transfer.reason === 'unreachable') {
    const advice = 'Check that it is on and connected.';
    return { title: `${device} cannot be reached`, advice };
  }
  if (transfer.reason === 'set_up') {
    const advice = 'Its till link is not set up. Ask the owner.';
    return { title: `${device} refused the request`, advice };
  }
  const mayShow = transfer.confirmedBy === 'hand';
  return {
    title:
      transfer.kind === 'payment' ? 'Payment cancelled' : 'Refund cancelled',
    advice: mayShow && `If ${prompts.device} still shows it, ${prompts.stop}.`,
  };
}

const changeOf = (transfer: Transfer) =>
  transfer.kind === 'payment' && transfer.tendered
    ? transfer.tendered - transfer.amount
    : 0;

function balance(situation: Situation): Wording {
  const { sale, stage, justMoved } = situation;
  const paid = sale.total - sale.balance;
  const progress = `${formatMoney(paid)} of ${formatMoney(sale.total)} is paid.`;
  const amount = sale.balance;
  if (isPaid(stage.transfer)) {
    const change = changeOf(stage.transfer);
    const cash =
      justMoved && change > 0 && `Give ${formatMoney(change)} change`;
    return {
      icon: 'split',
      tone: 'tint',
      amount,
      title: 'Left to pay',
      lines: [progress],
      cash,
    };
  }
  const { title, advice } = whyNot(situation);
  const lines = [paid > 0 ? progress : 'Nothing was charged.', advice];
  const icon =
    stage.transfer.reason === 'unreachable' ? 'unreachable' : 'declined';
  return { icon, tone: 'warning', amount, title, lines };
}

function paidInFull({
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
    const how = `${formatMoney(last.amount)} paid with ${formatMoney(last.amount + change)}`;
    const lines = [how, receipt(sale.number)];
    return { ...look, amount: change, title: 'Change to give', lines };
  }
  const lines = [
    usesDevice(last.method) && 'Card approved',
    last.method === 'cash' && change === 0 && 'No change to give',
    change > 0 && i18n.t('The till that took the cash gives the change.'),
    last.method === 'credit_note' && 'By credit note',
    receipt(sale.number),
  ];
  return { ...look, amount: sale.total, title: 'Paid', lines };
}

/** Cash that the last step left the cashier to hand over. */
function cashToHandOver(transfer: Transfer) {
  const paidCash = transfer.method === 'cash' && isPaid(transfer);
  const cash =
    transfer.kind === 'payment' ? changeOf(transfer) : transfer.amount;
  return paidCash && cash > 0 && `First give ${formatMoney(cash)} in cash`;
}

function toReturn(situation: Situation): Wording {
  const { sale, stage, justMoved } = situation;
  const twice = sale.status === 'paid' && !sale.refunds.some(isPaid);
  const amount = sale.toReturn;
  const failed = stage.transfer.kind !== 'payment' && !isPaid(stage.transfer);
  return {
    icon: 'refund',
    tone: 'warning',
    amount,
    title: twice
      ? `Charged twice: return ${formatMoney(amount)}`
      : 'Money to return',
    cash: justMoved && cashToHandOver(stage.transfer),
    lines: [
      failed && `${whyNot(situation).title}. Nothing was given back.`,
      twice && 'The sale was paid more than once.',
      sale.refunds.some(isPaid) && 'This is the rest of the refund.',
      sale.status === 'failed' &&
        'This was taken for a sale that did not go through.',
      'It goes back the way it came.',
      receipt(sale.number),
    ],
  };
}

function givenBack({ stage: { transfer } }: Situation): Wording {
  const byCard = usesDevice(transfer.method) ? 'Refunded to the card' : null;
  return {
    icon: 'approved',
    tone: 'success',
    amount: transfer.amount,
    title: byCard ?? (transfer.code ? 'Credit note made' : 'Cash to hand back'),
    lines: [
      transfer.code && formatCode(transfer.code),
      transfer.kind === 'refund' && receipt(transfer.number),
    ],
  };
}

export function wordingOf(situation: Situation): Wording {
  const { sale, stage, prompts, attempt, cutOff, stopping, hasCart } =
    situation;
  const { transfer } = stage;
  const { amount } = transfer;
  const icon = usesDevice(transfer.method) ? transfer.method : 'card';
  const asking = { icon, tone: 'tint', amount } as const;
  const doubt = { icon: 'unknown', tone: 'warning', amount } as const;
  const failure = { icon: 'declined', tone: 'danger', amount } as const;
  const pieces = hasCart
    ? 'The cart is kept.'
    : 'The pieces are back in stock.';

  switch (stage.name) {
    case 'connecting':
      return attempt?.deviceOffline
        ? {
            ...doubt,
            icon: 'unreachable',
            title: `${capital(prompts.device)} is not connected`,
            lines: [
              'Check that the computer with its bridge is on.',
              'Nothing has been sent.',
            ],
          }
        : {
            ...asking,
            title: 'Connecting',
            lines: [
              `Sending the amount to ${prompts.device}.`,
              'If it does not appear in a few seconds, tap Cancel.',
            ],
          };
    case 'waiting':
      return stopping
        ? { ...doubt, ...unanswered(situation) }
        : {
            ...asking,
            title: prompts.asking.title,
            lines: [prompts.asking.detail],
          };
    case 'unanswered':
      return { ...doubt, ...unanswered(situation) };
    case 'confirming':
      return cutOff
        ? {
            ...doubt,
            icon: 'offline',
            title: 'Connection lost',
            lines: [
              `“${results[stage.result]}” is saved on this till, and will be sent when the connection is back.`,
              stage.result === 'paid' && 'Do not charge the card again.',
            ],
          }
        : { ...asking, title: 'Saving the result', lines: [] };
    case 'balance':
      return balance(situation);
    case 'paid':
      return paidInFull(situation);
    case 'declined': {
      const { title, advice } = whyNot(situation);
      return {
        ...failure,
        title,
        lines: ['Nothing was charged.', pieces, advice],
      };
    }
    case 'abandoned':
      return {
        ...failure,
        amount: sale.total,
        title: sale.voidedAt ? 'Sale voided' : 'Sale cancelled',
        lines: [pieces],
      };
    case 'to_return':
      return toReturn(situation);
    case 'given_back':
      return givenBack(situation);
    case 'not_given_back': {
      const { title, advice } = whyNot(situation);
      return { ...failure, title, lines: ['Nothing was given back.', advice] };
    }
  }
}
