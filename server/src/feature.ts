import type { Context } from './context';
import type { ShopWrite } from './db/shop-write';
import type { Api } from './http/api';

export interface Feature {
  routes(api: Api, ctx: Context): void;
  /** Starts background work, and returns what stops it. */
  start?(ctx: Context): () => Promise<void>;
  /** Adds this feature's samples to a new practice shop that has its stock and sales. */
  fillPractice?(write: ShopWrite): Promise<void>;
}
