/** The steps that customers round up to: a euro, then each note. */
const STEPS = [100, 500, 1000, 2000, 5000, 10_000];

/** The sums above the amount that a customer is likeliest to hand over. */
export function quickTenders(amount: number, count: number): number[] {
  if (amount <= 0) return [];
  const roundedUp = STEPS.map(step => Math.ceil(amount / step) * step);
  const sums = [...new Set(roundedUp)]
    .filter(tendered => tendered > amount)
    .sort((a, b) => a - b);
  // With too many, drop the next whole euro first: notes are the usual case.
  const nextEuro = roundedUp[0] ?? 0;
  const inCoins = sums[0] === nextEuro && nextEuro % 500 !== 0;
  return sums.slice(sums.length > count && inCoins ? 1 : 0).slice(0, count);
}
