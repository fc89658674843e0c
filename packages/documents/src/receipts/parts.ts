import type { Translator } from '@consign/domain/language/translator';
import { methodName, usesDevice } from '@consign/domain/sales/methods';
import { offerPrice, struckPrice } from '@consign/domain/sales/pricing';
import type { Sale, SaleLine, Transfer } from '@consign/domain/sales/schemas';
import { voucherName } from '@consign/domain/sales/title';

import { line, pair, type SlipBlock, space } from '../slip/slip';

import { starOf, vatByRate, vatMentions } from './vat';

/** 1 on a sale, −1 on a refund. */
type Sign = 1 | -1;

/** A promotion is announced against the reference price, never against the label's. */
function promotionLine(i18n: Translator, piece: SaleLine): SlipBlock[] {
  if (!piece.promotion) return [];
  const { name } = piece.promotion;
  const before = struckPrice(piece);
  return [
    line(
      before === null
        ? name
        : i18n.t('{name}: was {price}', { name, price: i18n.money(before) }),
    ),
  ];
}

export function goodsBlocks(
  i18n: Translator,
  { lines, vouchers }: Pick<Sale, 'lines' | 'vouchers'>,
  sign: Sign,
): SlipBlock[] {
  const money = (cents: number) => i18n.money(sign * cents);
  const bold = { bold: true };
  return [
    ...lines.flatMap(piece => {
      const facts = [piece.brand, piece.size, piece.sku].filter(Boolean);
      const offered = offerPrice(piece);
      const discount = offered - piece.price;
      return [
        pair(piece.title + starOf(piece, lines), money(offered), bold),
        line(facts.join(' | ')),
        ...promotionLine(i18n, piece),
        ...(discount ? [pair(i18n.t('Discount'), money(-discount))] : []),
      ];
    }),
    ...vouchers.map(voucher =>
      pair(voucherName(i18n, voucher), money(voucher.amount), bold),
    ),
  ];
}

export const vatBlocks = (
  i18n: Translator,
  lines: readonly SaleLine[],
  sign: Sign,
): SlipBlock[] => [
  space,
  ...vatByRate(i18n, lines, sign).map(vat => pair(vat.label, vat.amount)),
  ...vatMentions(i18n, lines).map(text => line(text)),
];

/** A spent credit note may still hold money, so only its end is shown. */
export function transferName(i18n: Translator, transfer: Transfer): string {
  const { method, code, card, providerRef } = transfer;
  const ending = (code ?? card?.lastFour)?.slice(-4);
  const name = usesDevice(method) ? i18n.t('Card') : methodName(i18n, method);
  if (ending) return `${name} …${ending}`;
  return providerRef && !usesDevice(method) ? `${name} ${providerRef}` : name;
}
