import type { HeldCreditNote } from '@consign/domain/till/cart';

import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import { printSlip } from '../printing';
import { tillPrinter } from '../slice';

/** Prints what is left on a credit note, for the customer to keep. */
export function usePrintCreditNote(): (note: HeldCreditNote) => Promise<void> {
  const shop = useShop();
  const printer = useAppSelector(tillPrinter);
  return note =>
    import('@consign/documents/receipts/credit-note')
      .then(({ creditNoteSlip }) =>
        printSlip(
          printer,
          creditNoteSlip(note, shop, new Date().toISOString()),
        ),
      )
      .catch(toastError);
}
