import type { Translator } from '@consign/domain/language/translator';
import { translatorFor } from '@consign/domain/language/translators';
import { findReceipt, type Receipt } from '@consign/domain/receipts/rules';
import type {
  ReceiptSubject,
  ShopIdentity,
} from '@consign/domain/receipts/schemas';
import { formatReceiptNumber, receiptCode } from '@consign/domain/sales/codes';
import type { MoneyReturn, Refund, Sale } from '@consign/domain/sales/schemas';
import { isPaid } from '@consign/domain/sales/transfers';
import { facts } from '@consign/domain/text/facts';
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

import { spendingBlocks } from './credit-note';
import { goodsBlocks, transferName, vatBlocks } from './parts';

const strong = { bold: true, large: true };

const numbered = (name: string, number: number | null) =>
  number === null ? name : `${name} ${formatReceiptNumber(number)}`;

const refundName = (i18n: Translator) =>
  i18n.t({ id: 'Refund (noun)', message: 'Refund' });

const totalPair = (i18n: Translator, cents: number) =>
  pair(
    i18n.t({ id: 'Total (receipt)', message: 'Total' }),
    i18n.money(cents),
    strong,
  );

function saleBlocks(i18n: Translator, sale: Sale): SlipBlock[] {
  const { money } = i18n;
  const ifAny = (label: string, cents: number) =>
    cents > 0 ? [pair(label, money(cents))] : [];
  const since = [
    ...sale.refunds
      .filter(isPaid)
      .map(refund =>
        pair(numbered(refundName(i18n), refund.number), money(-refund.amount)),
      ),
    ...sale.returns
      .filter(isPaid)
      .map(back =>
        pair(
          i18n.t('Given back, {method}', { method: transferName(i18n, back) }),
          money(-back.amount),
        ),
      ),
    ...ifAny(i18n.t('Still to give back'), sale.toReturn),
  ];
  return [
    rule,
    ...goodsBlocks(i18n, sale, 1),
    rule,
    totalPair(i18n, sale.total),
    ...sale.payments
      .filter(isPaid)
      .map(paid =>
        pair(transferName(i18n, paid), money(paid.tendered ?? paid.amount)),
      ),
    ...ifAny(
      i18n.t({ id: 'Change (receipt)', message: 'Change' }),
      sale.change,
    ),
    ...vatBlocks(i18n, sale.lines, 1),
    ...(since.length > 0 ? [rule, ...since] : []),
  ];
}

function givenBackBlocks(
  i18n: Translator,
  sale: Sale,
  back: Refund | MoneyReturn,
): SlipBlock[] {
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
  const moved = pair(transferName(i18n, back), money(-back.amount));
  if (back.kind === 'return') return [...origin, rule, moved];

  const refunded = new Set(back.itemIds);
  const lines = sale.lines.filter(piece => refunded.has(piece.itemId));
  const vouchers = sale.vouchers.filter(voucher => refunded.has(voucher.id));
  const rest = Math.min(back.value - back.amount, sale.toReturn);
  return [
    ...origin,
    rule,
    ...goodsBlocks(i18n, { lines, vouchers }, -1),
    rule,
    totalPair(i18n, -back.value),
    moved,
    ...(rest > 0 ? [pair(i18n.t('Still to give back'), money(rest))] : []),
    ...vatBlocks(i18n, lines, -1),
  ];
}

/** A slip has one barcode: on a credit note, it is the one that pays. */
function endBlocks(
  i18n: Translator,
  sale: Sale,
  { number, givenBack }: Receipt,
): SlipBlock[] {
  if (givenBack?.code) {
    const amount = i18n.money(givenBack.amount);
    return spendingBlocks(
      i18n,
      i18n.t('Credit note {amount}', { amount }),
      givenBack.code,
    );
  }
  const opens = number ?? sale.number;
  const thanks = centred(
    i18n.t({ id: 'Thank you (receipt)', message: 'Thank you' }),
  );
  return opens === null
    ? [thanks]
    : [{ kind: 'barcode', code: receiptCode(opens) }, thanks];
}

function titleOf(i18n: Translator, { number, givenBack }: Receipt): string {
  const names = {
    sale: i18n.t('Receipt'),
    refund: refundName(i18n),
    return: i18n.t({ id: 'Given back (money)', message: 'Given back' }),
  };
  return numbered(
    givenBack?.code ? i18n.t('Credit note') : names[givenBack?.kind ?? 'sale'],
    number,
  );
}

function counterLines(
  i18n: Translator,
  sale: Sale,
  { givenBack }: Receipt,
): string[] {
  // A cashier with no name is known by their address, which is not for customers.
  const [name] = sale.userName.split(/[\s.+_]/);
  const served = facts(
    sale.till !== null &&
      i18n.t('Till {number}', { number: String(sale.till) }),
    name && i18n.t('Served by {name}', { name }),
  );
  return [
    givenBack ? '' : served,
    sale.customer?.name
      ? i18n.t('Customer {name}', { name: sale.customer.name })
      : '',
  ].filter(Boolean);
}

/** A sale's receipt, a refund's or a return's (which may be a credit note), or a gift card. */
export function receiptSlip(
  sale: Sale,
  shop: Letterhead & Pick<ShopIdentity, 'receiptFooter'>,
  { copy, ...subject }: ReceiptSubject & { copy: boolean },
): Slip {
  const i18n = translatorFor(shop.language);
  const receipt = findReceipt(sale, subject);
  const { givenBack, giftCard } = receipt;
  const opening = [
    ...(copy ? [centred(i18n.t('COPY'), strong)] : []),
    ...(sale.voidedAt ? [centred(i18n.t('VOIDED SALE'), strong)] : []),
    centred(documentTime(receipt.paidAt, shop)),
  ];
  const footer = shop.receiptFooter ? [centred(shop.receiptFooter)] : [];
  if (giftCard) {
    return shopSlip(shop, i18n.t('Gift card'), [
      ...opening,
      space,
      ...spendingBlocks(i18n, i18n.money(giftCard.balance), giftCard.code),
      ...footer,
    ]);
  }
  return shopSlip(shop, titleOf(i18n, receipt), [
    ...opening,
    ...counterLines(i18n, sale, receipt).map(text => centred(text)),
    ...(givenBack
      ? givenBackBlocks(i18n, sale, givenBack)
      : saleBlocks(i18n, sale)),
    space,
    ...endBlocks(i18n, sale, receipt),
    ...footer,
    centred(SOFTWARE),
  ]);
}
