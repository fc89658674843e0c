import { formatMoney } from '@consign/domain/money/format';
import type { HeldCreditNote } from '@consign/domain/till/cart';

import { documentTime, type Letterhead } from '../letterhead';
import { centred, shopSlip, type Slip, space } from '../slip/slip';

import { receiptWords } from './words';

/** What is left on a credit note at `now`, with the barcode that spends it. */
export function creditNoteSlip(
  { code, balance }: HeldCreditNote,
  shop: Letterhead,
  now: string,
): Slip {
  const words = receiptWords(shop.language);
  const left = `${words.leftToSpend} ${formatMoney(balance, shop.language)}`;
  return shopSlip(shop, words.creditNote, [
    centred(documentTime(now, shop)),
    space,
    centred(left, { bold: true, large: true }),
    { kind: 'barcode', code },
    centred(words.spendIt),
  ]);
}
