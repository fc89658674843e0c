import type {
  AnswerReason,
  DeviceAnswer,
} from '@consign/domain/card-devices/answer';

import type { CardRequest } from '../card-method';

/** How a link tells the flow what happens to one request. */
export interface LinkReport {
  /** The device has the amount. */
  sent(): void;
  /** The device's answer, on time or late. The flow saves and confirms it. */
  answered(answer: DeviceAnswer): void;
  /** Follows a request whose answer goes straight to the server. */
  watchServer(): void;
  /** False once the cashier has given a result: send nothing more. */
  stillWanted(): boolean;
}

/** One way for an amount to reach a device. A provider's SDK would be another. */
export interface DeviceLink {
  /** The server times this link out, since only it knows what was sent. */
  timedByServer?: boolean;
  /** Called at most once for a payment, and only while it is open. */
  ask(request: CardRequest, report: LinkReport): void;
  /** Picks up a request that was asked earlier, without asking again. */
  resume(request: CardRequest, report: LinkReport): void;
}

export const notSent = (reason: AnswerReason): DeviceAnswer => ({
  status: 'cancelled',
  reason,
});

export const unknown = (reason: AnswerReason): DeviceAnswer => ({
  status: 'unknown',
  reason,
});
