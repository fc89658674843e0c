import type { Scan } from '@consign/domain/till/scanner';

/** Actions by key name, such as `F9`. */
export type Shortcuts = Record<string, (() => unknown) | undefined | false>;

export interface ScannerProps {
  onScan: (scan: Scan) => void;
  /** The `id` of a text field that takes whatever is typed anywhere. */
  fieldId?: string;
}
