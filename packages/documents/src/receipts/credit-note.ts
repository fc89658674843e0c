import { translatorFor } from '@consign/domain/language/translators';
import type { HeldCreditNote } from '@consign/domain/till/cart';

import { documentTime, type Letterhead } from '../letterhead';
import { centred, shopSlip, type Slip, space } from '../slip/slip';

/** What is left on a credit note at `now`, with the barcode that spends it. */
export function creditNoteSlip(
  { code, balance }: HeldCreditNote,
  shop: Letterhead,
  now: string,
): Slip {
  const i18n = translatorFor(shop.language);
  const left = i18n.t('Left to spend {amount}', {
    amount: i18n.money(balance),
  });
  return shopSlip(shop, i18n.t('Credit note'), [
    centred(documentTime(now, shop)),
    space,
    centred(left, { bold: true, large: true }),
    { kind: 'barcode', code },
    centred(i18n.t('Show this code at the till. It can be spent in parts.')),
  ]);
}
