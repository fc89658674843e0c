import { setImmediate as letOthersRun } from 'node:timers/promises';

import { addDays, type DayRange } from '@consign/domain/time/shop-time';

import { readCopy } from './read-copy';
import {
  type Columns,
  DAWN,
  DUSK,
  type Pack,
  type PackedColumn,
  Packer,
  readRows,
  type ShopDb,
  type Source,
  type Stretch,
  type Value,
} from './source';

type Name<C> = keyof C & string;
type ValueIn<C extends Columns, N extends Name<C>> = ReturnType<
  C[N]['convert']
>;

/** A function of one column, which is worked out once for each different value. */
class Reader<T> {
  values: T[] = [];
  codes: number[] = [];

  constructor(
    readonly name: string,
    readonly map?: (value: never) => T,
  ) {}

  open(pack: Pack): this {
    const { values, codes } = pack.get(this.name) as PackedColumn;
    this.values = this.map
      ? (values as never[]).map(this.map)
      : (values as T[]);
    this.codes = codes;
    return this;
  }
}

/**
 * One pass over a source: over its copy where that is still right, and over the
 * table for the rest. Say which rows to `keep` and what to `read`, then `run`.
 */
export class Scan<C extends Columns> {
  readonly #tests: Reader<boolean>[] = [];
  readonly #readers: Reader<unknown>[] = [];
  #since: string = DAWN;
  #until: string = DUSK;
  #row = 0;

  constructor(
    private readonly from: ShopDb,
    private readonly source: Source<C>,
  ) {}

  /** Without a test, it keeps every row. */
  keep<N extends Name<C>>(
    name: N,
    test: ((value: ValueIn<C, N>) => boolean) | undefined,
  ): this {
    if (test) this.#tests.push(new Reader(name, test));
    return this;
  }

  keepDays({ from, to }: Partial<DayRange>): this {
    const after = to && addDays(to, 1);
    if (from && from > this.#since) this.#since = from;
    if (after && after < this.#until) this.#until = after;
    return this;
  }

  /** Gives what reads this column in the row that is being visited. */
  read<N extends Name<C>, T = ValueIn<C, N>>(
    name: N,
    map?: (value: ValueIn<C, N>) => T,
  ): () => T {
    const reader = new Reader(name, map);
    this.#readers.push(reader);
    return () => reader.values[reader.codes[this.#row] as number] as T;
  }

  /**
   * Visits each kept row once. The lines of a receipt come together, and
   * otherwise the order is only roughly by day.
   */
  async run(visit: () => void, { oldestFirst = false } = {}): Promise<void> {
    const { from, source } = this;
    const [since, until] = [this.#since, this.#until];
    const used = [...this.#tests, ...this.#readers].map(({ name }) => name);
    const hasIds = 'id' in source.columns;
    const names = [...new Set(['day', ...(hasIds ? ['id'] : []), ...used])];
    const { months, liveFrom, changedRows } = await readCopy(from, source, {
      names,
      since,
      until,
    });

    const liveSince = liveFrom > since ? liveFrom : since;
    const live =
      liveSince < until &&
      (await this.#pack(
        names,
        source.days(liveSince, until, from.shop.timeZone),
      ));
    const changed = changedRows && (await this.#pack(names, changedRows));
    const hidden = new Set<Value>(changed?.get('id')?.values);
    const unchanged =
      hidden.size > 0 ? [new Reader('id', id => !hidden.has(id))] : [];
    const before = (end: string) =>
      new Reader('day', (day: string) => day >= since && day < end);

    const copied = [before(liveFrom < until ? liveFrom : until), ...unchanged];
    const parts = months.map(month => ({
      open: (): Pack =>
        new Map([...month].map(([name, json]) => [name, JSON.parse(json)])),
      tests: copied,
    }));
    if (live) parts.push({ open: () => live, tests: unchanged });
    if (changed) parts.push({ open: () => changed, tests: [before(until)] });
    for (const { open, tests } of oldestFirst ? parts : parts.reverse()) {
      this.#visitPack(open(), tests, visit, oldestFirst);
      await letOthersRun();
    }
  }

  async #pack(names: string[], stretch: Stretch): Promise<Pack> {
    const packer = new Packer(names);
    for await (const rows of readRows(this.from, this.source, names, stretch))
      for (const row of rows) packer.add(row);
    return packer.pack;
  }

  #visitPack(
    pack: Pack,
    ownTests: Reader<boolean>[],
    visit: () => void,
    oldestFirst: boolean,
  ): void {
    const count = pack.get('day')?.codes.length ?? 0;
    const dropped = new Uint8Array(count);
    for (const test of [...this.#tests, ...ownTests]) {
      const { values, codes } = test.open(pack);
      for (let row = 0; row < count; row++)
        if (!values[codes[row] as number]) dropped[row] = 1;
    }
    for (const reader of this.#readers) reader.open(pack);
    for (let step = 0; step < count; step++) {
      this.#row = oldestFirst ? step : count - 1 - step;
      if (!dropped[this.#row]) visit();
    }
  }
}
