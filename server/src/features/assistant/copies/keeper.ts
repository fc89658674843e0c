import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Context } from '../../../context';

import { refreshCopies, TOLERATED_ROWS } from './make-copies';

const ROUNDS_OF_QUIET = 30;

/** Decides when copies are made again. What it remembers only saves work. */
export class CopyKeeper {
  readonly #seen = new Map<string, { version: number; isDone: boolean }>();
  readonly #due = new Set<string>();
  #rounds = 0;

  constructor(
    private readonly ctx: Context,
    private readonly tolerated = TOLERATED_ROWS,
  ) {}

  /** More questions may follow, so this shop does not wait for quiet. */
  asked(shop: { id: string; practice: number; version: number }): void {
    if (!shop.practice && shop.version > this.tolerated) this.#due.add(shop.id);
  }

  /** To be run every second. */
  async round(): Promise<void> {
    if (this.#rounds++ % ROUNDS_OF_QUIET === 0) await this.#findQuietShops();
    for (const id of [...this.#due]) {
      if (this.ctx.closing.aborted) return;
      this.#due.delete(id);
      await refreshCopies(this.ctx, id, this.tolerated);
      await letOthersRun();
    }
  }

  /** Those that changed, and then not again since the last look. */
  async #findQuietShops(): Promise<void> {
    const shops = await this.ctx.db
      .selectFrom('shops')
      .select(['id', 'version'])
      .where('practice', '=', 0)
      .where('version', '>', this.tolerated)
      .execute();
    for (const { id, version } of shops) {
      const last = this.#seen.get(id);
      const isQuiet = last?.version === version;
      if (isQuiet && !last.isDone) this.#due.add(id);
      this.#seen.set(id, { version, isDone: isQuiet });
    }
  }
}
