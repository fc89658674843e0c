import { type FocusEvent, useEffect, useRef } from 'react';

/** Props that give the focus back to the control that had it before it was covered. */
export function useFocusReturn(covered: boolean): object {
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    if (covered || document.activeElement !== document.body) return;
    // A field would bring up a touch screen's keyboard.
    if (!last.current?.matches('input, textarea')) {
      last.current?.focus({ preventScroll: true });
    }
  }, [covered]);

  return {
    onFocus({ target, currentTarget }: FocusEvent<HTMLElement>) {
      // A popup's events bubble here through React, from outside.
      if (currentTarget.contains(target)) last.current = target;
    },
  };
}
