import { setImmediate as othersArrive } from 'node:timers/promises';

import { sql } from 'kysely';

import { accountsReasons } from '@consign/domain/accounts/reasons';
import { notFound } from '@consign/domain/api/refusal';
import { isWellBefore, laterOf } from '@consign/domain/server-status/clock';
import { shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../context';
import { checkRowAllowance } from '../features/accounts/allowance';
import type { ShopRow } from '../features/accounts/tables';

import { updateRows } from './insert-rows';
import { type Params, prepared } from './prepared';
import type { Db } from './tables';
import { twoAtATime } from './two-at-a-time';

/** Who writes: a signed-in user, or (with no user) a bridge or a worker. */
export interface Writer {
  shopId: string;
  userId?: string;
  /** A second shop to lock, for a write that spans two. */
  otherShopId?: string;
}

/** What an entry made now is dated, on the server or on a device: never before the shop's last. */
export const entryTimeNow = (
  ctx: Context,
  shop: Pick<ShopRow, 'lastEntryAt'>,
): string => laterOf(ctx.now().toISOString(), shop.lastEntryAt);

/** One transaction that holds one shop's lock. */
export class ShopWrite {
  readonly shopId: string;
  /** The date of this write, as an ISO instant. Time-outs use `ctx.now()`, which always runs. */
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
    /** Another shop that this transaction has locked: see `lockShops`. */
    readonly other: (shopId: string) => ShopWrite,
  ) {
    this.shopId = shop.id;
    this.now = entryTimeNow(ctx, shop);
  }

  /** The shop's day at `now`. */
  get today(): string {
    const { timeZone, lastEntryDay } = this.shop;
    return (this.#today ??= laterOf(shopDay(this.now, timeZone), lastEntryDay));
  }

  /** The next number of a series, past any that a restore may have lost. */
  numberAfter(last: number | null | undefined): number {
    return Math.max(last ?? 0, this.shop.numberFloor) + 1;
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
    if (this.ctx.config.RATE_LIMITS) checkRowAllowance(this.shop);
    return this.shop.version;
  }

  async save(): Promise<void> {
    if (Object.keys(this.#changes).length === 0) return;
    const { journalSeq, registerSeq } = this.#changes;
    if (journalSeq || registerSeq) {
      this.setShop({ lastEntryAt: this.now, lastEntryDay: this.today });
      if (isWellBefore(this.ctx.now().toISOString(), this.now))
        this.setShop({ entriesHeldAt: this.now });
    }
    await updateRows(this.db, 'shops', { id: this.shopId }, this.#changes);
  }
}

type TwoShops = Record<'one' | 'other', string>;

/**
 * Locks shops along with those that lend them pieces, since a pop-up sale
 * credits the lender. Always in id order, so no two writes wait on each other.
 */
const selectShops = (db: Db, { value }: Params<TwoShops>) =>
  db
    .selectFrom('shops')
    .selectAll()
    .where(
      sql<boolean>`id in (
        select ${value('one')} union all select ${value('other')} union all
        select lender_id from pop_ups
        where shop_id in (${value('one')}, ${value('other')}))`,
    )
    .orderBy('id');

const lockShops = {
  postgres: prepared((db, params: Params<TwoShops>) =>
    selectShops(db, params).forUpdate(),
  ),
  // Its `begin immediate` has locked the whole file already.
  sqlite: prepared(selectShops),
};

/**
 * Runs `work` with the shop locked, all or nothing. Await only the database
 * inside it: on SQLite every other request waits meanwhile.
 */
export async function writeShop<T>(
  ctx: Context,
  { shopId, userId, otherShopId }: Writer,
  work: (write: ShopWrite) => Promise<T>,
): Promise<T> {
  const committed: (() => void)[] = [];
  const afterCommit = (run: () => void) => void committed.push(run);
  async function lockAndWork(db: Db) {
    const ids = { one: shopId, other: otherShopId ?? shopId };
    const writes: ShopWrite[] = (await lockShops[ctx.engine](db, ids)).rows.map(
      shop => new ShopWrite(ctx, db, shop, userId ?? null, afterCommit, locked),
    );
    function locked(id: string): ShopWrite {
      const write = writes.find(each => each.shopId === id);
      if (!write) throw notFound(accountsReasons.shopNotFound());
      return write;
    }
    const value = await work(locked(shopId));
    for (const write of writes) await write.save();
    return value;
  }
  // Reads wait for an open batch. This lets the requests that came with this one
  // read their sessions first, and so join the same commit.
  if (ctx.engine === 'sqlite') await othersArrive();
  const transaction = ctx.db.transaction();
  const result = await (ctx.engine === 'sqlite'
    ? transaction.execute(lockAndWork)
    : twoAtATime(shopId, () => transaction.execute(lockAndWork)));
  for (const run of committed) run();
  return result;
}
