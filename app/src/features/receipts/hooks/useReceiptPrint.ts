import { useRef } from 'react';

import { receiptSlip } from '@consign/documents/receipts/receipt';
import { isFinalRefusal } from '@consign/domain/api/refusal';
import { issueReceipt } from '@consign/domain/receipts/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { queueWrite } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';

import { usePrintSlip } from './usePrintSlip';

/** The customer is waiting, so a slow server is not waited for. */
const ASK_MS = 2000;

export interface ReceiptProps {
  sale: Sale;
  /** A refund's or a return's id, for its receipt instead of the sale's. */
  refundId?: string;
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
  refundId,
  justPaid,
}: ReceiptProps): ReceiptPrinting {
  const shop = useShop();
  const { print, ...state } = usePrintSlip();
  // The id lasts until paper comes out, so a second try is not marked a copy.
  const issue = useRef({ id: newId(), printedBefore: false });

  async function isCopy(): Promise<boolean> {
    const { id, printedBefore } = issue.current;
    const input = { params: { id: sale.id }, body: { id, refundId } };
    try {
      return (await call(issueReceipt, input, { timeoutMs: ASK_MS })).copy;
    } catch (error) {
      if (isFinalRefusal(error)) throw error;
      queueWrite(issueReceipt, input, { label: 'Printed receipt' }).catch(
        console.warn,
      );
      return printedBefore || !justPaid;
    }
  }

  return {
    ...state,
    async print(options) {
      const slip = async () =>
        receiptSlip(sale, shop, { refundId, copy: await isCopy() });
      if (await print(slip, options))
        issue.current = { id: newId(), printedBefore: true };
    },
  };
}
