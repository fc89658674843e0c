import { day, MAX_CENTS } from '../api/fields';
import { sum } from '../money/arithmetic';
import { fold } from '../text/words';
import { dateOf } from '../time/calendar';
import { MONTH, monthIndex } from '../time/month-names';

import type { InvoiceReading } from './schemas';

const LONGEST_LINE = 300;

const numberLabel =
  /(?:(?:invoice|facture)\s*(?:number|num[ée]ro|no\b\.?|n[°º]|#|:)|(?:num[ée]ro|n[°º]) de (?:la )?facture|^(?:invoice|facture))[\s:#]*((?=[\w/.-]*\d)[A-Z0-9][\w/.-]{0,58}\w)/im;

// Not a rate, and not part of a date.
const amount =
  /(?<![\d/.,])(\d{1,3}(?:[ .,]\d{3})+|\d+)[.,](\d\d)(?![\d/.]| ?%)|(?<![\d/.,])(\d+) ?(?:€|eur)|€ ?(\d+)(?![\d.,]| \d{3})/g;

const totalLabels = [
  /total ttc|montant ttc|ttc|total (?:incl|inc\b|including)|grand total|invoice total/,
  /(?:net|total) a payer|total (?:due|paid|paye)|amount (?:due|paid)/,
  /(?<!sub|sub-|sous-|sous |sub )\btotal\b(?! (?:ht|h\.t|hors|tva|vat|tax|net|excl|ex\b|before))/,
];
const vatLabel = /\b(?:tva|vat|tax)\b/;
const notVatAmount =
  /\b(?:ht|ttc|excl\w*|ex|incl?|including|hors|before|intracom\w*)\b/;
const includedVat = /\b(?:dont|of which|includes) (?:tva|vat)/;
const noVat =
  /tva non applicable|regime particulier|tva sur (?:la )?marge|margin scheme|not vat registered|vat not applicable/;

function amountsIn(line: string): number[] {
  return [...line.matchAll(amount)]
    .map(
      ([, whole, decimals = '0', bare, after]) =>
        Number((whole ?? bare ?? after ?? '').replace(/\D/g, '')) * 100 +
        Number(decimals),
    )
    .filter(cents => cents <= MAX_CENTS);
}

/** The amount of each line that `wanted` picks; a table may put it alone on the next line. */
function amountsOf(
  lines: string[],
  wanted: (line: string) => boolean,
): number[] {
  return lines.flatMap((line, at) => {
    if (!wanted(line)) return [];
    const next = lines[at + 1] ?? '';
    return (
      amountsIn(line).at(-1) ??
      (/^[\d\s.,€]+(?:eur)?$/.test(next) ? amountsIn(next) : [])
    );
  });
}

const dateForms: [RegExp, (groups: string[]) => number[]][] = [
  [/\b(\d{4})-(\d\d)-(\d\d)\b/, groups => groups.map(Number)],
  [
    /\b(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d\d)\b/,
    ([d, m, y = '']) => [Number(y.padStart(4, '20')), Number(m), Number(d)],
  ],
  [
    new RegExp(`\\b(\\d{1,2})(?:er|st|nd|rd|th)? ${MONTH}\\.?,? (\\d{4})`),
    ([d, m, y]) => [Number(y), monthIndex(m) + 1, Number(d)],
  ],
  [
    new RegExp(`\\b${MONTH}\\.? (\\d{1,2})(?:st|nd|rd|th)?,? (\\d{4})`),
    ([m, d, y]) => [Number(y), monthIndex(m) + 1, Number(d)],
  ],
];

function dateIn(line: string): string | null {
  for (const [pattern, parts] of dateForms) {
    const match = pattern.exec(line);
    if (!match) continue;
    const [year = 0, month = 0, date = 0] = parts(match.slice(1));
    return day.safeParse(dateOf(year, month, date)).data ?? null;
  }
  return null;
}

function invoiceDate(lines: string[]): string | null {
  const candidates = lines.filter(
    line =>
      !/due|echeance|livraison|deliver|order|commande/.test(line) &&
      dateIn(line),
  );
  const line =
    candidates.find(found => /date|emise|issued|facture|invoice/.test(found)) ??
    candidates[0];
  return line ? dateIn(line) : null;
}

function vatOf(lines: string[]): number | null {
  const isVat = (line: string) =>
    includedVat.test(line) || (vatLabel.test(line) && !notVatAmount.test(line));
  const stated = amountsOf(
    lines,
    line => isVat(line) && line.includes('total'),
  ).at(-1);
  if (stated !== undefined) return stated;
  // One line for each rate; a summary may repeat them.
  const byRate = amountsOf(
    lines,
    line =>
      isVat(line) &&
      /^(?:dont |of which |includes |montant (?:de la )?)?(?:tva|vat|tax)/.test(
        line,
      ),
  );
  if (byRate.length > 0) return sum([...new Set(byRate)]);
  return lines.some(line => noVat.test(line)) ? 0 : null;
}

/** An invoice's number, date, total and VAT, in English or French, for the user to confirm. */
export function readInvoice(text: string): InvoiceReading {
  const raw = text.split('\n').map(line => line.slice(0, LONGEST_LINE).trim());
  const lines = raw.map(fold).filter(Boolean);
  const [, number = null] = numberLabel.exec(raw.join('\n')) ?? [];
  const total =
    totalLabels
      .map(label => amountsOf(lines, line => label.test(line)).at(-1))
      .find(found => found !== undefined) ?? null;
  const vat = vatOf(lines);
  return {
    number,
    date: invoiceDate(lines),
    total,
    vat: vat !== null && total !== null && vat > total ? null : vat,
  };
}
