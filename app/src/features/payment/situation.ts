import type { CardPrompts } from '@consign/card-methods/card-method';
import type { Attempt } from '@consign/card-methods/flow/payment-flow';
import { type Stage } from '@consign/card-methods/stage';
import type { Sale } from '@consign/domain/sales/schemas';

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
  /** What a payment app last said of it. */
  appWords: string | undefined;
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
