import type { Translator } from '@consign/domain/language/translator';
import { translatorFor } from '@consign/domain/language/translators';
import type { HeldCreditNote } from '@consign/domain/till/cart';

import { documentTime, type Letterhead } from '../letterhead';
import {
  centred,
  shopSlip,
  type Slip,
  type SlipBlock,
  space,
} from '../slip/slip';

export const spendingBlocks = (
  i18n: Translator,
  value: string,
  code: string,
): SlipBlock[] => [
  centred(value, { bold: true, large: true }),
  { kind: 'barcode', code },
  centred(i18n.t('Show this code at the till. It can be spent in parts.')),
];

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
    ...spendingBlocks(i18n, left, code),
  ]);
}
