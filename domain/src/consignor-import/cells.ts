/** `0042` and `42` are one number, since a spreadsheet drops leading zeros. */
export const numberKey = (number: string): string =>
  number.toUpperCase().replace(/^0+(?=.)/, '');

/** A spreadsheet takes a French phone number for a number, and drops its first zero. */
export const readPhone = (cell: string): string =>
  /^[1-9]\d{8}$/.test(cell) ? `0${cell}` : cell.replace(/^'/, '');

/** The same with or without spaces and a country code. */
export const phoneKey = (phone: string): string =>
  phone.replace(/\D/g, '').slice(-9);
