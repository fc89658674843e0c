import { sum } from '@consign/domain/money/arithmetic';
import { formatMoney } from '@consign/domain/money/format';
import type { SaleLine, Transfer } from '@consign/domain/sales/schemas';

import { documentPercent, type Letterhead } from '../letterhead';
import { line, pair, type SlipBlock, space } from '../slip/slip';

import { MARGIN_MENTION, receiptWords } from './words';

/** 1 on a sale, −1 on a refund. */
type Sign = 1 | -1;

const showsVat = (piece: SaleLine) => piece.scheme === 'standard';

/** Stars are needed only to tell two kinds of line apart. */
const isMixed = (lines: readonly SaleLine[]) =>
  lines.some(showsVat) && !lines.every(showsVat);

export function pieceBlocks(
  lines: readonly SaleLine[],
  shop: Letterhead,
  sign: Sign,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(sign * cents, shop.language);
  const mixed = isMixed(lines);
  return lines.flatMap(piece => {
    const star = mixed && !showsVat(piece) ? ' *' : '';
    const facts = [piece.brand, piece.size, piece.sku].filter(Boolean);
    return [
      pair(piece.title + star, money(piece.listPrice), { bold: true }),
      line(facts.join(' | ')),
      ...(piece.discount ? [pair(words.discount, money(-piece.discount))] : []),
    ];
  });
}

/**
 * VAT by rate for standard lines. The VAT on a margin or a commission is never
 * shown: it would let a buyer reclaim it, and give away the shop's cost.
 */
export function vatBlocks(
  lines: readonly SaleLine[],
  shop: Letterhead,
  sign: Sign,
): SlipBlock[] {
  const words = receiptWords(shop.language);
  const money = (cents: number) => formatMoney(sign * cents, shop.language);
  const standard = lines.filter(showsVat);
  const byRate = [...new Set(standard.map(piece => piece.vatRate))].map(
    rate => {
      const pieces = standard.filter(piece => piece.vatRate === rate);
      const vat = sum(pieces.map(piece => piece.vat));
      const base = sum(pieces.map(piece => piece.price)) - vat;
      const label = `${words.vat} ${documentPercent(rate, shop)} ${words.on} ${money(base)}`;
      return pair(label, money(vat));
    },
  );
  const mention = lines.every(showsVat)
    ? []
    : [
        line(isMixed(lines) ? words.noVat : words.noVatAtAll),
        line(MARGIN_MENTION),
      ];
  return [space, ...byRate, ...mention];
}

/** A spent credit note may still hold money, so only its end is shown. */
export function methodName(transfer: Transfer, shop: Letterhead): string {
  const words = receiptWords(shop.language);
  if (transfer.method === 'cash') return words.cash;
  const [name, ending] =
    transfer.method === 'credit_note'
      ? [words.creditNote, transfer.code?.slice(-4)]
      : [words.card, transfer.card?.lastFour];
  return ending ? `${name} …${ending}` : name;
}
