import type { Context } from './context';
import type { ShopWrite } from './db/shop-write';
import type { ShopRow } from './features/accounts/tables';
import type { Api } from './http/api';

export interface Feature {
  routes(api: Api, ctx: Context): void;
  /** Starts background work, and returns what stops it. */
  start?(ctx: Context): () => Promise<void>;
  /** Does the slow part of `fillPractice` ahead, since every till waits for a write. */
  preparePractice?(shop: ShopRow): Promise<void>;
  /** Adds this feature's samples to a new practice shop that has its stock and sales. */
  fillPractice?(write: ShopWrite): Promise<void>;
}
