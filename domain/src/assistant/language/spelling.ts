import { oftenMistyped } from '../vocabulary/rewrites';

/** Whether one letter was added, dropped, changed, or swapped with the next. */
function isOneSlipFrom(typed: string, word: string): boolean {
  // "Saturdays" is no slip, and does not mean last Saturday.
  if (typed === `${word}s`) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at++;
  const [a, b] = [typed.slice(at), word.slice(at)];
  const swapped = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return (
    swapped || a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1)
  );
}

/** Puts right those unknown words that are one slip from a well-known one. */
export const respell = (text: string, unknown: string[]): string =>
  text
    .split(' ')
    .map(
      typed =>
        (unknown.includes(typed) &&
          oftenMistyped.find(word => isOneSlipFrom(typed, word))) ||
        typed,
    )
    .join(' ');
