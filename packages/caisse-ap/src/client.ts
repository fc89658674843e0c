import type {
  DeviceAnswer,
  TerminalRequest,
} from '@consign/domain/card-devices/answer';

import { readAnswer } from './answer';
import { fromLatin1 } from './fields';
import type { Address, Connect, Line } from './line';
import { encodeRequest } from './request';

/** Several times the largest answer, slips included. */
export const MAX_ANSWER_BYTES = 32_768;

export interface AskOptions {
  /** Asked once connected. False hangs up with nothing sent. */
  stillWanted?: () => boolean;
  /** The amount has left for the terminal. */
  onSent?: () => void;
  /** The silence that ends an answer which already reads as a result. */
  quietMs?: number;
  /** How long the line stays open for a late answer. */
  listenMs?: number;
}

/**
 * Sends one request on its own connection and waits for the answer, well past
 * the till's 60 s. It never rejects and never sends twice. The protocol has no
 * abort: only the terminal's red key stops a payment.
 */
export function askTerminal(
  connect: Connect,
  address: Address,
  request: TerminalRequest,
  { stillWanted, onSent, quietMs = 300, listenMs = 300_000 }: AskOptions = {},
): Promise<DeviceAnswer> {
  return new Promise(resolve => {
    let line: Line | undefined;
    let sent = false;
    let ended = false;
    let received = '';
    let quiet: ReturnType<typeof setTimeout> | undefined;
    let listening: ReturnType<typeof setTimeout> | undefined;

    const end = (answer: DeviceAnswer) => {
      if (ended) return;
      ended = true;
      clearTimeout(quiet);
      clearTimeout(listening);
      line?.close();
      resolve(answer);
    };
    const endWithWhatCame = (reason: 'link_lost' | 'no_answer') =>
      end(
        received
          ? readAnswer(received, request.action)
          : { status: 'unknown', reason },
      );
    const lost = () =>
      sent
        ? endWithWhatCame('link_lost')
        : end({ status: 'cancelled', reason: 'unreachable' });

    const onData = (bytes: Uint8Array) => {
      // What came before the request cannot be its answer.
      if (ended || !sent) return;
      clearTimeout(quiet);
      if (received.length + bytes.length > MAX_ANSWER_BYTES) {
        return end({ status: 'unknown', reason: 'unclear' });
      }
      received += fromLatin1(bytes);
      quiet = setTimeout(() => {
        const answer = readAnswer(received, request.action);
        if (answer.status !== 'unknown') end(answer);
      }, quietMs);
    };

    const send = (opened: Line) => {
      if (ended) return opened.close();
      line = opened;
      if (stillWanted?.() === false) {
        return end({ status: 'cancelled', reason: 'not_sent' });
      }
      sent = true;
      listening = setTimeout(() => endWithWhatCame('no_answer'), listenMs);
      opened.write(encodeRequest(request));
      onSent?.();
    };

    connect(address, { onData, onClose: lost }).then(send).catch(lost);
  });
}

/** Opens and closes a line, the only test that the protocol allows. */
export async function canReach(
  connect: Connect,
  address: Address,
): Promise<boolean> {
  try {
    (await connect(address, { onData() {}, onClose() {} })).close();
    return true;
  } catch {
    return false;
  }
}
