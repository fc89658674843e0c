import type { ChainCheck } from '@consign/domain/chain/schemas';
import { journalText } from '@consign/domain/journal/content';

import type { Db } from '../../db/tables';
import { readShop } from '../accounts/shops';

import { walkChain } from './walk-chain';

export async function checkJournal(
  db: Db,
  shopId: string,
): Promise<ChainCheck> {
  const { journalSeq: seq, journalHash: hash } = await readShop(db, shopId);
  return walkChain({ seq, hash }, async ({ after, limit }) => {
    const rows = await db
      .selectFrom('journal')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('seq', '>', after)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return rows.map(row => ({ ...row, content: journalText(row) }));
  });
}
