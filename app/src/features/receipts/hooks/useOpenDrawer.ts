import { errorMessage } from '@app/api/errors';
import { toast } from '@app/components/Toast/toast';

import { openDrawer } from '../printing';

import { usePrinter } from './usePrinter';

/** Opens the cash drawer, if this till's printer has one. */
export function useOpenDrawer(): () => void {
  const printer = usePrinter();
  return () => {
    if (printer.via === 'system' || !printer.opensDrawer) return;
    openDrawer(printer).catch((error: unknown) =>
      toast(`The drawer did not open. ${errorMessage(error)}`, {
        failed: true,
      }),
    );
  };
}
