import { useState } from 'react';

import {
  type LabelFormat,
  type LabelFormatId,
  labelFormats,
} from '@consign/documents/labels/formats';
import { badInput } from '@consign/domain/api/refusal';
import type { Item } from '@consign/domain/items/schemas';
import { counted } from '@consign/domain/text/words';

import { confirm } from '@app/components/Dialog/dialogs';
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
  /** True if the labels came out. */
  print: (items: readonly Item[]) => Promise<boolean>;
}

/** No system tells whether its print dialog was cancelled, or the paper jammed. */
const askIfPrinted = (count: number) =>
  confirm({
    title: `Did the ${count === 1 ? 'label' : counted(count, 'label')} print?`,
    message: 'Until you say yes, a label stays on the list to print.',
    confirmLabel: 'Yes, printed',
    cancelLabel: 'Not printed',
  });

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
    if (!(await askIfPrinted(items.length))) return false;
    await saveItems(
      items.map(({ id, salePrice }) => ({ id, labelPrintedPrice: salePrice })),
    );
    setUsed(null);
    return true;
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
