import type { JSX, ReactNode } from 'react';

/** Content that must show above everything. Only iOS needs help with that. */
export function TopLayer({ children }: { children: ReactNode }): JSX.Element {
  return <>{children}</>;
}
