import type { Translator } from '@consign/domain/language/translator';
import { sum } from '@consign/domain/money/arithmetic';
import type { SaleLine } from '@consign/domain/sales/schemas';

type TaxedLine = Pick<SaleLine, 'price' | 'scheme' | 'vat' | 'vatRate'>;

// The law's own wording, so it stays in French.
const EXEMPT_MENTION = 'TVA non applicable, art. 293 B du CGI';
// eslint-disable-next-line catalogue/bare-text -- never translated
const MARGIN_MENTION = "Régime particulier - Biens d'occasion";

const isExempt = (piece: TaxedLine) => piece.vatRate === 0;

/**
 * The VAT on a margin or a commission is never shown: it would let a buyer
 * reclaim it, and give away the shop's cost.
 */
export const showsVat = (piece: TaxedLine): boolean =>
  piece.scheme === 'standard' && !isExempt(piece);

/** A star is needed only to tell two kinds of line apart. */
export const starOf = (
  piece: TaxedLine,
  lines: readonly TaxedLine[],
): string => (!showsVat(piece) && lines.some(showsVat) ? ' *' : '');

/** The VAT shown at each rate. `sign` is −1 on a refund. */
export function vatByRate(
  i18n: Translator,
  lines: readonly TaxedLine[],
  sign: 1 | -1,
): { label: string; amount: string }[] {
  const standard = lines.filter(showsVat);
  return [...new Set(standard.map(piece => piece.vatRate))].map(rate => {
    const pieces = standard.filter(piece => piece.vatRate === rate);
    const vat = sum(pieces.map(piece => piece.vat));
    const base = sum(pieces.map(piece => piece.price)) - vat;
    return {
      label: i18n.t('VAT {rate} on {amount}', {
        rate: i18n.percent(rate),
        amount: i18n.money(sign * base),
      }),
      amount: i18n.money(sign * vat),
    };
  });
}

/** Why some or all of the lines show no VAT. */
export function vatMentions(
  i18n: Translator,
  lines: readonly TaxedLine[],
): string[] {
  if (lines.every(showsVat)) return [];
  if (lines.every(isExempt)) return [EXEMPT_MENTION];
  return [
    lines.some(showsVat)
      ? i18n.t('No VAT is shown on pieces marked *')
      : i18n.t('Second-hand goods: no VAT is shown'),
    MARGIN_MENTION,
  ];
}
