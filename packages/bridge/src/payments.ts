import { setTimeout as sleep } from 'node:timers/promises';

import { askTerminal } from '@consign/caisse-ap/client';
import type { Address, Connect } from '@consign/caisse-ap/line';
import { isRefusal } from '@consign/domain/api/refusal';
import { reportAnswer, reportSent } from '@consign/domain/bridge/protocol';
import type { BridgeWork } from '@consign/domain/bridge/schemas';
import type { DeviceAnswer } from '@consign/domain/card-devices/answer';
import { formatMoney } from '@consign/domain/money/format';

import type { SavedFiles } from './saved-files';
import { callServer, type ServerLink } from './server-link';

export const RETRY_MS = 500;

export interface PaymentTools {
  link: Required<ServerLink>;
  answers: SavedFiles<DeviceAnswer>;
  connect: Connect;
  terminal: Address | undefined;
  log(line: string): void;
}

const describe = ({ status, amount, reason }: DeviceAnswer) =>
  [
    status,
    amount && formatMoney(amount),
    reason && `(${reason.replace('_', ' ')})`,
  ]
    .filter(Boolean)
    .join(' ');

/** Reports a saved answer until the server has it, and only then forgets it. */
export async function deliver(
  { link, answers, log }: PaymentTools,
  id: string,
  answer: DeviceAnswer,
): Promise<void> {
  while (!link.signal.aborted) {
    try {
      await callServer(link, reportAnswer, { params: { id }, body: answer });
      return await answers.remove(id);
    } catch (error) {
      if (isRefusal(error) && error.status < 500 && error.status !== 429) {
        return log(
          `The server refused the answer to payment ${id}, ${describe(answer)}: ${error.message} It stays in ${answers.folder}.`,
        );
      }
      await sleep(RETRY_MS, undefined, { signal: link.signal }).catch(() => {});
    }
  }
}

/** Puts one payment to the terminal, once, and delivers whatever comes of it. */
export async function takePayment(
  tools: PaymentTools,
  { id, request, liveForMs }: Extract<BridgeWork, { kind: 'payment' }>,
): Promise<void> {
  const { link, answers, connect, terminal, log } = tools;
  // The wall clock, because it also runs while the computer sleeps.
  const liveUntil = Date.now() + liveForMs;
  const save = (answer: DeviceAnswer) =>
    answers.save(id, answer).then(
      () => true,
      (error: unknown) => {
        log(`Cannot write to ${answers.folder}: ${String(error)}`);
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
            log(`Sent a ${request.action} of ${formatMoney(request.amount)}`);
            // Only for the till's screen: the answer does not depend on it.
            callServer(link, reportSent, { params: { id } }).catch(() => {});
          },
        })
      : { status: 'cancelled', reason: 'not_sent' };
  await save(answer);
  log(`Result: ${describe(answer)}`);
  await deliver(tools, id, answer);
}
