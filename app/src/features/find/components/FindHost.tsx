import { type ComponentType, type JSX, useEffect, useState } from 'react';

import { useShared } from '@app/components/KitProvider/shared-value';
import { toastError } from '@app/components/Toast/toast';
import { closeFind, findIsOpen } from '@app/navigation/navigate';

/** Loads the sheet when it is first opened, since its animation library is large. */
export function FindHost(): JSX.Element | null {
  const open = useShared(findIsOpen);
  const [Sheet, setSheet] = useState<ComponentType>();
  useEffect(() => {
    if (!open) return;
    import('./FindSheet').then(
      file => setSheet(() => file.FindSheet),
      error => {
        closeFind();
        toastError(error);
      },
    );
  }, [open]);
  useEffect(() => closeFind, []);
  return open && Sheet ? <Sheet /> : null;
}
