import type { Hold } from '@consign/domain/holds/schemas';

import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import { printSlip } from '../printing';
import { tillPrinter } from '../slice';

export function usePrintHoldSlip(): (hold: Hold) => Promise<void> {
  const shop = useShop();
  const printer = useAppSelector(tillPrinter);
  return hold =>
    import('@consign/documents/receipts/hold-slip')
      .then(({ holdSlip }) => printSlip(printer, holdSlip(hold, shop)))
      .catch(toastError);
}
