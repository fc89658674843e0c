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

/** A receipt's number, typed or scanned on any layout. Anything else is a customer's name. */
export function receiptNumberIn(search: string): number | undefined {
  const code = codeReadings(search).map(readSaleCode).find(Boolean);
  if (code?.kind === 'receipt') return code.number;
  return /^\d{1,9}$/.test(search) ? Number(search) : undefined;
}
