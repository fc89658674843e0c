import { sql } from 'kysely';

import { type Seal, seal } from '@consign/domain/journal/schemas';
import { instantAfter, shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Db } from '../../db/tables';

import { linkEntry } from './link-entry';

/** Past this, a silent shop is less likely than a clock set ahead, whose date would stick. */
const LONGEST_SILENCE_MS = 62 * 86_400_000;

/** A shop's seals, the oldest first. */
export async function readSeals(
  db: Db,
  shopId: string,
): Promise<(Seal & { seq: number })[]> {
  const rows = await db
    .selectFrom('journal')
    .select(['seq', 'details'])
    .where('shopId', '=', shopId)
    // Written as in the index, or it would not be used.
    .where(sql<boolean>`kind in ('month_seal', 'year_seal')`)
    .orderBy('seq')
    .execute();
  return rows.map(({ seq, details }) => ({
    ...seal.parse(JSON.parse(details)),
    seq,
  }));
}

const unsealedMonths = ({ db, shop }: ShopWrite) =>
  db
    .selectFrom('journal')
    .select(({ fn }) => [
      sql<string>`substr(day, 1, 7)`.as('period'),
      fn.countAll<number>().as('entries'),
      fn.sum<number>('amount').as('amount'),
      fn.sum<number>('vat').as('vat'),
      fn.min('seq').as('firstSeq'),
    ])
    .where('shopId', '=', shop.id)
    .where('seq', '>=', shop.firstUnsealedSeq)
    .where('day', '>=', shop.openMonth)
    .groupBy('period')
    .orderBy('period')
    .execute();

async function sealYear(write: ShopWrite, year: string): Promise<void> {
  const months = (await readSeals(write.db, write.shopId)).filter(
    ({ period }) => period.startsWith(`${year}-`),
  );
  const total = (figure: 'entries' | 'amount' | 'vat') =>
    months.reduce((sum, month) => sum + month[figure], 0);
  const details: Seal = {
    period: year,
    entries: total('entries'),
    amount: total('amount'),
    vat: total('vat'),
    grandTotal: months.at(-1)?.grandTotal ?? 0,
  };
  await linkEntry(write, { kind: 'year_seal', details, userId: null });
}

/** Writes the totals of each month and year that has ended, and has entries, into the chain. */
export async function sealPastPeriods(write: ShopWrite): Promise<void> {
  const { shop } = write;
  const thisMonth = write.today.slice(0, 7);
  if (shop.openMonth >= thisMonth) return;

  const months = await unsealedMonths(write);
  const ended = months.filter(({ period }) => period < thisMonth);
  const running = months.slice(ended.length);
  write.setShop({
    openMonth: thisMonth,
    firstUnsealedSeq: Math.min(
      shop.journalSeq + 1,
      ...running.map(month => month.firstSeq),
    ),
  });
  let grandTotal = months.reduce((sum, m) => sum - m.amount, shop.grandTotal);
  for (const [at, { period, entries, amount, vat }] of ended.entries()) {
    grandTotal += amount;
    const details: Seal = { period, entries, amount, vat, grandTotal };
    await linkEntry(write, { kind: 'month_seal', details, userId: null });
    const year = period.slice(0, 4);
    const next = ended[at + 1]?.period ?? thisMonth;
    if (!next.startsWith(year)) await sealYear(write, year);
  }
}

/** Seals without waiting for a month's first sale. */
export async function sealEveryShop(ctx: Context): Promise<void> {
  const now = ctx.now();
  // No time zone is more than 14 hours ahead.
  const latestMonth = instantAfter(now, 14 * 3_600_000).slice(0, 7);
  const shops = await ctx.db
    .selectFrom('shops')
    .select(['id', 'timeZone', 'openMonth'])
    .where('journalSeq', '>', 0)
    .where('openMonth', '<', latestMonth)
    .where('lastEntryAt', '>', instantAfter(now, -LONGEST_SILENCE_MS))
    .where('practice', '=', 0)
    .execute();
  for (const { id, timeZone, openMonth } of shops) {
    if (ctx.closing.aborted) return;
    if (openMonth < shopDay(now, timeZone).slice(0, 7))
      await writeShop(ctx, { shopId: id }, sealPastPeriods);
  }
}
