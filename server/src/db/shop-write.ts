import { sql } from 'kysely';

import { notFound } from '@consign/domain/api/refusal';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../context';
import type { ShopRow } from '../features/accounts/tables';

import type { Db } from './tables';

/** Who writes: a signed-in user, or (with no user) a bridge or a worker. */
export interface Writer {
  shopId: string;
  userId?: string;
}

/** One transaction that holds one shop's lock. */
export class ShopWrite {
  readonly shopId: string;
  /** The time of this write, as an ISO instant. */
  readonly now: string;
  readonly #changes: Partial<ShopRow> = {};
  #today: string | undefined;

  constructor(
    readonly ctx: Context,
    /** Use this, never `ctx.db`, which would wait for this very transaction. */
    readonly db: Db,
    readonly shop: Readonly<ShopRow>,
    readonly userId: string | null,
    /** Runs something once the transaction has committed, such as waking a worker. */
    readonly afterCommit: (run: () => void) => void,
  ) {
    this.shopId = shop.id;
    this.now = ctx.now().toISOString();
  }

  /** The shop's day at `now`. */
  get today(): string {
    return (this.#today ??= shopDay(this.now, this.shop.timeZone));
  }

  /** Changes `shop` at once; the row is saved in one statement at the end. */
  setShop(changes: Partial<ShopRow>): void {
    Object.assign(this.shop, changes);
    Object.assign(this.#changes, changes);
  }

  /**
   * The `version` for a synced row that this write adds or changes. Devices
   * page by ranges of versions, so take a new one for every few rows.
   */
  nextVersion(): number {
    this.setShop({ version: this.shop.version + 1 });
    return this.shop.version;
  }

  async save(): Promise<void> {
    if (Object.keys(this.#changes).length === 0) return;
    await this.db
      .updateTable('shops')
      .set(this.#changes)
      .where('id', '=', this.shopId)
      .execute();
  }
}

async function lockShop(
  ctx: Context,
  db: Db,
  shopId: string,
): Promise<ShopRow> {
  // SQLite's `begin immediate` has locked the whole file already.
  const shop = await db
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', shopId)
    .$if(ctx.engine === 'postgres', query => query.modifyEnd(sql`for update`))
    .executeTakeFirst();
  if (!shop) throw notFound('shop');
  return shop;
}

/** Locks a shop within a transaction; it is saved when the transaction ends. */
export type OpenShop = (writer: Writer) => Promise<ShopWrite>;

/**
 * A transaction for work that makes a shop, or spans two. Open two shops in id
 * order, so that transactions never wait on each other in a circle.
 */
export async function transact<T>(
  ctx: Context,
  work: (db: Db, open: OpenShop) => Promise<T>,
): Promise<T> {
  const committed: (() => void)[] = [];
  const result = await ctx.db.transaction().execute(async db => {
    const writes: ShopWrite[] = [];
    const value = await work(db, async ({ shopId, userId }) => {
      const shop = await lockShop(ctx, db, shopId);
      const write = new ShopWrite(ctx, db, shop, userId ?? null, run =>
        committed.push(run),
      );
      writes.push(write);
      return write;
    });
    for (const write of writes) await write.save();
    return value;
  });
  for (const run of committed) run();
  return result;
}

/**
 * Runs `work` with the shop locked, all or nothing. Await only the database
 * inside it: on SQLite every other request waits meanwhile.
 */
export function writeShop<T>(
  ctx: Context,
  writer: Writer,
  work: (write: ShopWrite) => Promise<T>,
): Promise<T> {
  return transact(ctx, async (_db, open) => work(await open(writer)));
}
