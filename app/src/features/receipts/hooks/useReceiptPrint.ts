import { useRef } from 'react';

import { isFinalRefusal } from '@consign/domain/api/refusal';
import { getReceipt, issueReceipt } from '@consign/domain/receipts/routes';
import type {
  HandedOver,
  ReceiptSubject,
} from '@consign/domain/receipts/schemas';
import type { Sale } from '@consign/domain/sales/schemas';
import { writeLabels } from '@consign/domain/sync/reasons';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { queueWrite } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import { isCopy } from '../copy-question';
import { tillPrinter } from '../slice';

import { usePrintSlip } from './usePrintSlip';

/** The customer is waiting, so a slow server is not waited for. */
const ASK_MS = 2000;

export interface ReceiptProps extends ReceiptSubject {
  sale: Sale;
  /** The money has just moved on this till: print, if set to. */
  justPaid?: boolean;
}

interface ReceiptPrinting {
  print(options?: { system?: boolean }): Promise<void>;
  printing: boolean;
  problem: string | null;
}

export function useReceiptPrint({
  sale,
  justPaid,
  ...subject
}: ReceiptProps): ReceiptPrinting {
  const shop = useShop();
  const { print, ...state } = usePrintSlip();
  const printer = useAppSelector(tillPrinter);
  const params = { id: sale.id };
  // What was printed here, which the server may not have heard of yet.
  const printedHere = useRef<HandedOver>('no');

  async function readReceipt() {
    try {
      return await call(
        getReceipt,
        { params, query: subject },
        { timeoutMs: justPaid ? ASK_MS : undefined },
      );
    } catch (error) {
      // Only the server knows who the shop was at an older sale.
      if (isFinalRefusal(error) || !justPaid) throw error;
      return { identity: shop, handedOver: 'no' as const };
    }
  }

  return {
    ...state,
    async print(options) {
      const byDialog = options?.system || printer.via === 'system';
      let copy = false;
      async function slip() {
        const { identity, handedOver } = await readReceipt();
        const here = printedHere.current;
        const answer = await isCopy(
          handedOver === 'yes' || here === 'no' ? handedOver : here,
        );
        if (answer === null) return null;
        copy = answer;
        const { receiptSlip } =
          await import('@consign/documents/receipts/receipt');
        return receiptSlip(
          sale,
          { ...shop, ...identity },
          { ...subject, copy },
        );
      }
      if (!(await print(slip, options))) return;
      printedHere.current = byDialog && !copy ? 'unsure' : 'yes';
      const body = { id: newId(), ...subject, copy, byDialog };
      await queueWrite(
        issueReceipt,
        { params, body },
        { label: writeLabels.printedReceipt() },
      ).catch(console.warn);
    },
  };
}
