import type { ComponentProps, JSX } from 'react';

import { Button } from '@app/components/Button/Button';
import { useShortcuts } from '@app/device/keyboard';

import { useShowsShortcuts } from '../hooks/useShowsShortcuts';

type Props = ComponentProps<typeof Button> & { shortcut: string };

/** A button that a function key also presses. */
export function KeyButton({ shortcut, ...button }: Props): JSX.Element {
  const shown = useShowsShortcuts();
  useShortcuts({
    [shortcut]: !button.disabled && !button.busy && button.onPress,
  });
  return <Button {...button} shortcut={shown ? shortcut : undefined} />;
}
