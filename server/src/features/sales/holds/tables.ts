import type { Hold } from '@consign/domain/holds/schemas';

type Derived = 'itemIds' | 'total' | 'deposits' | 'deposited';

export interface HoldRow extends Omit<Hold, Derived | 'pieces'> {
  shopId: string;
  /** JSON. */
  pieces: string;
  /** Moves with its deposits too. */
  version: number;
}

export interface HoldsTables {
  holds: HoldRow;
}
