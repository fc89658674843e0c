import { journalText } from '@consign/domain/journal/content';
import type { JournalCheck } from '@consign/domain/journal/schemas';
import { isWellBefore } from '@consign/domain/server-status/clock';

import type { Db } from '../../db/tables';
import { readShop } from '../accounts/shops';

import { walkChain } from './walk-chain';

export async function checkJournal(
  db: Db,
  shopId: string,
): Promise<JournalCheck> {
  const shop = await readShop(db, shopId);
  const end = { seq: shop.journalSeq, hash: shop.journalHash };
  let previousAt = '';
  let backdatedAt: number | undefined;
  const check = await walkChain(end, async ({ after, limit }) => {
    const rows = await db
      .selectFrom('journal')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('seq', '>', after)
      .orderBy('seq')
      .limit(limit)
      .execute();
    for (const { seq, at } of rows) {
      if (previousAt && isWellBefore(at, previousAt)) backdatedAt ??= seq;
      previousAt = at;
    }
    return rows.map(row => ({ ...row, content: journalText(row) }));
  });
  return backdatedAt ? { ...check, backdatedAt } : check;
}
