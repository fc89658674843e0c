import { nextLink } from '@consign/domain/chain/hash-chain';
import { journalText } from '@consign/domain/journal/content';
import type { JournalEntry } from '@consign/domain/journal/schemas';

import { insertRows } from '../../db/insert-rows';
import type { ShopWrite } from '../../db/shop-write';

export type NewEntry = Pick<JournalEntry, 'kind'> &
  Partial<
    Pick<JournalEntry, 'number' | 'saleId' | 'amount' | 'vat' | 'userId'>
  > & {
    details: object;
  };

/** Chains one entry to the last, and gives its `seq`. Others call `appendToJournal`. */
export async function linkEntry(
  write: ShopWrite,
  {
    kind,
    number,
    saleId,
    amount = 0,
    vat = 0,
    details,
    userId = write.userId,
  }: NewEntry,
): Promise<number> {
  const { journalSeq, journalHash } = write.shop;
  const content = {
    kind,
    at: write.now,
    day: write.today,
    number: number ?? null,
    saleId: saleId ?? null,
    userId,
    amount,
    vat,
    grandTotal: write.shop.grandTotal + amount,
    details: JSON.stringify(details),
  };
  const link = nextLink(
    { seq: journalSeq, hash: journalHash },
    journalText(content),
  );
  await insertRows(write.db, 'journal', [
    { shopId: write.shopId, ...link, ...content },
  ]);
  write.setShop({
    journalSeq: link.seq,
    journalHash: link.hash,
    grandTotal: content.grandTotal,
  });
  return link.seq;
}
