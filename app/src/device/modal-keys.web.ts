import { type KeyboardEvent, useEffect, useLayoutEffect, useRef } from 'react';

/** Props that give a modal the focus and Escape, and guard its draft from a reload. */
export function useModalKeys({
  onEscape,
  unsaved,
}: {
  onEscape?: () => unknown;
  unsaved: boolean;
}): object {
  const ref = useRef<HTMLElement>(null);
  const pressedHere = useRef(false);

  // Before the modal shows, or a quick key would miss it.
  useLayoutEffect(() => {
    if (!ref.current?.contains(document.activeElement)) ref.current?.focus();
  }, []);

  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  // Popups close as Escape comes up, and their events bubble here through React.
  useLayoutEffect(() => {
    const modal = ref.current;
    const down = (event: Pick<KeyboardEvent, 'key'>) => {
      pressedHere.current = event.key === 'Escape';
    };
    const up = (event: Pick<KeyboardEvent, 'key'>) => {
      if (event.key === 'Escape' && pressedHere.current) onEscape?.();
      pressedHere.current = false;
    };
    modal?.addEventListener('keydown', down, true);
    window.addEventListener('keyup', up);
    return () => {
      modal?.removeEventListener('keydown', down, true);
      window.removeEventListener('keyup', up);
    };
  }, [onEscape]);

  return { ref, tabIndex: -1 };
}
