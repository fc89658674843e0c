import { accountsReasons } from '@consign/domain/accounts/reasons';
import { forbidden, type Refusal } from '@consign/domain/api/refusal';

import type { ShopRow } from './tables';

/** A small file can make many pieces, so rows are counted as well as bytes. */
const MAX_SYNCED_CHANGES = 6000;

export const allowanceSpent = ({
  practice,
}: Pick<ShopRow, 'practice'>): Refusal =>
  forbidden(
    practice ? accountsReasons.practiceFull() : accountsReasons.verifyFirst(),
    'allowance_spent',
  );

/** Keeps a practice shop, or one whose address is not verified, small. */
export function checkRowAllowance(shop: ShopRow): void {
  if ((shop.practice || shop.unverified) && shop.version > MAX_SYNCED_CHANGES)
    throw allowanceSpent(shop);
}
