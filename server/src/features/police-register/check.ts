import type { ChainCheck } from '@consign/domain/chain/schemas';
import { hashedText } from '@consign/domain/police-register/lines';

import type { Db } from '../../db/tables';
import { readShop } from '../accounts/shops';
import { walkChain } from '../journal/walk-chain';

import { lineRowsAfter } from './lines';
import { toRegisterLine } from './rows';
import type { RegisterLineRow } from './tables';

function contentOf(row: RegisterLineRow): string {
  try {
    return hashedText(toRegisterLine(row));
  } catch {
    // A line that can no longer be read was altered, and matches no hash.
    return '';
  }
}

export async function checkRegisterChain(
  db: Db,
  shopId: string,
): Promise<ChainCheck> {
  const shop = await readShop(db, shopId);
  const end = { seq: shop.registerSeq, hash: shop.registerHash };
  return walkChain(end, async page => {
    const rows = await lineRowsAfter(db, shopId, page);
    return rows.map(row => ({ ...row, content: contentOf(row) }));
  });
}
