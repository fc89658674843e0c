import { checkDigit } from '../items/sku';

// Digits only, like a SKU, which never starts with 0. All have an even
// length, so that Code 128 packs them two digits to a symbol.
const RECEIPT_PREFIX = '01';
const RECEIPT_DIGITS = 9;
const CREDIT_NOTE_PREFIX = '02';
export const CREDIT_NOTE_DIGITS = 13;
const HOLD_PREFIX = '03';
export const HOLD_DIGITS = 9;

const checked = (digits: string) => digits + checkDigit(digits);

/** `000412` */
export const formatReceiptNumber = (number: number): string =>
  String(number).padStart(6, '0');

/** The barcode of a sale's or a refund's receipt. */
export const receiptCode = (number: number): string =>
  checked(RECEIPT_PREFIX + String(number).padStart(RECEIPT_DIGITS, '0'));

export const creditNoteCode = (random: number): string =>
  checked(
    CREDIT_NOTE_PREFIX + String(random).padStart(CREDIT_NOTE_DIGITS, '0'),
  );

export const holdCode = (random: number): string =>
  checked(HOLD_PREFIX + String(random).padStart(HOLD_DIGITS, '0'));

/** In groups of four, for a person to read out or type. */
export const formatCode = (code: string): string =>
  code.replace(/(\d{4})(?=\d)/g, '$1 ');

export const compactCode = (typed: string): string =>
  typed.replace(/[\s-]/g, '');

export type SaleCode =
  { kind: 'receipt'; number: number } | { kind: 'credit_note'; code: string };

/** Null for anything else, such as a piece's label. */
export function readSaleCode(scanned: string): SaleCode | null {
  const code = compactCode(scanned);
  if (!/^\d+$/.test(code) || checked(code.slice(0, -1)) !== code) return null;
  const digits = code.slice(2, -1);
  if (code.startsWith(RECEIPT_PREFIX) && digits.length === RECEIPT_DIGITS) {
    return { kind: 'receipt', number: Number(digits) };
  }
  return code.startsWith(CREDIT_NOTE_PREFIX) &&
    digits.length === CREDIT_NOTE_DIGITS
    ? { kind: 'credit_note', code }
    : null;
}

/** The code of a hold's slip; null for anything else. */
export function readHoldCode(scanned: string): string | null {
  const code = compactCode(scanned);
  const digits = code.slice(HOLD_PREFIX.length, -1);
  return digits.length === HOLD_DIGITS && holdCode(Number(digits)) === code
    ? code
    : null;
}
