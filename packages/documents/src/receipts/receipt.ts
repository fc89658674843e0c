import { formatMoney } from '@consign/domain/money/format';
import { findReceipt, type Receipt } from '@consign/domain/receipts/rules';
import { formatReceiptNumber, receiptCode } from '@consign/domain/sales/codes';
import type { MoneyReturn, Refund, Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';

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
import { receiptWords } from './words';

const strong = { bold: true, large: true };

const numbered = (name: string, number: number | null) =>
  number === null ? name : `${name} ${formatReceiptNumber(number)}`;

function saleBlocks(sale: Sale, shop: Letterhead): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(cents, shop.language);
  const ifAny = (label: string, cents: number) =>
    cents > 0 ? [pair(label, money(cents))] : [];
  const since = [
    ...sale.refunds
      .filter(isPaid)
      .map(refund =>
        pair(numbered(words.refund, refund.number), money(-refund.amount)),
      ),
    ...sale.returns
      .filter(isPaid)
      .map(back =>
        pair(
          `${words.givenBack}, ${methodName(back, shop)}`,
          money(-back.amount),
        ),
      ),
    ...ifAny(words.toReturn, sale.toReturn),
  ];
  return [
    rule,
    ...pieceBlocks(sale.lines, shop, 1),
    rule,
    pair(words.total, money(sale.total), strong),
    ...sale.payments
      .filter(isPaid)
      .map(paid =>
        pair(methodName(paid, shop), money(paid.tendered ?? paid.amount)),
      ),
    ...ifAny(words.change, sale.change),
    ...vatBlocks(sale.lines, shop, 1),
    ...(since.length > 0 ? [rule, ...since] : []),
  ];
}

function givenBackBlocks(
  sale: Sale,
  back: Refund | MoneyReturn,
  shop: Letterhead,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(cents, shop.language);
  const origin =
    sale.number === null
      ? []
      : [centred(numbered(words.forReceipt, sale.number))];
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
    pair(words.total, money(-back.value), strong),
    moved,
    ...(rest > 0 ? [pair(words.toReturn, money(rest))] : []),
    ...vatBlocks(lines, shop, -1),
  ];
}

/** A slip has one barcode: on a credit note, it is the one that pays. */
function endBlocks(
  sale: Sale,
  { number, givenBack }: Receipt,
  shop: Letterhead,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  if (givenBack?.code) {
    const value = formatMoney(givenBack.amount, shop.language);
    return [
      centred(`${words.creditNote} ${value}`, strong),
      { kind: 'barcode', code: givenBack.code },
      centred(words.spendIt),
    ];
  }
  const opens = number ?? sale.number;
  const thanks = centred(words.thanks);
  return opens === null
    ? [thanks]
    : [{ kind: 'barcode', code: receiptCode(opens) }, thanks];
}

/** A sale's receipt, or with `refundId` a refund's or a return's, which may be a credit note. */
export function receiptSlip(
  sale: Sale,
  shop: Letterhead,
  { refundId, copy }: { refundId?: string; copy: boolean },
): Slip {
  const words = receiptWords(shop.language);
  const receipt = findReceipt(sale, refundId);
  const { givenBack } = receipt;
  const names = {
    sale: words.receipt,
    refund: words.refund,
    return: words.givenBack,
  };
  const name = givenBack?.code
    ? words.creditNote
    : names[givenBack?.kind ?? 'sale'];
  const customer = sale.customer?.name;
  return shopSlip(shop, numbered(name, receipt.number), [
    ...(copy ? [centred(words.copy, strong)] : []),
    ...(sale.voidedAt ? [centred(words.voided, strong)] : []),
    centred(documentTime(receipt.paidAt, shop)),
    ...(customer ? [centred(`${words.customer} ${customer}`)] : []),
    ...(givenBack
      ? givenBackBlocks(sale, givenBack, shop)
      : saleBlocks(sale, shop)),
    space,
    ...endBlocks(sale, receipt, shop),
  ]);
}
