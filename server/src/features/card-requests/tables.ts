import type {
  AnswerReason,
  CardAction,
} from '@consign/domain/card-devices/answer';
import type { TillKind } from '@consign/domain/card-devices/hand-off';
import type { CardLink, CardOption } from '@consign/domain/card-devices/links';
import type { RequestStage } from '@consign/domain/card-devices/schemas';

export interface CardDeviceRow {
  shopId: string;
  id: string;
  name: string;
  method: CardOption;
  link: CardLink;
  feePercent: number;
  feeFixed: number;
  host: string;
  port: number;
  tillNumber: number;
  lineEnding: 0 | 1;
  /** The templates, as JSON. */
  handOff: string;
  trialHash: string | null;
  /** The last "Try it", as JSON. */
  trial: string | null;
  busyPaymentId: string | null;
  createdAt: string;
  /** A removed device keeps its row, for the reconciliation. */
  removedAt: string | null;
}

/** One payment, refund or return that was put to a device. */
export interface CardRequestRow {
  shopId: string;
  paymentId: string;
  saleId: string;
  deviceId: string;
  link: CardLink;
  action: CardAction;
  amount: number;
  stage: RequestStage;
  reason: AnswerReason | null;
  /** When a bridge took it. */
  handedAt: string | null;
  /** The device's fee at the time. */
  feePercent: number;
  feeFixed: number;
  /** When the server gives up waiting. Null once anyone has answered. */
  deadline: string | null;
  callbackHash: string | null;
  /** The hand-off template that was used, as JSON. */
  template: string | null;
  openedFrom: TillKind | null;
  /** What the payment app last said. */
  words: string | null;
}

export interface UnmatchedApprovalRow {
  shopId: string;
  id: string;
  amount: number | null;
  action: CardAction | null;
  deviceId: string | null;
  words: string;
  reportedAt: string;
  reviewedAt: string | null;
  reviewedBy: string | null;
}

export interface CardDevicesTables {
  cardDevices: CardDeviceRow;
  cardRequests: CardRequestRow;
  unmatchedApprovals: UnmatchedApprovalRow;
}
