import { translatorFor } from '@consign/domain/language/translators';
import { sum } from '@consign/domain/money/arithmetic';
import type { SaleLine, Transfer } from '@consign/domain/sales/schemas';

import { type Letterhead } from '../letterhead';
import { line, pair, type SlipBlock, space } from '../slip/slip';

// The law's own wording, so it stays in French.
const EXEMPT_MENTION = 'TVA non applicable, art. 293 B du CGI';
const MARGIN_MENTION = "Régime particulier - Biens d'occasion";

/** 1 on a sale, −1 on a refund. */
type Sign = 1 | -1;

const showsVat = (piece: SaleLine) => piece.scheme === 'standard';

const isExempt = (lines: readonly SaleLine[]) =>
  lines.every(piece => piece.vatRate === 0);

/** Stars are needed only to tell two kinds of line apart. */
const isMixed = (lines: readonly SaleLine[]) =>
  !isExempt(lines) && lines.some(showsVat) && !lines.every(showsVat);

export function pieceBlocks(
  lines: readonly SaleLine[],
  shop: Letterhead,
  sign: Sign,
): SlipBlock[] {
  const i18n = translatorFor(shop.language);
  const money = (cents: number) => i18n.money(sign * cents);
  const mixed = isMixed(lines);
  return lines.flatMap(piece => {
    const star = mixed && !showsVat(piece) ? ' *' : '';
    const facts = [piece.brand, piece.size, piece.sku].filter(Boolean);
    return [
      pair(piece.title + star, money(piece.listPrice), { bold: true }),
      line(facts.join(' | ')),
      ...(piece.discount
        ? [pair(i18n.t('Discount'), money(-piece.discount))]
        : []),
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
  const i18n = translatorFor(shop.language);
  const money = (cents: number) => i18n.money(sign * cents);
  if (lines.length === 0) return [];
  if (isExempt(lines)) return [space, line(EXEMPT_MENTION)];
  const standard = lines.filter(showsVat);
  const byRate = [...new Set(standard.map(piece => piece.vatRate))].map(
    rate => {
      const pieces = standard.filter(piece => piece.vatRate === rate);
      const vat = sum(pieces.map(piece => piece.vat));
      const base = sum(pieces.map(piece => piece.price)) - vat;
      const label = i18n.t('VAT {rate} on {amount}', {
        rate: i18n.percent(rate),
        amount: money(base),
      });
      return pair(label, money(vat));
    },
  );
  const mention = lines.every(showsVat)
    ? []
    : [
        line(
          isMixed(lines)
            ? i18n.t('No VAT is shown on pieces marked *')
            : i18n.t('Second-hand goods: no VAT is shown'),
        ),
        line(MARGIN_MENTION),
      ];
  return [space, ...byRate, ...mention];
}

/** A spent credit note may still hold money, so only its end is shown. */
export function methodName(transfer: Transfer, shop: Letterhead): string {
  const i18n = translatorFor(shop.language);
  if (transfer.method === 'cash') return i18n.t('Cash');
  const [name, ending] =
    transfer.method === 'credit_note'
      ? [i18n.t('Credit note'), transfer.code?.slice(-4)]
      : [i18n.t('Card'), transfer.card?.lastFour];
  return ending ? `${name} …${ending}` : name;
}
