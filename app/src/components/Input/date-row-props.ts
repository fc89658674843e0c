import type { FieldText } from './FieldFrame';

export interface DateRowProps extends FieldText {
  /** `YYYY-MM-DD`, or null while empty. */
  value: string | null;
  onChange: (day: string | null) => unknown;
}
