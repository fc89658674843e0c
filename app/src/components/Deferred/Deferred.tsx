import { type ReactNode, useDeferredValue } from 'react';

/** Draws a change to its content just after what the cashier is waiting for. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
