import { checkDigit } from '../items/sku';

const passesLuhn = (digits: string) =>
  digits.endsWith(checkDigit(digits.slice(0, -1)));

const CARD_LIKE =
  /(?<!\d)[2-6](?:\d{12,18}|\d{3}(?:[ .-]\d{4}){3}|\d{3}[ .-]\d{6}[ .-]\d{5})(?!\d)/g;

/** Text from a person, an app or a file, with any card number cut to its last four digits. */
export const maskCardNumbers = (text: string): string =>
  text.replace(CARD_LIKE, found => {
    const digits = found.replace(/\D/g, '');
    return passesLuhn(digits) ? `••••${digits.slice(-4)}` : found;
  });
