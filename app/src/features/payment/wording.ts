import { linkOf } from '@consign/card-methods/methods/shared';
import { isDenied, isNeeded } from '@consign/card-methods/stage';
import { isTyped, linkRules } from '@consign/domain/card-devices/links';
import { usesDevice } from '@consign/domain/sales/methods';

import { i18n } from '@app/language/i18n';

import {
  appSays,
  balance,
  denied,
  givenBack,
  paidInFull,
  toReturn,
  whyNot,
} from './result-wording';
import type { Situation, Wording } from './situation';

const results = () => ({
  paid: i18n.t('Accepted'),
  declined: i18n.t('Refused'),
  cancelled: i18n.t('Cancelled'),
  timeout: i18n.t('No answer'),
});

function unanswered(situation: Situation) {
  const { sale, stage, prompts, attempt, appWords, stopping } = situation;
  const { transfer } = stage;
  const { look } = prompts;
  if (!isNeeded(sale, transfer)) {
    const title =
      transfer.kind === 'payment'
        ? i18n.t('Stop this payment')
        : i18n.t('Stop this refund');
    const why = i18n.t(
      'An earlier try went through after all, so this one would count twice.',
    );
    return { title, lines: [why, look] };
  }
  if (stopping) return { title: prompts.stopIt, lines: [look] };
  const says = appSays(appWords);
  const reason = says ? 'unclear' : (attempt?.reason ?? transfer.reason);
  if (reason === 'link_lost' || reason === 'unclear') {
    const title =
      reason === 'unclear'
        ? i18n.t('The answer was unclear')
        : i18n.t('The link broke');
    return {
      title,
      lines: [says, i18n.t('The card may have been charged.'), look],
    };
  }
  const listening = !isTyped(transfer.link) && i18n.t('We keep listening.');
  return { title: i18n.t('No answer yet'), lines: [look, listening] };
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
    ? i18n.t('The cart is kept.')
    : i18n.t('The pieces are back in stock.');

  // A refund's result is not hidden by a doubt about the payment, which Home keeps.
  const shown = stage.name === 'given_back' ? [transfer] : sale.payments;
  const doubted = shown.find(isDenied);
  if (doubted && ['paid', 'balance', 'given_back'].includes(stage.name))
    return denied(doubted);

  switch (stage.name) {
    case 'connecting':
      if (linkRules[linkOf(transfer)].opensApp) {
        return {
          ...asking,
          title: i18n.t('Opening the payment app'),
          lines: [
            i18n.t(
              'If it does not open, check that it is installed on this phone.',
            ),
          ],
        };
      }
      return attempt?.deviceOffline
        ? {
            ...doubt,
            icon: 'unreachable',
            title: prompts.notConnected,
            lines: [
              i18n.t('Check that the computer with its bridge is on.'),
              i18n.t('Nothing has been sent.'),
            ],
          }
        : {
            ...asking,
            title: i18n.t('Connecting'),
            lines: [
              prompts.sending,
              i18n.t('If it does not appear in a few seconds, tap Cancel.'),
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
            title: i18n.t('Connection lost'),
            lines: [
              i18n.t(
                '“{result}” is saved on this till, and will be sent when the connection is back.',
                { result: results()[stage.result] },
              ),
              stage.result === 'paid' &&
                i18n.t('Do not charge the card again.'),
            ],
          }
        : { ...asking, title: i18n.t('Saving the result'), lines: [] };
    case 'balance':
      return balance(situation);
    case 'paid':
      return paidInFull(situation);
    case 'declined': {
      const { title, advice } = whyNot(situation);
      return {
        ...failure,
        title,
        lines: [i18n.t('Nothing was charged.'), pieces, advice],
      };
    }
    case 'abandoned':
      return {
        ...failure,
        amount: sale.total,
        title: sale.voidedAt ? i18n.t('Sale voided') : i18n.t('Sale cancelled'),
        lines: [pieces],
      };
    case 'to_return':
      return toReturn(situation);
    case 'given_back':
      return givenBack(situation);
    case 'not_given_back': {
      const { title, advice } = whyNot(situation);
      return {
        ...failure,
        title,
        lines: [i18n.t('Nothing was given back.'), advice],
      };
    }
  }
}
