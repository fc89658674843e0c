/** The server makes SKUs under this number, and hands out the next ones. */
export const SERVER_DEVICE_NUMBER = 1000;

/** Luhn's digit: it catches one wrong digit and most swapped pairs. */
export function checkDigit(digits: string): string {
  let total = 0;
  for (let i = 0; i < digits.length; i++) {
    const value = Number(digits[digits.length - 1 - i]) * (i % 2 === 0 ? 2 : 1);
    total += value > 9 ? value - 9 : value;
  }
  return String((10 - (total % 10)) % 10);
}

/**
 * Digits only, so any scanner and keyboard layout can type it. It never starts
 * with 0, which spreadsheets drop and which marks receipts and credit notes.
 */
export function makeSku(deviceNumber: number, counter: number): string {
  const digits = `${deviceNumber}${String(counter).padStart(7, '0')}`;
  return digits + checkDigit(digits);
}

/** The device number that `makeSku` would need to make this SKU. */
export const deviceNumberOf = (sku: string): number => Number(sku.slice(0, -8));

/** Far above any shop's count, and low enough to leave room after it. */
const HIGHEST_LIKELY_COUNTER = 5_000_000;

/**
 * The highest of a device's counters that these codes use. Labels from another
 * shop can look like SKUs to come, and new SKUs must start after them.
 */
export function lastCounterAmong(
  codes: readonly (string | null | undefined)[],
  deviceNumber: number,
): number {
  return codes.reduce((last: number, code) => {
    const counter = Number(code?.slice(-8, -1));
    const isOurs =
      counter < HIGHEST_LIKELY_COUNTER &&
      code === makeSku(deviceNumber, counter);
    return isOurs ? Math.max(last, counter) : last;
  }, 0);
}
