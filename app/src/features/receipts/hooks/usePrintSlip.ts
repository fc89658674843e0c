import { useEffect, useRef, useState } from 'react';

import type { Slip } from '@consign/documents/slip/slip';

import { errorMessage } from '@app/api/errors';
import { toast } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

import { printSlip } from '../printing';
import { tillPrinter } from '../slice';

interface SlipPrinting {
  /** Never throws: it says whether the slip went out, and sets `problem` if not. */
  print(
    slip: Slip | (() => Promise<Slip | null>),
    options?: { system?: boolean },
  ): Promise<boolean>;
  printing: boolean;
  problem: string | null;
}

/** Prints on the till's receipt printer, or through the system's dialog. */
export function usePrintSlip(): SlipPrinting {
  const printer = useAppSelector(tillPrinter);
  const [printing, setPrinting] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  const print: SlipPrinting['print'] = async (slip, { system } = {}) => {
    setPrinting(true);
    setProblem(null);
    try {
      const made = typeof slip === 'function' ? await slip() : slip;
      if (made)
        await printSlip(system ? { ...printer, via: 'system' } : printer, made);
      return made !== null;
    } catch (error) {
      const message = i18n.t('Not printed. {why}', {
        why: errorMessage(error),
      });
      // The cashier may be on the next sale by now.
      if (shown.current) setProblem(message);
      else toast(message, { failed: true });
      return false;
    } finally {
      setPrinting(false);
    }
  };
  return { print, printing, problem };
}
