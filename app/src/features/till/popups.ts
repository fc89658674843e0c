import type { PayOrder } from '@consign/card-methods/checkout/writes';
import type { Hold } from '@consign/domain/holds/schemas';

/** What can be open over the till. */
export type TillPopup =
  | { name: 'discount'; itemId: string | null }
  /** `order` is paid as soon as the owner has approved. */
  | { name: 'approval'; order?: PayOrder; discount?: number }
  | { name: 'new-piece'; title?: string }
  | { name: 'split' }
  | { name: 'customer' }
  | { name: 'credit-note' }
  | { name: 'gift-card' }
  | { name: 'hold'; customer?: string }
  | { name: 'deposit'; hold: Hold }
  | { name: 'parked' }
  | { name: 'photo' };

export type OpenPopup = (popup: TillPopup) => void;
