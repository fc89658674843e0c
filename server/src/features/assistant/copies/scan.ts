import { setImmediate as letOthersRun } from 'node:timers/promises';

import { addDays, type DayRange } from '@consign/domain/time/shop-time';

import {
  decodePack,
  type Pack,
  type PackedColumn,
  Packer,
  type Value,
} from './packing';
import { readCopy } from './read-copy';
import {
  type Columns,
  DAWN,
  DUSK,
  readRows,
  type ShopDb,
  type Source,
  type Stretch,
} from './source';

type Name<C> = keyof C & string;
type ValueIn<C extends Columns, N extends Name<C>> = ReturnType<
  C[N]['convert']
>;

interface Test {
  name: string;
  passes(value: never): boolean;
}

interface Reader {
  name: string;
  map?(value: never): unknown;
  /** Of the pack that is being visited. */
  values: unknown[];
  codes: PackedColumn['codes'];
}

/** The rows of a pack that pass every test. Each different value is tested once. */
function rowsPassing(pack: Pack, tests: Test[]): Uint32Array {
  const rows = new Uint32Array(pack('day').codes.length);
  let count = rows.length;
  for (let row = 0; row < count; row++) rows[row] = row;
  for (const { name, passes } of tests) {
    if (count === 0) break;
    const { values, codes } = pack(name);
    const verdicts = new Int8Array(values.length);
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = rows[at] as number;
      const code = codes[row] as number;
      verdicts[code] ||= passes(values[code] as never) ? 1 : -1;
      if (verdicts[code] === 1) rows[kept++] = row;
    }
    count = kept;
  }
  return rows.subarray(0, count);
}

/**
 * One pass over a source: over its copy where that is still right, and over the
 * table for the rest. Say which rows to `keep` and what to `read`, then `run`.
 */
export class Scan<C extends Columns> {
  readonly #tests: Test[] = [];
  readonly #readers: Reader[] = [];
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
    passes: ((value: ValueIn<C, N>) => boolean) | undefined,
  ): this {
    if (passes) this.#tests.push({ name, passes });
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
    const reader: Reader = { name, map, values: [], codes: [] };
    this.#readers.push(reader);
    return () => reader.values[reader.codes[this.#row] as number] as T;
  }

  /**
   * Visits each kept row once. The lines of a receipt come together, and
   * otherwise the order is only roughly by day.
   */
  async run(visit: () => void, { oldestFirst = false } = {}): Promise<void> {
    const parts = await this.#parts();
    for (const [open, tests] of oldestFirst ? parts : parts.reverse()) {
      const pack = open();
      const rows = rowsPassing(pack, [...this.#tests, ...tests]);
      if (rows.length > 0) this.#openReaders(pack);
      if (!oldestFirst) rows.reverse();
      for (let at = 0; at < rows.length; at++) {
        this.#row = rows[at] as number;
        visit();
      }
      await letOthersRun();
    }
  }

  /** Packs that together hold every row, each with the tests that leave it in only one. */
  async #parts(): Promise<[open: () => Pack, tests: Test[]][]> {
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
      (await this.#readTable(
        names,
        source.days(liveSince, until, from.shop.timeZone),
      ));
    // A row that changes again while the pages are read comes a second time.
    const hidden = new Set<Value>();
    const idAt = names.indexOf('id');
    function isFirstSight(row: Value[]) {
      const id = row[idAt] as Value;
      if (hidden.has(id)) return false;
      hidden.add(id);
      return true;
    }
    const changed =
      changedRows && (await this.#readTable(names, changedRows, isFirstSight));
    const unchanged: Test[] =
      hidden.size > 0 ? [{ name: 'id', passes: id => !hidden.has(id) }] : [];
    const before = (end: string): Test => ({
      name: 'day',
      passes: (day: string) => day >= since && day < end,
    });

    const copied = [before(liveFrom < until ? liveFrom : until), ...unchanged];
    const parts = months.map((month): [() => Pack, Test[]] => [
      () => decodePack(month),
      copied,
    ]);
    if (live) parts.push([() => live, unchanged]);
    if (changed) parts.push([() => changed, [before(until)]]);
    return parts;
  }

  async #readTable(
    names: string[],
    stretch: Stretch,
    wanted: (row: Value[]) => boolean = () => true,
  ): Promise<Pack> {
    const packer = new Packer(names);
    for await (const rows of readRows(this.from, this.source, names, stretch))
      for (const row of rows) if (wanted(row)) packer.add(row);
    return packer.pack;
  }

  #openReaders(pack: Pack): void {
    for (const reader of this.#readers) {
      const { values, codes } = pack(reader.name);
      reader.values = reader.map ? (values as never[]).map(reader.map) : values;
      reader.codes = codes;
    }
  }
}
