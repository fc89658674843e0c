export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

/** The options of a `{ value: label }` table, in its order. */
export const optionsOf = <Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
