import { setTimeout as sleep } from 'node:timers/promises';

import type { z } from 'zod';

import { askTerminal } from '@consign/caisse-ap/client';
import type { Address, Connect } from '@consign/caisse-ap/line';
import {
  reportAnswer,
  reportSent,
  reportUnmatchedAnswer,
} from '@consign/domain/bridge/protocol';
import type { BridgeWork } from '@consign/domain/bridge/schemas';
import {
  cardAction,
  type DeviceAnswer,
  deviceAnswer,
} from '@consign/domain/card-devices/answer';
import { deliverAnswer } from '@consign/domain/card-devices/delivery';
import { explain } from '@consign/domain/language/reason';

import { i18n } from './language';
import type { SavedFiles } from './saved-files';
import { callServer, type ServerLink } from './server-link';

export const RETRY_MS = 500;

export const savedAnswer = deviceAnswer.extend({
  action: cardAction.optional(),
});
type SavedAnswer = z.infer<typeof savedAnswer>;

export interface PaymentTools {
  link: Required<ServerLink>;
  answers: SavedFiles<SavedAnswer>;
  connect: Connect;
  terminal: Address | undefined;
  log(line: string): void;
}

const describe = ({ status, amount = 0 }: DeviceAnswer) =>
  ({
    paid: i18n.t('Result: paid {amount}', { amount: i18n.money(amount) }),
    declined: i18n.t('Result: declined'),
    cancelled: i18n.t('Result: cancelled'),
    unknown: i18n.t('Result: unknown. Look at the terminal.'),
  })[status];

/** Reports a saved answer until the server has it, and only then forgets it. */
export async function deliver(
  { link, answers, log }: PaymentTools,
  id: string,
  { action, ...answer }: SavedAnswer,
): Promise<void> {
  const { amount, card, status } = answer;
  const unmatched = { key: id, amount, action, words: card?.authorisation };
  const isOurs = ({ received }: { received: string }) => received === id;
  const delivered = await deliverAnswer({
    send: () =>
      callServer(link, reportAnswer, { params: { id }, body: answer }).then(
        isOurs,
      ),
    reportUnmatched:
      status === 'paid'
        ? () =>
            callServer(link, reportUnmatchedAnswer, { body: unmatched }).then(
              isOurs,
            )
        : null,
    onRefused: ({ reason }) =>
      log(
        i18n.t('The server refused the answer to payment {id}: {why}', {
          id,
          why: explain(i18n, reason),
        }),
      ),
    running: () => !link.signal.aborted,
    pause: () =>
      sleep(RETRY_MS, undefined, { signal: link.signal }).catch(() => {}),
  });
  // One that stays is only delivered again, which changes nothing.
  if (delivered) await answers.remove(id).catch(() => {});
}

/** Puts one payment to the terminal, once, and delivers whatever comes of it. */
export async function takePayment(
  tools: PaymentTools,
  { id, request, liveForMs }: Extract<BridgeWork, { kind: 'payment' }>,
): Promise<void> {
  const { link, answers, connect, terminal, log } = tools;
  const { action } = request;
  // The wall clock, because it also runs while the computer sleeps.
  const liveUntil = Date.now() + liveForMs;
  const save = (answer: DeviceAnswer) =>
    answers.save(id, { ...answer, action }).then(
      () => true,
      (error: unknown) => {
        log(
          i18n.t('Cannot write to {folder}: {error}', {
            folder: answers.folder,
            error: String(error),
          }),
        );
        return false;
      },
    );

  // What a restart will report, should this process die while it waits.
  const canSave = await save({ status: 'unknown', reason: 'link_lost' });
  const answer: DeviceAnswer =
    canSave && terminal
      ? await askTerminal(connect, terminal, request, {
          stillWanted: () => Date.now() < liveUntil && !link.signal.aborted,
          onSent() {
            const amount = i18n.money(request.amount);
            log(
              action === 'debit'
                ? i18n.t('Sent a debit of {amount}', { amount })
                : i18n.t('Sent a refund of {amount}', { amount }),
            );
            // Only for the till's screen: the answer does not depend on it.
            callServer(link, reportSent, { params: { id } }).catch(() => {});
          },
        })
      : { status: 'cancelled', reason: 'not_sent' };
  await save(answer);
  log(describe(answer));
  await deliver(tools, id, { ...answer, action });
}
