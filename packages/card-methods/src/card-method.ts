import type { CardAction } from '@consign/domain/card-devices/answer';
import type {
  CardLink,
  CardOption,
  TillAbilities,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';
import type { Translator } from '@consign/domain/language/translator';
import type { AnswerStatus } from '@consign/domain/sales/requests';
import type { Transfer } from '@consign/domain/sales/schemas';

export interface CardResult {
  status: AnswerStatus;
  providerRef?: string;
}

/** The payment, refund or return, as the server has just saved it. */
export type SavedTransfer = Pick<Transfer, 'id' | 'kind' | 'status' | 'link'>;

export interface Prompt {
  title: string;
  detail: string;
}

/** The sentences that name a kind of device. */
export type DevicePrompts = Record<
  | 'sending'
  | 'notConnected'
  | 'unreachable'
  | 'ifUnreachable'
  | 'refusedRequest'
  | 'stopIt'
  | 'look'
  | 'mayStillShow',
  string
>;

export interface CardPrompts extends DevicePrompts {
  /** While the device has the amount, or the cashier must type it. */
  asking: Prompt;
  /** What to try after a decline. */
  afterDecline: string;
}

/** One way to take a card. With no device, the amount is keyed by hand. */
export interface CardMethod {
  readonly name: CardOption;
  /** Why this till cannot drive the device, which is then keyed; else null. */
  unavailable(): string | null;
  /** What the cashier should know before Pay; null when all is well. */
  check(amount: number): string | null;
  prompts(link: CardLink, action: CardAction): CardPrompts;
  /**
   * Asks the device, once, and gives its answer or `timeout` after 60 s. The
   * answer is confirmed to the server, also when it comes later than that.
   */
  start(
    amount: number,
    saleId: string,
    transfer: SavedTransfer,
  ): Promise<CardResult>;
  /** Listens again after a reload, or from another till. It never asks. */
  resume(
    amount: number,
    saleId: string,
    transfer: SavedTransfer,
  ): Promise<CardResult>;
}

/** What a method is made with. */
export interface MethodSetup {
  flow: {
    start(request: CardRequest): Promise<CardResult>;
    resume(request: CardRequest): Promise<CardResult>;
  };
  abilities: TillAbilities;
  i18n: Translator;
  device: CardDevice | null;
}

export interface CardRequest {
  saleId: string;
  paymentId: string;
  amount: number;
  action: CardAction;
  link: CardLink;
  device: CardDevice | null;
}
