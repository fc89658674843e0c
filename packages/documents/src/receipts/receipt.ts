import { formatMoney } from '@consign/domain/money/format';
import { findReceipt, type Receipt } from '@consign/domain/receipts/rules';
import { formatReceiptNumber, receiptCode } from '@consign/domain/sales/codes';
import type { Refund, Sale } from '@consign/domain/sales/schemas';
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

function saleBlocks(
  sale: Sale,
  { number }: Receipt,
  shop: Letterhead,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(cents, shop.language);
  const ifAny = (label: string, cents: number) =>
    cents > 0 ? [pair(label, money(cents))] : [];
  const since = [
    ...sale.refunds
      .filter(isPaid)
      .map(refund =>
        pair(
          `${words.refund} ${formatReceiptNumber(refund.number ?? 0)}`,
          money(-refund.value),
        ),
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
    centred(`${words.servedBy} ${sale.userName}`),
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
    space,
    { kind: 'barcode', code: receiptCode(number) },
    centred(words.thanks),
  ];
}

function refundBlocks(
  sale: Sale,
  refund: Refund,
  { number }: Receipt,
  shop: Letterhead,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(cents, shop.language);
  const refunded = new Set(refund.itemIds);
  const lines = sale.lines.filter(piece => refunded.has(piece.itemId));
  const rest = Math.min(refund.value - refund.amount, sale.toReturn);
  // One barcode a slip: on a credit note, it is the one that pays.
  const ending: SlipBlock[] = refund.code
    ? [
        centred(`${words.creditNote} ${money(refund.amount)}`, strong),
        { kind: 'barcode', code: refund.code },
        centred(words.spendIt),
      ]
    : [{ kind: 'barcode', code: receiptCode(number) }];
  return [
    centred(`${words.forReceipt} ${formatReceiptNumber(sale.number ?? 0)}`),
    rule,
    ...pieceBlocks(lines, shop, -1),
    rule,
    pair(words.total, money(-refund.value), strong),
    pair(methodName(refund, shop), money(-refund.amount)),
    ...(rest > 0 ? [pair(words.toReturn, money(rest))] : []),
    ...vatBlocks(lines, shop, -1),
    space,
    ...ending,
  ];
}

/** A sale's receipt, or with `refundId` a refund's, which may be a credit note. */
export function receiptSlip(
  sale: Sale,
  shop: Letterhead,
  { refundId, copy }: { refundId?: string; copy: boolean },
): Slip {
  const words = receiptWords(shop.language);
  const receipt = findReceipt(sale, refundId);
  const { refund } = receipt;
  const kind = refund?.code
    ? words.creditNote
    : refund
      ? words.refund
      : words.receipt;
  const customer = sale.customer?.name;
  return shopSlip(shop, `${kind} ${formatReceiptNumber(receipt.number)}`, [
    ...(copy ? [centred(words.copy, strong)] : []),
    ...(sale.voidedAt ? [centred(words.voided, strong)] : []),
    centred(documentTime(receipt.paidAt, shop)),
    ...(customer ? [centred(`${words.customer} ${customer}`)] : []),
    ...(refund
      ? refundBlocks(sale, refund, receipt, shop)
      : saleBlocks(sale, receipt, shop)),
  ]);
}
