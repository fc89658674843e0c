import { setImmediate as otherWork } from 'node:timers/promises';

import {
  type ChainHead,
  emptyChain,
  firstBrokenLink,
} from '@consign/domain/chain/hash-chain';
import type { ChainCheck } from '@consign/domain/chain/schemas';
import { hashedText } from '@consign/domain/police-register/lines';

import type { Db } from '../../db/tables';
import { readShop } from '../accounts/shops';

import { lineRowsAfter } from './lines';
import { toRegisterLine } from './rows';
import type { RegisterLineRow } from './tables';

const PAGE = 250;

function contentOf(row: RegisterLineRow): string {
  try {
    return hashedText(toRegisterLine(row));
  } catch {
    // A line that can no longer be read was altered, and matches no hash.
    return '';
  }
}

/** Works out every hash again, a page at a time so that tills carry on. */
export async function checkRegisterChain(
  db: Db,
  shopId: string,
): Promise<ChainCheck> {
  // The shop's row holds the chain's end, which shows if last lines were cut.
  const { registerSeq: entries, registerHash } = await readShop(db, shopId);
  let head: ChainHead = emptyChain;
  while (head.seq < entries) {
    const limit = Math.min(PAGE, entries - head.seq);
    const rows = await lineRowsAfter(db, shopId, { after: head.seq, limit });
    const last = rows.at(-1);
    if (!last) return { entries, brokenAt: head.seq + 1 };
    const brokenAt = firstBrokenLink(
      head,
      rows.map(row => ({ ...row, content: contentOf(row) })),
    );
    if (brokenAt !== null) return { entries, brokenAt };
    head = last;
    await otherWork();
  }
  return { entries, brokenAt: head.hash === registerHash ? null : entries };
}
