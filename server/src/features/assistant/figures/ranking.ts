import type { Order } from '@consign/domain/assistant/query';

export interface Wanted {
  order: Order;
  limit: number;
}

export const byAmount = (order: Order): boolean =>
  order === 'highest' || order === 'lowest';
export const isRising = (order: Order): boolean =>
  order === 'lowest' || order === 'oldest';

/** Keeps the first few of many records. Of equal amounts, the latest goes first. */
export class Ranking<T> {
  #kept: { score: number; time: number; record: T }[] = [];
  #floor = { score: -Infinity, time: -Infinity };

  constructor(private readonly wanted: Wanted) {}

  /** `record` is called only for those that may be among the first. */
  offer(amount: number, time: number, record: () => T): void {
    const { order, limit } = this.wanted;
    const score =
      (byAmount(order) ? amount : time) * (isRising(order) ? -1 : 1);
    const floor = this.#floor;
    if (score < floor.score || (score === floor.score && time <= floor.time))
      return;
    this.#kept.push({ score, time, record: record() });
    if (this.#kept.length >= 2 * limit) this.#floor = this.#trim() ?? floor;
  }

  #trim() {
    this.#kept = this.#kept
      .sort((a, b) => b.score - a.score || b.time - a.time)
      .slice(0, this.wanted.limit);
    return this.#kept.at(-1);
  }

  get first(): T[] {
    this.#trim();
    return this.#kept.map(({ record }) => record);
  }
}
