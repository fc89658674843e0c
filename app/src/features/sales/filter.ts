import { readSaleCode } from '@consign/domain/sales/codes';
import { type SalesFilter, salesFilter } from '@consign/domain/sales/requests';
import { codeReadings } from '@consign/domain/till/scanner';

/** The parts of a link that make sense; any other is left out. */
export function filterFromLink(
  params: Record<string, unknown> = {},
): SalesFilter {
  const sound = Object.entries(params).filter(
    ([name, value]) =>
      value && salesFilter.safeParse({ [name]: value }).success,
  );
  return salesFilter.parse(Object.fromEntries(sound));
}

/** The number in a receipt's barcode, on any layout, or typed as `412`, `#412` or `receipt 000412`. */
export function receiptNumberIn(search: string): number | undefined {
  const code = codeReadings(search).map(readSaleCode).find(Boolean);
  if (code?.kind === 'receipt') return code.number;
  const digits = /^(?:(?:receipt|ticket)\s*)?(?:#|n°\s*)?(\d{1,7})$/i.exec(
    search.trim(),
  )?.[1];
  return digits === undefined ? undefined : Number(digits);
}
