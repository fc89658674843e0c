export type Language = 'en' | 'fr';

/** `1234.50`, as a machine or an amount field wants it. */
export function decimalAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `€1,234.50`, or in French `1 234,50 €`, the same on every platform. */
export function formatMoney(cents: number, language: Language = 'en'): string {
  const plain = decimalAmount(Math.abs(cents));
  const sign = cents < 0 ? '−' : '';
  const grouped = (separator: string) =>
    plain.slice(0, -3).replace(/\B(?=(\d{3})+$)/g, separator);
  return language === 'fr'
    ? `${sign}${grouped('\u00a0')},${plain.slice(-2)}\u00a0€`
    : `${sign}€${grouped(',')}.${plain.slice(-2)}`;
}
