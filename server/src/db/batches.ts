/**
 * Cuts rows or ids into statements of a safe size: SQLite takes 32,766
 * parameters at most. No rows give no batches, so no empty `in ()` either.
 */
export function batches<T>(rows: readonly T[], size = 500): T[][] {
  const cut: T[][] = [];
  for (let start = 0; start < rows.length; start += size) {
    cut.push(rows.slice(start, start + size));
  }
  return cut;
}
