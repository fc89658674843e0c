import type { ComponentProps, JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { useShortcuts } from '@app/device/keyboard';

import { Button } from './Button';
import { KeyHint } from './KeyHint';

type Props = ComponentProps<typeof Button> & { shortcut: string };

/** A button that a function key also presses. */
export function KeyButton({ shortcut, ...button }: Props): JSX.Element {
  const { kind = 'primary', disabled, busy, onPress } = button;
  useShortcuts({ [shortcut]: !disabled && !busy && onPress });
  return (
    <Box>
      <Button {...button} />
      <KeyHint
        shortcut={shortcut}
        color={kind === 'primary' && !disabled ? 'onTint' : 'onFill'}
      />
    </Box>
  );
}
