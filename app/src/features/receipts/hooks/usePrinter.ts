import { useMemo } from 'react';

import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import type { PrinterSettings } from '../printer';

/** This till's printer. A practice shop never reaches a real one. */
export function usePrinter(): PrinterSettings {
  const { practice } = useShop();
  const printer = useAppSelector(state => state.receipts.printer);
  return useMemo(
    () => (practice ? { ...printer, via: 'system' } : printer),
    [practice, printer],
  );
}
