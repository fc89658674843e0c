import { useState } from 'react';

import {
  type LabelFormat,
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';
import { badInput } from '@consign/domain/api/refusal';
import type { Item } from '@consign/domain/items/schemas';
import { counted } from '@consign/domain/text/words';

import { toast, toastError } from '@app/components/Toast/toast';
import { saveItems } from '@app/db/writes';
import { printPdf } from '@app/device/print';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { formatChosen } from '../slice';

export interface LabelPrinting {
  format: LabelFormatId;
  setFormat: (format: LabelFormatId) => void;
  isSheet: boolean;
  /** How many labels of the first sheet are used already. */
  used: number | null;
  setUsed: (used: number | null) => void;
  usedError?: string;
  print: (items: readonly Item[]) => Promise<void>;
}

const notePrinted = (
  items: readonly Item[],
  price: 'salePrice' | 'labelPrintedPrice',
) =>
  saveItems(
    items.map(item => ({ id: item.id, labelPrintedPrice: item[price] })),
  );

export function usePrintLabels(): LabelPrinting {
  const shop = useShop();
  const dispatch = useAppDispatch();
  const format = useAppSelector(state => state.labels.format);
  const [used, setUsed] = useState<number | null>(null);
  const { sheet }: LabelFormat = labelFormats[format];
  const places = sheet ? sheet.columns * sheet.rows : 0;
  const skip = sheet ? (used ?? 0) : 0;
  const usedError =
    !sheet || skip < places
      ? undefined
      : `Enter 0 to ${places - 1} used labels`;

  async function print(items: readonly Item[]) {
    if (usedError) throw badInput(usedError);
    const { labelsPdf } = await import('@consign/documents/labels/pdf');
    const bytes = await labelsPdf(items, { format, shop, skip });
    await printPdf({ name: 'labels.pdf', bytes });
    await notePrinted(items, 'salePrice');
    setUsed(null);
    // No system tells whether its print dialog was cancelled.
    toast(`${counted(items.length, 'label')} marked as printed`, {
      onUndo: () => notePrinted(items, 'labelPrintedPrice').catch(toastError),
    });
  }
  return {
    format,
    setFormat: chosen => dispatch(formatChosen(chosen)),
    isSheet: Boolean(sheet),
    used,
    setUsed,
    usedError,
    print,
  };
}
