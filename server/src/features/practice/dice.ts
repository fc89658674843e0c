import { createHash } from 'node:crypto';

export interface Dice {
  /** A whole number from `low` to `high`, both included. */
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** Random choices that repeat for the same seed. */
export function diceFor(seed: string): Dice {
  let rolls = 0;
  const roll = () =>
    createHash('sha1').update(`${seed} ${rolls++}`).digest().readUInt32BE() /
    2 ** 32;
  const between = (low: number, high: number) =>
    low + Math.floor(roll() * (high - low + 1));
  return {
    between,
    chance: probability => roll() < probability,
    pick: <T>(choices: readonly T[]) =>
      choices[between(0, choices.length - 1)] as T,
  };
}
