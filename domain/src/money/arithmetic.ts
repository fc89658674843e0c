/** `amount × part / whole`, rounded half up, exact at any size. All ≥ 0. */
export function share(amount: number, part: number, whole: number): number {
  const doubled = 2n * BigInt(amount) * BigInt(part);
  return Number((doubled + BigInt(whole)) / (2n * BigInt(whole)));
}

/** Percentages have two decimals at most, so this is a whole number. */
const basisPoints = (percent: number) => Math.round(percent * 100);

export const percentOf = (amount: number, percent: number): number =>
  share(amount, basisPoints(percent), 10_000);

/** The VAT inside an amount that includes it, never below 0. */
export const vatWithin = (amount: number, rate: number): number =>
  share(Math.max(amount, 0), basisPoints(rate), 10_000 + basisPoints(rate));

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);

/**
 * Spreads an amount in proportion to weights, by largest remainder, with ties
 * going to the earlier one. Weights that are all 0 count as equal.
 */
export function spread(amount: number, weights: readonly number[]): number[] {
  const used = sum(weights) > 0 ? weights : weights.map(() => 1);
  const whole = BigInt(sum(used));
  const parts = used.map(weight => {
    const exact = BigInt(amount) * BigInt(weight);
    return { cents: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const left = amount - sum(parts.map(part => part.cents));
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of byRemainder.slice(0, left)) part.cents += 1;
  return parts.map(part => part.cents);
}
