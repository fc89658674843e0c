import { leftToPay } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { translatorFor } from '@consign/domain/language/translators';

import { documentDay, documentTime, type Letterhead } from '../letterhead';
import {
  centred,
  line,
  pair,
  rule,
  shopSlip,
  type Slip,
  space,
} from '../slip/slip';

/** What the customer brings back. Its barcode collects the hold. */
export function holdSlip(hold: Hold, shop: Letterhead): Slip {
  const i18n = translatorFor(shop.language);
  const { money } = i18n;
  const waiting = hold.pieces.filter(piece => piece.saleId === null);
  const deposits = hold.deposits.filter(deposit => deposit.balance > 0);
  return shopSlip(shop, i18n.t({ id: 'Hold (noun)', message: 'Hold' }), [
    centred(documentTime(hold.createdAt, shop)),
    centred(hold.name, { bold: true }),
    rule,
    ...waiting.flatMap(piece => [
      pair(piece.title, money(piece.price), { bold: true }),
      line(piece.sku),
    ]),
    rule,
    pair(i18n.t('Total'), money(hold.total)),
    ...deposits.map(({ paidAt, balance }) =>
      pair(
        i18n.t('Deposit of {day}', { day: documentDay(paidAt, shop) }),
        money(-balance),
      ),
    ),
    pair(i18n.t('Left to pay'), money(leftToPay(hold)), {
      bold: true,
      large: true,
    }),
    space,
    centred(i18n.t('Kept for you until {day}', { day: i18n.day(hold.until) }), {
      bold: true,
    }),
    { kind: 'barcode', code: hold.code },
    centred(i18n.t('Show this slip at the till. It is not a receipt.')),
  ]);
}
