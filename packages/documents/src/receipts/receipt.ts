import { translatorFor } from '@consign/domain/language/translators';
import { findReceipt, type Receipt } from '@consign/domain/receipts/rules';
import type { ShopIdentity } from '@consign/domain/receipts/schemas';
import { formatReceiptNumber, receiptCode } from '@consign/domain/sales/codes';
import type { MoneyReturn, Refund, Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import { SOFTWARE } from '@consign/domain/version';

import { documentTime, type Letterhead } from '../letterhead';
import {
  centred,
  pair,
  rule,
  shopSlip,
  type Slip,
  type SlipBlock,
  space,
} from '../slip/slip';

import { methodName, pieceBlocks, vatBlocks } from './parts';

const strong = { bold: true, large: true };

const numbered = (name: string, number: number | null) =>
  number === null ? name : `${name} ${formatReceiptNumber(number)}`;

function saleBlocks(sale: Sale, shop: Letterhead): SlipBlock[] {
  const i18n = translatorFor(shop.language);
  const { money } = i18n;
  const ifAny = (label: string, cents: number) =>
    cents > 0 ? [pair(label, money(cents))] : [];
  const since = [
    ...sale.refunds
      .filter(isPaid)
      .map(refund =>
        pair(
          numbered(
            i18n.t({ id: 'Refund (noun)', message: 'Refund' }),
            refund.number,
          ),
          money(-refund.amount),
        ),
      ),
    ...sale.returns
      .filter(isPaid)
      .map(back =>
        pair(
          i18n.t('Given back, {method}', { method: methodName(back, shop) }),
          money(-back.amount),
        ),
      ),
    ...ifAny(i18n.t('Still to give back'), sale.toReturn),
  ];
  return [
    rule,
    ...pieceBlocks(sale.lines, shop, 1),
    rule,
    pair(
      i18n.t({ id: 'Total (receipt)', message: 'Total' }),
      money(sale.total),
      strong,
    ),
    ...sale.payments
      .filter(isPaid)
      .map(paid =>
        pair(methodName(paid, shop), money(paid.tendered ?? paid.amount)),
      ),
    ...ifAny(
      i18n.t({ id: 'Change (receipt)', message: 'Change' }),
      sale.change,
    ),
    ...vatBlocks(sale.lines, shop, 1),
    ...(since.length > 0 ? [rule, ...since] : []),
  ];
}

function givenBackBlocks(
  sale: Sale,
  back: Refund | MoneyReturn,
  shop: Letterhead,
): SlipBlock[] {
  const i18n = translatorFor(shop.language);
  const { money } = i18n;
  const origin =
    sale.number === null
      ? []
      : [
          centred(
            i18n.t('For receipt {number}', {
              number: formatReceiptNumber(sale.number),
            }),
          ),
        ];
  const moved = pair(methodName(back, shop), money(-back.amount));
  if (back.kind === 'return') return [...origin, rule, moved];

  const refunded = new Set(back.itemIds);
  const lines = sale.lines.filter(piece => refunded.has(piece.itemId));
  const rest = Math.min(back.value - back.amount, sale.toReturn);
  return [
    ...origin,
    rule,
    ...pieceBlocks(lines, shop, -1),
    rule,
    pair(
      i18n.t({ id: 'Total (receipt)', message: 'Total' }),
      money(-back.value),
      strong,
    ),
    moved,
    ...(rest > 0 ? [pair(i18n.t('Still to give back'), money(rest))] : []),
    ...vatBlocks(lines, shop, -1),
  ];
}

/** A slip has one barcode: on a credit note, it is the one that pays. */
function endBlocks(
  sale: Sale,
  { number, givenBack }: Receipt,
  shop: Letterhead,
): SlipBlock[] {
  const i18n = translatorFor(shop.language);
  if (givenBack?.code) {
    const value = i18n.money(givenBack.amount);
    return [
      centred(i18n.t('Credit note {amount}', { amount: value }), strong),
      { kind: 'barcode', code: givenBack.code },
      centred(i18n.t('Show this code at the till. It can be spent in parts.')),
    ];
  }
  const opens = number ?? sale.number;
  const thanks = centred(
    i18n.t({ id: 'Thank you (receipt)', message: 'Thank you' }),
  );
  return opens === null
    ? [thanks]
    : [{ kind: 'barcode', code: receiptCode(opens) }, thanks];
}

/** A sale's receipt, or with `refundId` a refund's or a return's, which may be a credit note. */
export function receiptSlip(
  sale: Sale,
  shop: Letterhead & Pick<ShopIdentity, 'receiptFooter'>,
  { refundId, copy }: { refundId?: string; copy: boolean },
): Slip {
  const i18n = translatorFor(shop.language);
  const receipt = findReceipt(sale, refundId);
  const { givenBack } = receipt;
  const names = {
    sale: i18n.t('Receipt'),
    refund: i18n.t({ id: 'Refund (noun)', message: 'Refund' }),
    return: i18n.t({ id: 'Given back (money)', message: 'Given back' }),
  };
  const name = givenBack?.code
    ? i18n.t('Credit note')
    : names[givenBack?.kind ?? 'sale'];
  const customer = sale.customer?.name;
  return shopSlip(shop, numbered(name, receipt.number), [
    ...(copy ? [centred(i18n.t('COPY'), strong)] : []),
    ...(sale.voidedAt ? [centred(i18n.t('VOIDED SALE'), strong)] : []),
    centred(documentTime(receipt.paidAt, shop)),
    ...(customer
      ? [centred(i18n.t('Customer {name}', { name: customer }))]
      : []),
    ...(givenBack
      ? givenBackBlocks(sale, givenBack, shop)
      : saleBlocks(sale, shop)),
    space,
    ...endBlocks(sale, receipt, shop),
    ...(shop.receiptFooter ? [centred(shop.receiptFooter)] : []),
    centred(SOFTWARE),
  ]);
}
