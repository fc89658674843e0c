/** Of two folded texts, one has words added, or a letter or two changed in one place. */
export function areCloseTexts(one: string, other: string): boolean {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const words = long.split(' ');
  if (short.split(' ').every(word => words.includes(word))) return true;
  let [start, end] = [0, 0];
  while (start < short.length && short[start] === long[start]) start += 1;
  while (start + end < short.length && short.at(-1 - end) === long.at(-1 - end))
    end += 1;
  const changed = long.slice(start, long.length - end);
  return changed.length <= Math.min(2, long.length / 3) && !/\d/.test(changed);
}
