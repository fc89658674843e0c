import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Context } from '../../../context';
import { readShop } from '../../accounts/shops';
import type { CopyRow } from '../tables';

import { encodeColumn, type Pack, Packer } from './packing';
import { layoutOf, readCopy } from './read-copy';
import {
  DAWN,
  readRows,
  type ShopDb,
  type Source,
  type Stretch,
} from './source';
import { sources } from './sources';

/** So many rows are read from their table in a few milliseconds. */
export const TOLERATED_ROWS = 1000;

async function hasMoreThan(
  from: ShopDb,
  source: Source,
  stretch: Stretch,
  most: number,
) {
  let count = 0;
  for await (const rows of readRows(from, source, [], stretch))
    if ((count += rows.length) > most) return true;
  return false;
}

async function isBehind(
  from: ShopDb,
  source: Source,
  openFrom: string,
  tolerated: number,
) {
  const { liveFrom, changedRows } = await readCopy(from, source, {
    names: ['day'],
    since: DAWN,
    until: DAWN,
  });
  const behind = [
    liveFrom < openFrom && source.days(liveFrom, openFrom, from.shop.timeZone),
    changedRows,
  ];
  for (const stretch of behind)
    if (stretch && (await hasMoreThan(from, source, stretch, tolerated)))
      return true;
  return false;
}

/** One statement, so that a month's columns always go together. */
async function saveMonth(
  { db }: ShopDb,
  cover: Omit<CopyRow, 'name' | 'data'>,
  names: string[],
  pack: Pack,
) {
  const rows: CopyRow[] = [];
  for (const name of names) {
    rows.push({ ...cover, name, data: encodeColumn(pack(name)) });
    await letOthersRun();
  }
  const replaced = ['layout', 'mark', 'since', 'until', 'data'].map(name => [
    name,
    sql.ref(`excluded.${name}`),
  ]);
  await db
    .insertInto('assistantCopies')
    .values(rows)
    .onConflict(clash =>
      clash
        .columns(['shopId', 'source', 'month', 'name'])
        .doUpdateSet(Object.fromEntries(replaced)),
    )
    .execute();
}

/** Copies every month again, the oldest first. It takes no lock, and can stop anywhere. */
async function copySource(
  ctx: Context,
  from: ShopDb,
  source: Source,
  openFrom: string,
) {
  const { shop } = from;
  const names = Object.keys(source.columns);
  const dayAt = names.indexOf('day');
  const stamp = {
    shopId: shop.id,
    source: source.table,
    layout: layoutOf(source, shop.timeZone),
    mark: source.mark(shop),
  };
  let open: { month: string; since: string; packer: Packer } | undefined;
  async function close(until: string) {
    if (!open) return;
    const { month, since, packer } = open;
    await saveMonth(
      from,
      { ...stamp, month, since, until },
      names,
      packer.pack,
    );
  }

  const stretch = source.days(DAWN, openFrom, shop.timeZone);
  for await (const rows of readRows(from, source, names, stretch)) {
    if (ctx.closing.aborted) return;
    for (const row of rows) {
      const month = String(row[dayAt]).slice(0, 7);
      if (month !== open?.month) {
        const start = `${month}-01`;
        await close(start);
        open = { month, since: open ? start : DAWN, packer: new Packer(names) };
      }
      open.packer.add(row);
    }
  }
  await close(openFrom);
  await ctx.db
    .deleteFrom('assistantCopies')
    .where('shopId', '=', shop.id)
    .where('source', '=', source.table)
    .where(eb => eb('mark', '<', stamp.mark).or('layout', '<>', stamp.layout))
    .execute();
}

/** Makes again those of a shop's copies that have fallen behind. Several servers may at once. */
export async function refreshCopies(
  ctx: Context,
  shopId: string,
  tolerated = TOLERATED_ROWS,
): Promise<void> {
  for (const source of sources) {
    const from = { db: ctx.db, shop: await readShop(ctx.db, shopId) };
    const openFrom = await source.openFrom(from, ctx.now());
    if (await isBehind(from, source, openFrom, tolerated))
      await copySource(ctx, from, source, openFrom);
  }
}
